import * as LocalAuthentication from 'expo-local-authentication';
import { canUseBiometricAuthentication } from 'expo-secure-store';
import { Platform } from 'react-native';

import type { AuthenticationResult, BiometricAvailability, BiometricKind, Biometrics } from '../Biometrics';

async function getKind(): Promise<BiometricKind> {
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  // Android's face unlock is usually too weak for the secure store, so Android devices say "fingerprint".
  const hasFaceId = Platform.OS === 'ios' && types.includes(LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION);
  return hasFaceId ? 'face' : 'fingerprint';
}

async function getAvailability(): Promise<BiometricAvailability> {
  if (canUseBiometricAuthentication()) return 'available';
  // On Android, the same combination means that only weak biometrics are enrolled.
  if (Platform.OS === 'ios' && (await LocalAuthentication.isEnrolledAsync())) return 'lockout';
  return (await LocalAuthentication.hasHardwareAsync()) ? 'not_enrolled' : 'no_hardware';
}

async function authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
  const securityLevel = await LocalAuthentication.getEnrolledLevelAsync();
  if (securityLevel === LocalAuthentication.SecurityLevel.NONE) return 'no_screen_lock';

  const result = await LocalAuthentication.authenticateAsync({ promptMessage });
  if (result.success) return 'success';
  if (result.error === 'lockout') return 'lockout';
  return result.error.endsWith('_cancel') ? 'canceled' : 'failed';
}

export function createNativeBiometrics(): Biometrics {
  return { getKind, getAvailability, authenticateUser };
}
