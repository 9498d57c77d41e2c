import * as ExpoSecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { createNativeSecureStore } from '@/services/native/secureStore';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'whenPasscodeSetThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const { getItemAsync, setItemAsync, deleteItemAsync } = jest.mocked(ExpoSecureStore);
const secureStore = createNativeSecureStore();
const isIos = Platform.OS === 'ios';

const IOS_CANCELED = 'User canceled the operation.';
const IOS_AUTHENTICATION_FAILED =
  'Authentication failed. Provided passphrase/PIN is incorrect or there is no user authentication method configured for this device.';

// The texts of SecureStoreExceptions.swift, AuthenticationPrompt.kt and AuthenticationHelper.kt.
const PROMPT_ERROR_CASES = {
  ios: [
    [IOS_CANCELED, 'canceled'],
    ['User interaction is not allowed.', 'canceled'],
    [IOS_AUTHENTICATION_FAILED, 'lockout'],
  ],
  android: [
    ['User canceled the authentication.', 'canceled'],
    ['Unknown error (code: 5).', 'canceled'],
    ['Authentication is already in progress', 'canceled'],
    ['Cannot display biometric prompt when the app is not in the foreground', 'canceled'],
    ['Lockout.', 'lockout'],
    ['Lockout permanent.', 'lockout'],
    ['Timeout.', 'failed'],
    ['Unable to process.', 'failed'],
    ['Vendor error.', 'failed'],
    ['No space.', 'failed'],
    ['Hardware not present.', 'unavailable'],
    ['Hardware unavailable.', 'unavailable'],
    ['No biometrics enrolled.', 'unavailable'],
    ['No device credential.', 'unavailable'],
    ['No biometrics are currently enrolled', 'unavailable'],
    ['No hardware available for biometric authentication.', 'unavailable'],
    ['An update is required before the biometrics can be used', 'unavailable'],
    ['Biometric authentication is unsupported', 'unavailable'],
    ['Biometric authentication status is unknown', 'unavailable'],
  ],
};

/** Expo wraps the reason in a message that names the native function. */
function createNativeError(code, reason) {
  const summary = isIos
    ? "Calling the 'getValueWithKeyAsync' function has failed"
    : "Call to function 'ExpoSecureStore.getValueWithKeyAsync' has been rejected.";
  return Object.assign(new Error(`${summary}\n→ Caused by: ${reason}`), { code });
}

function createPromptError(reason) {
  return isIos
    ? createNativeError('ERR_KEY_CHAIN', reason)
    : createNativeError('ERR_AUTHENTICATION', `Could not Authenticate the user: ${reason}`);
}

const keystoreError = isIos
  ? createNativeError('ERR_KEY_CHAIN', 'I/O error.')
  : createNativeError('ERR_DECRYPT', "Could not decrypt the value for key 'key' under keychain 'walkdown.protected'.");

beforeEach(() => {
  for (const libraryFunction of [getItemAsync, setItemAsync, deleteItemAsync]) libraryFunction.mockReset();
});

test('writeSecret stores an entry that cannot move to another device', async () => {
  await secureStore.writeSecret('password', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('password', 'value', { keychainAccessible: 'whenUnlockedThisDeviceOnly' });
});

test('deleteSecret deletes the entry from both keychain services', async () => {
  await secureStore.deleteSecret('key');

  const keychainServices = deleteItemAsync.mock.calls.map(([, options]) => options?.keychainService);
  expect(keychainServices).toEqual([undefined, 'walkdown.protected']);
});

describe('readProtectedSecret', () => {
  test.each([
    ['00ff', { status: 'success', value: '00ff' }],
    [null, { status: 'missing' }],
  ])('maps the value %j to %j', async (value, expectedResult) => {
    getItemAsync.mockResolvedValue(value);

    expect(await secureStore.readProtectedSecret('key', 'Log in')).toEqual(expectedResult);
  });

  test.each(PROMPT_ERROR_CASES[Platform.OS])('maps the error "%s" to %s', async (reason, status) => {
    getItemAsync.mockRejectedValue(createPromptError(reason));

    expect(await secureStore.readProtectedSecret('key', 'Log in')).toEqual({ status });
  });

  test('rejects with a keystore error', async () => {
    getItemAsync.mockRejectedValue(keystoreError);

    await expect(secureStore.readProtectedSecret('key', 'Log in')).rejects.toBe(keystoreError);
  });
});

describe('writeProtectedSecret', () => {
  test('stores an entry that requires authentication', async () => {
    await secureStore.writeProtectedSecret('key', '00ff', 'Link');

    expect(setItemAsync).toHaveBeenCalledWith('key', '00ff', {
      keychainService: 'walkdown.protected',
      keychainAccessible: 'whenPasscodeSetThisDeviceOnly',
      requireAuthentication: true,
      authenticationPrompt: 'Link',
    });
  });

  test('reads the entry back on iOS only, where the write shows no prompt', async () => {
    await secureStore.writeProtectedSecret('key', '00ff', 'Link');

    expect(getItemAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  });

  test.each(PROMPT_ERROR_CASES[Platform.OS])('maps the prompt error "%s" to %s', async (reason, status) => {
    (isIos ? getItemAsync : setItemAsync).mockRejectedValue(createPromptError(reason));

    expect(await secureStore.writeProtectedSecret('key', '00ff', 'Link')).toEqual({ status });
  });
});

if (isIos) {
  test.each([
    ['a canceled prompt', createPromptError(IOS_CANCELED)],
    ['a keychain error', keystoreError],
  ])('writeProtectedSecret deletes the new entry after %s', async (_cause, error) => {
    getItemAsync.mockRejectedValue(error);

    await Promise.allSettled([secureStore.writeProtectedSecret('key', '00ff', 'Link')]);

    expect(deleteItemAsync).toHaveBeenCalledWith('key', expect.objectContaining({ requireAuthentication: true }));
  });

  test('writeProtectedSecret returns unavailable if the entry cannot be created without a passcode', async () => {
    setItemAsync.mockRejectedValue(createPromptError(IOS_AUTHENTICATION_FAILED));

    expect(await secureStore.writeProtectedSecret('key', '00ff', 'Link')).toEqual({ status: 'unavailable' });
  });
}
