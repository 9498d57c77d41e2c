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
  [
    /User canceled|Unknown error \(code|already in progress|not in the foreground|User interaction is not allowed/,
    'canceled',
  ],
  [/No biometrics|No device credential|No hardware|Hardware not present|Hardware unavailable/, 'unavailable'],
  [/An update is required|Biometric authentication (is unsupported|status is unknown)/, 'unavailable'],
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

/** iOS does not prompt when it creates an entry, so the entry is read back, and deleted unless that succeeds. */
async function confirmNewEntry(secretRef: string, authenticationPrompt: string): Promise<ProtectedWriteResult> {
  let isConfirmed = false;
  try {
    const { status } = await readProtectedSecret(secretRef, authenticationPrompt);
    isConfirmed = status === 'success';
    return { status: status === 'missing' ? 'unavailable' : status };
  } finally {
    if (!isConfirmed) await ExpoSecureStore.deleteItemAsync(secretRef, PROTECTED_OPTIONS);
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
    const failure = toPromptFailure(error);
    // iOS has shown no prompt yet, so "Authentication failed." means that no passcode or biometrics are set up.
    return Platform.OS === 'ios' && failure.status === 'lockout' ? { status: 'unavailable' } : failure;
  }
  return Platform.OS === 'ios' ? confirmNewEntry(secretRef, authenticationPrompt) : { status: 'success' };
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
