export type BiometricKind = 'fingerprint' | 'face';

/** Whether the secure store can protect an entry with biometrics at this moment. */
export type BiometricAvailability = 'available' | 'not_enrolled' | 'no_hardware' | 'lockout';

export type AuthenticationPrompt = { promptMessage: string; cancelLabel: string };

export type AuthenticationResult = 'success' | 'canceled' | 'failed' | 'lockout' | 'no_screen_lock';

export type Biometrics = {
  getKind: () => Promise<BiometricKind>;
  getAvailability: () => Promise<BiometricAvailability>;
  /** Prompts for biometrics, with the device passcode as the fallback. Never rejects. */
  authenticateUser: (prompt: AuthenticationPrompt) => Promise<AuthenticationResult>;
};
