import * as LocalAuthentication from 'expo-local-authentication';
import { canUseBiometricAuthentication } from 'expo-secure-store';
import { Linking, Platform } from 'react-native';

import type {
  AuthenticationPrompt,
  AuthenticationResult,
  BiometricAvailability,
  BiometricKind,
  Biometrics,
} from '../Biometrics';

// On iOS, `not_enrolled` refers to biometrics only.
const NO_SCREEN_LOCK_ERROR = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';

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
  // hasHardwareAsync is also false on iOS after the user has denied Face ID, which the device settings can undo.
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  return types.length > 0 ? 'not_enrolled' : 'no_hardware';
}

async function authenticateUser(prompt: AuthenticationPrompt): Promise<AuthenticationResult> {
  try {
    const result = await LocalAuthentication.authenticateAsync(prompt);
    if (result.success) return 'success';
    if (result.error === NO_SCREEN_LOCK_ERROR) return 'no_screen_lock';
    if (result.error === 'lockout') return 'lockout';
    return result.error.endsWith('_cancel') ? 'canceled' : 'failed';
  } catch {
    // Android rejects if the app has no activity to show the prompt in.
    return 'failed';
  }
}

// iOS has no public link to its Face ID page, and Android's enrollment action exists only from Android 11.
function openEnrollmentSettings(): Promise<void> {
  return Platform.OS === 'android' ? Linking.sendIntent('android.settings.SECURITY_SETTINGS') : Linking.openSettings();
}

export function createNativeBiometrics(): Biometrics {
  return { getKind, getAvailability, openEnrollmentSettings, authenticateUser };
}
