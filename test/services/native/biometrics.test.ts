import * as LocalAuthentication from 'expo-local-authentication';
import { canUseBiometricAuthentication } from 'expo-secure-store';
import { Platform } from 'react-native';

import { createNativeBiometrics } from '@/services/native/biometrics';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: jest.requireActual('expo-local-authentication').AuthenticationType,
  authenticateAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-secure-store');

const library = jest.mocked(LocalAuthentication);
const { FINGERPRINT, FACIAL_RECOGNITION } = LocalAuthentication.AuthenticationType;
const PROMPT = { promptMessage: 'Walkdown entsperren', cancelLabel: 'Abbrechen' };
const biometrics = createNativeBiometrics();

// Every value of `error` in LocalAuthenticationModule.swift and LocalAuthenticationModule.kt.
const ERROR_CASES = {
  ios: [
    ['user_cancel', 'canceled'],
    ['system_cancel', 'canceled'],
    ['app_cancel', 'canceled'],
    ['lockout', 'lockout'],
    ['passcode_not_set', 'no_screen_lock'],
    ['authentication_failed', 'failed'],
    ['user_fallback', 'failed'],
    ['not_available', 'failed'],
    ['not_enrolled', 'failed'],
    ['invalid_context', 'failed'],
    ['missing_usage_description', 'failed'],
    ['unknown: -1004, User interaction required.', 'failed'],
  ],
  android: [
    ['user_cancel', 'canceled'],
    ['app_cancel', 'canceled'],
    ['lockout', 'lockout'],
    ['not_enrolled', 'no_screen_lock'],
    ['not_available', 'failed'],
    ['no_space', 'failed'],
    ['timeout', 'failed'],
    ['unable_to_process', 'failed'],
    ['unknown', 'failed'],
  ],
};

describe('authenticateUser', () => {
  test('returns success after a successful prompt', async () => {
    library.authenticateAsync.mockResolvedValue({ success: true });

    expect(await biometrics.authenticateUser(PROMPT)).toBe('success');
  });

  test('passes both translated texts and leaves the passcode fallback enabled', async () => {
    library.authenticateAsync.mockResolvedValue({ success: true });

    await biometrics.authenticateUser(PROMPT);

    expect(library.authenticateAsync).toHaveBeenLastCalledWith(PROMPT);
  });

  test.each(ERROR_CASES[Platform.OS])('maps the error "%s" to %s', async (error, expectedResult) => {
    library.authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await biometrics.authenticateUser(PROMPT)).toBe(expectedResult);
  });

  test('maps a rejection to failed', async () => {
    library.authenticateAsync.mockRejectedValue(new Error('Canceled authentication due to an internal error'));

    expect(await biometrics.authenticateUser(PROMPT)).toBe('failed');
  });
});

test.each([
  { canUse: true, isEnrolled: true, types: [FINGERPRINT], expected: 'available' },
  { canUse: false, isEnrolled: false, types: [FACIAL_RECOGNITION], expected: 'not_enrolled' },
  { canUse: false, isEnrolled: false, types: [], expected: 'no_hardware' },
  {
    canUse: false,
    isEnrolled: true,
    types: [FINGERPRINT],
    expected: Platform.OS === 'ios' ? 'lockout' : 'not_enrolled',
  },
])(
  'getAvailability returns $expected for canUse $canUse, isEnrolled $isEnrolled and types $types',
  async ({ canUse, isEnrolled, types, expected }) => {
    jest.mocked(canUseBiometricAuthentication).mockReturnValue(canUse);
    library.isEnrolledAsync.mockResolvedValue(isEnrolled);
    library.supportedAuthenticationTypesAsync.mockResolvedValue(types);

    expect(await biometrics.getAvailability()).toBe(expected);
  },
);

test('getKind returns face for facial recognition on iOS only', async () => {
  library.supportedAuthenticationTypesAsync.mockResolvedValue([FACIAL_RECOGNITION]);

  expect(await biometrics.getKind()).toBe(Platform.OS === 'ios' ? 'face' : 'fingerprint');
});
