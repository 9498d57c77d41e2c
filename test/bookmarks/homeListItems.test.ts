import { createHomeListItems } from '@/bookmarks/homeListItems';

import { createBookmark } from '../../dev/fixtures/records';

const bookmarks = [createBookmark(), createBookmark(), createBookmark()];
const sections = [{ group: null, bookmarks }];

test('a row holds at most columnCount bookmarks', () => {
  expect(createHomeListItems(sections, [], 2)).toMatchObject([
    { type: 'header' },
    { type: 'row', bookmarks: bookmarks.slice(0, 2), isFirst: true, isLast: false },
    { type: 'row', bookmarks: bookmarks.slice(2), isFirst: false, isLast: true },
  ]);
});

test('a collapsed group has only its header with the count', () => {
  expect(createHomeListItems(sections, [null], 1)).toMatchObject([
    { type: 'header', bookmarkCount: 3, isCollapsed: true },
  ]);
});
