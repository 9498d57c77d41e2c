import { StorageWriteError } from '@/store/StorageWriteError';

import { createStoreFakes, createTestStore } from '../utils/createTestStore';

test('concurrent writes are all listed in the index', async () => {
  const { secrets } = createTestStore();

  await Promise.all([secrets.writeSecret('first', 'a'), secrets.writeProtectedSecret('second', 'b', 'Confirm')]);

  expect(await secrets.listSecretRefs()).toEqual(['first', 'second']);
});

test('deleting the last secret leaves no entry, including the index', async () => {
  const fakes = createStoreFakes();
  const { secrets } = createTestStore({}, fakes);
  await secrets.writeSecret('first', 'a');

  await secrets.deleteSecret('first');

  expect(fakes.secureStore.plainEntries.getAllKeys()).toEqual([]);
});

test('a canceled protected write is not listed in the index', async () => {
  const fakes = createStoreFakes();
  const { secrets } = createTestStore({}, fakes);
  fakes.biometrics.promptResult = 'canceled';

  await secrets.writeProtectedSecret('first', 'a', 'Confirm');

  expect(await secrets.listSecretRefs()).toEqual([]);
});

test('a keystore error rejects with StorageWriteError', async () => {
  const fakes = createStoreFakes();
  const { secrets } = createTestStore({}, fakes);
  fakes.secureStore.plainEntries.isWriteFailing = true;

  await expect(secrets.writeSecret('first', 'a')).rejects.toThrow(StorageWriteError);
});
