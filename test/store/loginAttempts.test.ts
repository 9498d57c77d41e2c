import { recordLoginAttempt } from '@/store/loginAttempts';

import { createDeviceLink } from '../../dev/fixtures/records';
import { createTestStore } from '../utils/createTestStore';

test('the history keeps the last 200 attempts', () => {
  const store = createTestStore({ deviceLinks: [createDeviceLink({ id: 'link' })] });
  recordLoginAttempt(store, 'link', 'denied');

  for (let attemptCount = 0; attemptCount < 200; attemptCount += 1) recordLoginAttempt(store, 'link', 'success');

  expect(store.getData().loginAttempts.map(({ result }) => result)).toEqual(Array(200).fill('success'));
});

test('an attempt of a deleted link is not recorded', () => {
  const store = createTestStore();

  recordLoginAttempt(store, 'deleted', 'success');

  expect(store.getData().loginAttempts).toEqual([]);
});
