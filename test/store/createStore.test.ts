import { createStore } from '@/store/createStore';
import { DATA_KEY } from '@/store/persistence';
import { StorageWriteError } from '@/store/StorageWriteError';

import { createGroup } from '../../dev/fixtures/records';
import { createStoreFakes, createTestStore } from '../utils/createTestStore';

const service = createGroup({ name: 'Service' });
const kpis = createGroup({ name: 'KPIs' });

test('loadStatus is first_run when the storage is empty', () => {
  expect(createStore(createStoreFakes()).loadStatus).toBe('first_run');
});

test('a new store loads the records that an earlier store wrote', () => {
  const fakes = createStoreFakes();
  createTestStore({ groups: [service] }, fakes);

  expect(createStore(fakes).getData().groups).toEqual([service]);
});

test('a failed write throws StorageWriteError and leaves the data unchanged', () => {
  const fakes = createStoreFakes();
  const store = createTestStore({ groups: [service] }, fakes);
  fakes.storage.isWriteFailing = true;

  expect(() => store.updateData(() => ({ groups: [] }))).toThrow(StorageWriteError);
  expect(store.getData().groups).toEqual([service]);
});

test.each([
  ['reordered', [kpis, service]],
  ['shortened at the end', [service]],
  ['shortened at the start', [kpis]],
  ['emptied', []],
])('observers are notified when a collection is %s', (_change, groups) => {
  const store = createTestStore({ groups: [service, kpis] });
  const listener = jest.fn();
  store.data$.onChange(listener);

  store.updateData(() => ({ groups }));

  expect(listener).toHaveBeenCalledTimes(1);
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"data":{"syst'],
  ['a newer formatVersion', '{"formatVersion":99,"data":{}}'],
])('a stored value with %s', (_kind, storedText) => {
  function createUnreadableStore() {
    const fakes = createStoreFakes();
    fakes.storage.setString(DATA_KEY, storedText);
    return { store: createStore(fakes), storage: fakes.storage };
  }

  test('sets loadStatus to unreadable', () => {
    expect(createUnreadableStore().store.loadStatus).toBe('unreadable');
  });

  test('is preserved once under another key by later writes', () => {
    const { store, storage } = createUnreadableStore();

    store.updateData(() => ({ groups: [service] }));
    store.updateData(() => ({ groups: [kpis] }));

    const otherKeys = storage.getAllKeys().filter((key) => key !== DATA_KEY);
    expect(otherKeys.map(storage.getString)).toEqual([storedText]);
  });
});
