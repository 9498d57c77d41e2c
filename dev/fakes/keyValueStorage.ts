import type { KeyValueStorage } from '@/services/KeyValueStorage';

export type FakeKeyValueStorage = KeyValueStorage & {
  /** While true, `setString` throws, as on a full disk. */
  isWriteFailing: boolean;
};

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    setString: (key, value) => {
      values.set(key, value);
    },
    removeKey: (key) => {
      values.delete(key);
    },
    getAllKeys: () => [...values.keys()],
  };
}

/** The keys of `disk` that start with `prefix`, so that several fakes can persist in one storage. */
export function createFakeKeyValueStorage(disk: KeyValueStorage, prefix: string): FakeKeyValueStorage {
  const storage: FakeKeyValueStorage = {
    isWriteFailing: false,
    getString: (key) => disk.getString(prefix + key),
    setString: (key, value) => {
      if (storage.isWriteFailing) throw new Error(`Failed to set value for key "${key}"`);
      disk.setString(prefix + key, value);
    },
    removeKey: (key) => disk.removeKey(prefix + key),
    getAllKeys: () =>
      disk
        .getAllKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
  return storage;
}
