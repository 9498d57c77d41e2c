import type { Store } from '@/store/createStore';
import type { System } from '@/store/schemas/system';
import { readSystemPassword } from '@/store/systemPassword';

export type PasswordResult =
  | { status: 'success'; password: string }
  | { status: 'password_missing' | 'biometrics_canceled' | 'biometrics_unavailable' };

type PasswordCache = {
  readPassword: (system: System, promptMessage: string) => Promise<PasswordResult>;
  forgetPassword: (system: System) => void;
  forgetAllPasswords: () => void;
};

const FAILURE_STATUSES = {
  missing: 'password_missing',
  canceled: 'biometrics_canceled',
  failed: 'biometrics_canceled',
  lockout: 'biometrics_unavailable',
  unavailable: 'biometrics_unavailable',
} as const;

async function readStoredPassword(store: Store, system: System, promptMessage: string): Promise<PasswordResult> {
  const result = await readSystemPassword(store, system, promptMessage);
  if (result.status !== 'success') return { status: FAILURE_STATUSES[result.status] };
  return { status: 'success', password: result.value };
}

/** Keeps passwords that were read behind biometrics in memory, so that one prompt serves all panes of a system. */
export function createPasswordCache(store: Store): PasswordCache {
  const readsByProfileId = new Map<string, Promise<PasswordResult>>();
  let lastRead: Promise<unknown> = Promise.resolve();

  return {
    readPassword: async (system, promptMessage) => {
      if (!system.requiresBiometrics) return readStoredPassword(store, system, promptMessage);

      let read = readsByProfileId.get(system.profileId);
      if (!read) {
        // The OS shows one prompt at a time, so the reads of different systems run in sequence.
        read = lastRead.then(() => readStoredPassword(store, system, promptMessage));
        lastRead = read;
        readsByProfileId.set(system.profileId, read);
      }
      const result = await read;
      if (result.status !== 'success') readsByProfileId.delete(system.profileId);
      return result;
    },
    forgetPassword: (system) => {
      readsByProfileId.delete(system.profileId);
    },
    forgetAllPasswords: () => readsByProfileId.clear(),
  };
}
