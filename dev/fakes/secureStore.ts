import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { ProtectedWriteResult, SecureStore } from '@/services/SecureStore';

import type { FakeBiometrics } from './biometrics';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './keyValueStorage';

export type FakeSecureStore = SecureStore & {
  plainEntries: FakeKeyValueStorage;
  protectedEntries: FakeKeyValueStorage;
  /** What the OS does when the enrolled fingerprints change. */
  invalidateProtectedEntries: () => void;
};

function assertValidRef(secretRef: string): void {
  if (!/^[\w.-]+$/.test(secretRef)) throw new Error(`secretRef "${secretRef}" contains an invalid character`);
}

export function createFakeSecureStore(disk: KeyValueStorage, biometrics: FakeBiometrics): FakeSecureStore {
  const plainEntries = createFakeKeyValueStorage(disk, 'secure-store.plain.');
  const protectedEntries = createFakeKeyValueStorage(disk, 'secure-store.protected.');

  async function showPrompt(): Promise<ProtectedWriteResult['status']> {
    if (biometrics.availability === 'available') return biometrics.showPrompt();
    return biometrics.availability === 'lockout' ? 'lockout' : 'unavailable';
  }

  return {
    plainEntries,
    protectedEntries,
    readSecret: async (secretRef) => {
      assertValidRef(secretRef);
      return plainEntries.getString(secretRef) ?? null;
    },
    writeSecret: async (secretRef, value) => {
      assertValidRef(secretRef);
      plainEntries.setString(secretRef, value);
    },
    readProtectedSecret: async (secretRef) => {
      assertValidRef(secretRef);
      const value = protectedEntries.getString(secretRef);
      if (value === undefined) return { status: 'missing' };
      const status = await showPrompt();
      return status === 'success' ? { status, value } : { status };
    },
    writeProtectedSecret: async (secretRef, value) => {
      assertValidRef(secretRef);
      const status = await showPrompt();
      if (status === 'success') protectedEntries.setString(secretRef, value);
      return { status };
    },
    deleteSecret: async (secretRef) => {
      assertValidRef(secretRef);
      plainEntries.removeKey(secretRef);
      protectedEntries.removeKey(secretRef);
    },
    invalidateProtectedEntries: () => {
      for (const secretRef of protectedEntries.getAllKeys()) protectedEntries.removeKey(secretRef);
    },
  };
}
