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
    },
    getAllKeys: () => mmkv.getAllKeys(),
  };
}
