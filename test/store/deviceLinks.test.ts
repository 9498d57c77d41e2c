import { deleteLink, failPendingLinks } from '@/store/deviceLinks';
import { recordLoginAttempt } from '@/store/loginAttempts';

import { createDeviceLink } from '../../dev/fixtures/records';
import { createTestStore } from '../utils/createTestStore';

test('failPendingLinks writes nothing when no link is pending', async () => {
  const store = createTestStore({ deviceLinks: [createDeviceLink()] });
  const updateData = jest.spyOn(store, 'updateData');

  await failPendingLinks(store);

  expect(updateData).not.toHaveBeenCalled();
});

test('failPendingLinks keeps only the earlier link of an interrupted relink', async () => {
  const earlierLink = createDeviceLink();
  const store = createTestStore({ deviceLinks: [earlierLink, createDeviceLink({ state: 'pending' })] });

  await failPendingLinks(store);

  expect(store.getData().deviceLinks).toEqual([earlierLink]);
});

test('deleteLink deletes the login attempts of that link only', async () => {
  const store = createTestStore({
    deviceLinks: [createDeviceLink({ id: 'first' }), createDeviceLink({ id: 'second' })],
  });
  recordLoginAttempt(store, 'first', 'success');
  recordLoginAttempt(store, 'second', 'success');

  await deleteLink(store, 'first');

  expect(store.getData().loginAttempts).toMatchObject([{ linkId: 'second' }]);
});
