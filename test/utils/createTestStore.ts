import { createStore } from '@/store/createStore';
import type { AppData } from '@/store/schemas/appData';

import { createFakeBiometrics } from '../../dev/fakes/biometrics';
import { createFakeKeyValueStorage, createMemoryStorage } from '../../dev/fakes/keyValueStorage';
import { createFakeSecureStore } from '../../dev/fakes/secureStore';

/** The fakes that a store needs. Unlike `createFakeServices`, this loads no React Native module. */
export function createStoreFakes() {
  const disk = createMemoryStorage();
  const biometrics = createFakeBiometrics();
  return {
    storage: createFakeKeyValueStorage(disk, 'storage.'),
    secureStore: createFakeSecureStore(disk, biometrics),
    biometrics,
  };
}

export function createTestStore(data: Partial<AppData> = {}, fakes = createStoreFakes()) {
  const store = createStore(fakes);
  store.updateData(() => data);
  return store;
}
