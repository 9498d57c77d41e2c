import { createStore } from '@/store/createStore';
import { createIndexedSecureStore } from '@/store/indexedSecureStore';
import { DATA_KEY } from '@/store/persistence';
import { deleteAllSecrets, deleteUnreferencedSecrets } from '@/store/secretCleanup';

import { createDeviceLink, createSystem } from '../../dev/fixtures/records';
import { createStoreFakes, createTestStore } from '../utils/createTestStore';

async function createFakesWithSecrets() {
  const fakes = createStoreFakes();
  const secrets = createIndexedSecureStore(fakes.secureStore);
  await secrets.writeSecret('password', 'boiler-room-42');
  await secrets.writeProtectedSecret('key', '00ff', 'Confirm');
  return fakes;
}

function listEntryKeys({ secureStore }) {
  return [...secureStore.plainEntries.getAllKeys(), ...secureStore.protectedEntries.getAllKeys()];
}

describe('deleteUnreferencedSecrets', () => {
  test('deletes every entry on a first run', async () => {
    const fakes = await createFakesWithSecrets();

    await deleteUnreferencedSecrets(createStore(fakes));

    expect(listEntryKeys(fakes)).toEqual([]);
  });

  test.each([
    ['password', { systems: [createSystem({ secretRef: 'password' })] }],
    ['key', { deviceLinks: [createDeviceLink({ keyRef: 'key' })] }],
  ])('keeps the %s that a record references', async (secretRef, data) => {
    const store = createTestStore(data, await createFakesWithSecrets());

    await deleteUnreferencedSecrets(store);

    expect(await store.secrets.listSecretRefs()).toEqual([secretRef]);
  });

  test('deletes the entries without a record on a later start', async () => {
    const fakes = await createFakesWithSecrets();
    createTestStore({}, fakes);

    await deleteUnreferencedSecrets(createStore(fakes));

    expect(listEntryKeys(fakes)).toEqual([]);
  });

  test('deletes nothing when the stored value is unreadable', async () => {
    const fakes = await createFakesWithSecrets();
    fakes.storage.setString(DATA_KEY, '{"formatVersion":');

    await deleteUnreferencedSecrets(createStore(fakes));

    expect(listEntryKeys(fakes)).toEqual(expect.arrayContaining(['password', 'key']));
  });
});

test('deleteAllSecrets deletes a referenced secret that the index does not list', async () => {
  const fakes = createStoreFakes();
  await fakes.secureStore.writeSecret('password', 'boiler-room-42');

  await deleteAllSecrets(createTestStore({ systems: [createSystem({ secretRef: 'password' })] }, fakes));

  expect(listEntryKeys(fakes)).toEqual([]);
});
