import { z } from 'zod';

import type { SecureStore } from '@/services/SecureStore';
import { parseJson } from '@/utils/parseJson';

import { StorageWriteError } from './StorageWriteError';

const INDEX_REF = 'secret-index';

/** A failed write or delete rejects with StorageWriteError. */
export type IndexedSecureStore = SecureStore & {
  listSecretRefs: () => Promise<string[]>;
};

async function wrapWriteError<Result>(secretRef: string, operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw new StorageWriteError(secretRef, error);
  }
}

/**
 * The OS cannot enumerate secrets, and iOS keeps them after an uninstall. This wrapper lists every
 * secretRef in an index inside the secure store, so that each secret can be found and deleted.
 */
export function createIndexedSecureStore(secureStore: SecureStore): IndexedSecureStore {
  let lastIndexUpdate: Promise<unknown> = Promise.resolve();

  async function listSecretRefs(): Promise<string[]> {
    const text = await secureStore.readSecret(INDEX_REF);
    return parseJson(text ?? '[]', z.array(z.string())) ?? [];
  }

  // Updates run in sequence, because each one reads and rewrites the whole index.
  function updateIndex(getNextRefs: (secretRefs: string[]) => string[]): Promise<void> {
    const update = lastIndexUpdate.then(async () => {
      const secretRefs = getNextRefs(await listSecretRefs());
      return secretRefs.length > 0
        ? secureStore.writeSecret(INDEX_REF, JSON.stringify(secretRefs))
        : secureStore.deleteSecret(INDEX_REF);
    });
    lastIndexUpdate = Promise.allSettled([update]);
    return update;
  }

  function addToIndex(secretRef: string): Promise<void> {
    return updateIndex((secretRefs) => [...new Set([...secretRefs, secretRef])]);
  }

  function removeFromIndex(secretRef: string): Promise<void> {
    return updateIndex((secretRefs) => secretRefs.filter((listedRef) => listedRef !== secretRef));
  }

  return {
    listSecretRefs,
    readSecret: (secretRef) => secureStore.readSecret(secretRef),
    readProtectedSecret: (secretRef, promptMessage) => secureStore.readProtectedSecret(secretRef, promptMessage),
    writeSecret: (secretRef, value) =>
      wrapWriteError(secretRef, async () => {
        await addToIndex(secretRef);
        await secureStore.writeSecret(secretRef, value);
      }),
    writeProtectedSecret: (secretRef, value, promptMessage) =>
      wrapWriteError(secretRef, async () => {
        await addToIndex(secretRef);
        const result = await secureStore.writeProtectedSecret(secretRef, value, promptMessage);
        if (result.status !== 'success') await removeFromIndex(secretRef);
        return result;
      }),
    deleteSecret: (secretRef) =>
      wrapWriteError(secretRef, async () => {
        await secureStore.deleteSecret(secretRef);
        await removeFromIndex(secretRef);
      }),
  };
}
