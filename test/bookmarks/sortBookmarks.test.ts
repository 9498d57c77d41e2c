import { groupBookmarks, sortBookmarks } from '@/bookmarks/sortBookmarks';

import { createBookmark, createGroup } from '../../dev/fixtures/records';

const groups = [createGroup({ id: 'kpis', sortIndex: 1 }), createGroup({ id: 'service', sortIndex: 0 })];

test('sortBookmarks orders by group and then by sortIndex, with ungrouped bookmarks last', () => {
  const bookmarks = [
    createBookmark({ id: 'fourth', groupId: null, sortIndex: 0 }),
    createBookmark({ id: 'third', groupId: 'kpis', sortIndex: 0 }),
    createBookmark({ id: 'second', groupId: 'service', sortIndex: 10 }),
    createBookmark({ id: 'first', groupId: 'service', sortIndex: 9 }),
  ];

  expect(sortBookmarks(bookmarks, groups).map(({ id }) => id)).toEqual(['first', 'second', 'third', 'fourth']);
});

test('groupBookmarks omits a group without bookmarks', () => {
  const sections = groupBookmarks([createBookmark({ groupId: 'kpis' })], groups);

  expect(sections.map(({ group }) => group.id)).toEqual(['kpis']);
});
