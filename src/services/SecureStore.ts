/** How a biometric prompt ended without success. */
export type PromptFailure = { status: 'canceled' | 'failed' | 'lockout' | 'unavailable' };

/** `missing` includes an entry that the OS invalidated after a change of the enrolled biometrics. */
export type ProtectedReadResult = { status: 'success'; value: string } | { status: 'missing' } | PromptFailure;

export type ProtectedWriteResult = { status: 'success' } | PromptFailure;

/** Encrypted storage. A `secretRef` consists of letters, digits, ".", "-" and "_". Keystore errors reject. */
export type SecureStore = {
  readSecret: (secretRef: string) => Promise<string | null>;
  writeSecret: (secretRef: string, value: string) => Promise<void>;
  /** Shows exactly one biometric prompt, unless the entry is missing. */
  readProtectedSecret: (secretRef: string, promptMessage: string) => Promise<ProtectedReadResult>;
  /** Shows exactly one biometric prompt. `secretRef` must be unused, and stays unused after a failure. */
  writeProtectedSecret: (secretRef: string, value: string, promptMessage: string) => Promise<ProtectedWriteResult>;
  /** Deletes an entry of either kind without a prompt. */
  deleteSecret: (secretRef: string) => Promise<void>;
};
