import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createFakeBiometrics, type FakeBiometrics } from './biometrics';
import { createFakeKeyValueStorage, createMemoryStorage, type FakeKeyValueStorage } from './keyValueStorage';
import { createFakeSecureStore, type FakeSecureStore } from './secureStore';

export type StoreFakes = { storage: FakeKeyValueStorage; secureStore: FakeSecureStore; biometrics: FakeBiometrics };

/** The fakes that a store needs. Unlike `createFakeServices`, this loads no React Native module. */
export function createStoreFakes(disk: KeyValueStorage = createMemoryStorage()): StoreFakes {
  const biometrics = createFakeBiometrics();
  return {
    storage: createFakeKeyValueStorage(disk, 'storage.'),
    secureStore: createFakeSecureStore(disk, biometrics),
    biometrics,
  };
}
