import { recordRecentBookmark } from '@/store/viewState';

import { createTestStore } from '../utils/createTestStore';

test('recordRecentBookmark moves a listed bookmark to the front', () => {
  const store = createTestStore();

  for (const bookmarkId of ['boiler', 'filler', 'boiler']) recordRecentBookmark(store, bookmarkId);

  expect(store.getData().viewState.recentBookmarkIds).toEqual(['boiler', 'filler']);
});

test('recordRecentBookmark keeps the latest 8 bookmarks', () => {
  const store = createTestStore();

  for (const bookmarkId of '123456789') recordRecentBookmark(store, bookmarkId);

  expect(store.getData().viewState.recentBookmarkIds.join('')).toBe('98765432');
});
