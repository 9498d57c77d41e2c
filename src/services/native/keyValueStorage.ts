import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../KeyValueStorage';

export function createNativeKeyValueStorage(id: string): KeyValueStorage {
  // The default strategy discards every value after a checksum error.
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: (key) => {
      mmkv.remove(key);
      // MMKV only appends to its file, so removed values stay in it until it is cleared.
      if (mmkv.getAllKeys().length === 0) mmkv.clearAll();
    },
    getAllKeys: () => mmkv.getAllKeys(),
  };
}
