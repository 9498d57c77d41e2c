import { deleteSystem } from '@/store/deleteSystem';
import { StorageWriteError } from '@/store/StorageWriteError';

import { installData } from '../../dev/fixtures/installData';
import { createBookmark, createCode, createDeviceLink, createSystem } from '../../dev/fixtures/records';
import { createStoreFakes } from '../utils/createTestStore';

/** One record of each kind for each system. Every record has the id of its system. */
function createRecords(systemIds) {
  return {
    systems: systemIds.map((id) => createSystem({ id })),
    bookmarks: systemIds.map((id) => createBookmark({ id, systemId: id })),
    codes: systemIds.map((id) => createCode({ id, bookmarkId: id, value: 'SHARED' })),
    deviceLinks: systemIds.map((id) => createDeviceLink({ id, systemId: id })),
    loginAttempts: systemIds.map((id) => ({ id, linkId: id, at: '2027-01-04T08:00:00.000Z', result: 'success' })),
  };
}

async function setUpStore() {
  const fakes = createStoreFakes();
  const data = createRecords(['deleted', 'kept']);
  const store = await installData(fakes, data);
  for (const { keyRef } of data.deviceLinks) await store.secrets.writeProtectedSecret(keyRef, 'private-key', 'Link');
  return { store, secureStore: fakes.secureStore };
}

test('deletes the records of the system and of no other', async () => {
  const { store } = await setUpStore();

  await deleteSystem(store, 'deleted');

  expect(store.getData()).toMatchObject(createRecords(['kept']));
});

test('deletes the password and the link keys of the system and of no other', async () => {
  const { store } = await setUpStore();

  await deleteSystem(store, 'deleted');

  expect(await store.secrets.listSecretRefs()).toEqual(['password.kept', 'link-key.kept']);
});

test('keeps the records if a secret cannot be deleted', async () => {
  const { store, secureStore } = await setUpStore();
  jest.spyOn(secureStore, 'deleteSecret').mockRejectedValue(new Error('Keystore error'));

  await expect(deleteSystem(store, 'deleted')).rejects.toThrow(StorageWriteError);

  expect(store.getData()).toMatchObject(createRecords(['deleted', 'kept']));
});
