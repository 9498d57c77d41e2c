import type { BiometricAvailability, BiometricKind, Biometrics } from '@/services/Biometrics';

type PromptResult = 'success' | 'canceled' | 'failed' | 'lockout';

export type FakeBiometrics = Biometrics & {
  kind: BiometricKind;
  availability: BiometricAvailability;
  hasScreenLock: boolean;
  /** The result of every prompt. With `pending`, a prompt stays open until `resolvePrompt` is called. */
  promptResult: PromptResult | 'pending';
  promptDurationMs: number;
  promptCount: number;
  openEnrollmentSettingsCount: number;
  /** The prompt of the OS. The fake secure store shows it too. */
  showPrompt: () => Promise<PromptResult>;
  resolvePrompt: (result: PromptResult) => void;
};

export function createFakeBiometrics(): FakeBiometrics {
  let resolvePendingPrompt: ((result: PromptResult) => void) | null = null;

  const biometrics: FakeBiometrics = {
    kind: 'fingerprint',
    availability: 'available',
    hasScreenLock: true,
    promptResult: 'success',
    promptDurationMs: 0,
    promptCount: 0,
    openEnrollmentSettingsCount: 0,
    openEnrollmentSettings: async () => {
      biometrics.openEnrollmentSettingsCount += 1;
    },
    getKind: async () => biometrics.kind,
    getAvailability: async () => biometrics.availability,
    authenticateUser: async () => (biometrics.hasScreenLock ? biometrics.showPrompt() : 'no_screen_lock'),
    showPrompt: async () => {
      // Android rejects a second prompt while one is open.
      if (resolvePendingPrompt) return 'canceled';
      biometrics.promptCount += 1;
      const { promptResult, promptDurationMs } = biometrics;
      if (promptResult === 'pending') {
        return new Promise((resolve) => {
          resolvePendingPrompt = resolve;
        });
      }
      if (promptDurationMs > 0) await new Promise((resolve) => setTimeout(resolve, promptDurationMs));
      return promptResult;
    },
    resolvePrompt: (result) => {
      if (!resolvePendingPrompt) throw new Error(`resolvePrompt(${result}) was called with no open prompt`);
      resolvePendingPrompt(result);
      resolvePendingPrompt = null;
    },
  };
  return biometrics;
}
