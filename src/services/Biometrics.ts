export type BiometricKind = 'fingerprint' | 'face';

/** Whether the secure store can protect an entry with biometrics at this moment. */
export type BiometricAvailability = 'available' | 'not_enrolled' | 'no_hardware' | 'lockout';

export type AuthenticationPrompt = { promptMessage: string; cancelLabel: string };

export type AuthenticationResult = 'success' | 'canceled' | 'failed' | 'lockout' | 'no_screen_lock';

export type Biometrics = {
  getKind: () => Promise<BiometricKind>;
  getAvailability: () => Promise<BiometricAvailability>;
  /** Opens the page of the device settings that is closest to adding a fingerprint. */
  openEnrollmentSettings: () => Promise<void>;
  /** Prompts for biometrics, with the device passcode as the fallback. Never rejects. */
  authenticateUser: (prompt: AuthenticationPrompt) => Promise<AuthenticationResult>;
};
