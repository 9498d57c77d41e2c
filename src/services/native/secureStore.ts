import * as ExpoSecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { PromptFailure, ProtectedReadResult, ProtectedWriteResult, SecureStore } from '../SecureStore';

const PLAIN_OPTIONS = { keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

// Android invalidates all protected entries of a keychainService together, so they have their own.
const PROTECTED_OPTIONS = {
  keychainService: 'walkdown.protected',
  keychainAccessible: ExpoSecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

// Each platform has one error code for every prompt outcome. Only the fixed English message differs.
const FAILURE_PATTERNS: [RegExp, PromptFailure['status']][] = [
  [/Lockout/, 'lockout'],
  // iOS reports this after it has used up its own retries.
  [/Authentication failed\./, 'lockout'],
  [/User canceled|Unknown error \(code|already in progress|User interaction is not allowed/, 'canceled'],
  [/No biometrics|No hardware|Hardware not present|Hardware unavailable/, 'unavailable'],
];

/** Rethrows an error that is not the outcome of a prompt. */
function toPromptFailure(error: unknown): PromptFailure {
  if (!(error instanceof Error)) throw error;
  const match = FAILURE_PATTERNS.find(([pattern]) => pattern.test(error.message));
  if (match) return { status: match[1] };
  if ('code' in error && error.code === 'ERR_AUTHENTICATION') return { status: 'failed' };
  throw error;
}

async function readProtectedSecret(secretRef: string, authenticationPrompt: string): Promise<ProtectedReadResult> {
  try {
    const value = await ExpoSecureStore.getItemAsync(secretRef, { ...PROTECTED_OPTIONS, authenticationPrompt });
    return value === null ? { status: 'missing' } : { status: 'success', value };
  } catch (error) {
    return toPromptFailure(error);
  }
}

async function writeProtectedSecret(
  secretRef: string,
  value: string,
  authenticationPrompt: string,
): Promise<ProtectedWriteResult> {
  try {
    await ExpoSecureStore.setItemAsync(secretRef, value, { ...PROTECTED_OPTIONS, authenticationPrompt });
  } catch (error) {
    return toPromptFailure(error);
  }
  if (Platform.OS === 'android') return { status: 'success' };

  // iOS does not prompt when it creates an entry, so the entry is read back.
  const { status } = await readProtectedSecret(secretRef, authenticationPrompt);
  if (status !== 'success') await ExpoSecureStore.deleteItemAsync(secretRef, PROTECTED_OPTIONS);
  return { status: status === 'missing' ? 'unavailable' : status };
}

export function createNativeSecureStore(): SecureStore {
  return {
    readSecret: (secretRef) => ExpoSecureStore.getItemAsync(secretRef, PLAIN_OPTIONS),
    writeSecret: (secretRef, value) => ExpoSecureStore.setItemAsync(secretRef, value, PLAIN_OPTIONS),
    readProtectedSecret,
    writeProtectedSecret,
    deleteSecret: async (secretRef) => {
      await ExpoSecureStore.deleteItemAsync(secretRef, PLAIN_OPTIONS);
      await ExpoSecureStore.deleteItemAsync(secretRef, PROTECTED_OPTIONS);
    },
  };
}
