import { sortBookmarks } from '@/bookmarks/sortBookmarks';
import { deleteBookmark, moveBookmarkToGroup, saveBookmark } from '@/store/bookmarks';
import { recordRecentBookmark } from '@/store/viewState';

import { createBookmark, createCode, createGroup, createPaneSet } from '../../dev/fixtures/records';
import { createStoreFakes, createTestStore } from '../utils/createTestStore';

const boiler = createBookmark({ id: 'boiler', sortIndex: 0 });
const data = {
  groups: [createGroup({ id: 'kpis' })],
  bookmarks: [
    boiler,
    createBookmark({ id: 'filler', sortIndex: 1 }),
    createBookmark({ id: 'shift', groupId: 'kpis', sortIndex: 7 }),
  ],
  codes: [
    createCode({ id: 'boiler-x', bookmarkId: 'boiler', value: 'X' }),
    createCode({ id: 'filler-x', bookmarkId: 'filler', value: 'X' }),
  ],
};

function getOrderedIds(store) {
  const { bookmarks, groups } = store.getData();
  return sortBookmarks(bookmarks, groups).map(({ id }) => id);
}

test('saveBookmark appends a new bookmark to its group', () => {
  const store = createTestStore(data);

  saveBookmark(store, 'new', { ...boiler, groupId: 'kpis', codes: [] });

  expect(getOrderedIds(store)).toEqual(['shift', 'new', 'boiler', 'filler']);
});

test('saveBookmark keeps the position of an edited bookmark', () => {
  const store = createTestStore(data);

  saveBookmark(store, 'boiler', { ...boiler, title: 'Boiler 3', codes: [] });

  expect(getOrderedIds(store)).toEqual(['shift', 'boiler', 'filler']);
});

test('saveBookmark stores the bookmark and its codes in one write', () => {
  const fakes = createStoreFakes();
  const store = createTestStore(data, fakes);
  const setString = jest.spyOn(fakes.storage, 'setString');

  saveBookmark(store, 'new', { ...boiler, codes: [{ value: 'Y', format: 'qr' }] });

  expect(setString).toHaveBeenCalledTimes(1);
});

test('saveBookmark keeps the id of an unchanged code', () => {
  const store = createTestStore(data);

  saveBookmark(store, 'boiler', { ...boiler, codes: ['Y', 'X'].map((value) => ({ value, format: 'qr' })) });

  const codes = store.getData().codes.filter(({ bookmarkId }) => bookmarkId === 'boiler');
  expect(codes).toMatchObject([{ value: 'Y' }, { value: 'X', id: 'boiler-x' }]);
});

test('saveBookmark removes a shared code from the saved bookmark only', () => {
  const store = createTestStore(data);

  saveBookmark(store, 'boiler', { ...boiler, codes: [] });

  expect(store.getData().codes).toMatchObject([{ id: 'filler-x' }]);
});

test('moveBookmarkToGroup appends the bookmark to the group', () => {
  const store = createTestStore(data);

  moveBookmarkToGroup(store, 'boiler', 'kpis');

  expect(getOrderedIds(store)).toEqual(['shift', 'boiler', 'filler']);
  expect(store.getData().bookmarks[0].groupId).toBe('kpis');
});

test('deleteBookmark leaves no reference to the bookmark', () => {
  const store = createTestStore({ ...data, paneSets: [createPaneSet({ bookmarkIds: ['filler', null, null, null] })] });
  recordRecentBookmark(store, 'filler');

  deleteBookmark(store, 'filler');

  expect(JSON.stringify(store.getData())).not.toContain('filler');
});
