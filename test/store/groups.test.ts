import { addGroups, deleteGroup } from '@/store/groups';
import { sortRecords } from '@/store/sortOrder';
import { toggleGroupCollapsed } from '@/store/viewState';

import { createBookmark, createGroup } from '../../dev/fixtures/records';
import { createTestStore } from '../utils/createTestStore';

const service = createGroup({ id: 'service', sortIndex: 4 });

test('addGroups appends after the last group', () => {
  const store = createTestStore({ groups: [service] });

  addGroups(store, [{ id: 'kpis', name: 'KPIs' }]);

  expect(store.getData().groups).toEqual([service, { id: 'kpis', name: 'KPIs', sortIndex: 5 }]);
});

test('addGroups ignores an existing id', () => {
  const store = createTestStore({ groups: [service] });

  addGroups(store, [service]);

  expect(store.getData().groups).toEqual([service]);
});

test('deleteGroup appends the bookmarks of the group to the ungrouped bookmarks', () => {
  const store = createTestStore({
    groups: [service],
    bookmarks: [
      createBookmark({ id: 'third', groupId: 'service', sortIndex: 1 }),
      createBookmark({ id: 'second', groupId: 'service', sortIndex: 0 }),
      createBookmark({ id: 'first', groupId: null, sortIndex: 5 }),
    ],
  });

  deleteGroup(store, 'service');

  expect(sortRecords(store.getData().bookmarks)).toMatchObject(
    ['first', 'second', 'third'].map((id) => ({ id, groupId: null })),
  );
});

test('deleteGroup removes the collapsed state of the group', () => {
  const store = createTestStore({ groups: [service] });
  toggleGroupCollapsed(store, 'service');

  deleteGroup(store, 'service');

  expect(store.getData().viewState.collapsedGroupIds).toEqual([]);
});
