import { createBookmarkSearch } from '@/bookmarks/search';

import { createBookmark, createCode, createGroup, createSystem } from '../../dev/fixtures/records';

const searchBookmarks = createBookmarkSearch({
  systems: [createSystem(), createSystem({ id: 'water-works', name: 'Water Works' })],
  groups: [createGroup({ id: 'kpis', name: 'KPIs' })],
  bookmarks: [
    createBookmark({ id: 'boiler', title: 'Boiler 2', path: 'screens/steam' }),
    createBookmark({ id: 'cooling', title: 'Kühlung Straße (Øst)', path: 'Halle%20S%C3%BCd', groupId: 'kpis' }),
    createBookmark({ id: 'intake', title: 'Intake', path: 'pumps', systemId: 'water-works' }),
  ],
  codes: [
    createCode({ bookmarkId: 'intake', value: 'P-101' }),
    createCode({ bookmarkId: 'intake', value: '884912129741' }),
  ],
});

test.each([
  ['part of a title', 'oile', ['boiler']],
  ['a path', 'screens/st', ['boiler']],
  ['a decoded path', 'süd', ['cooling']],
  ['an encoded path', 'Halle%20S%C3%BCd', ['cooling']],
  ['a group', 'kpis', ['cooling']],
  ['a system', 'plant', ['boiler', 'cooling']],
  ['a code', 'p-101', ['intake']],
  ['a code as a scanner types it', ']E00884912129741', ['intake']],
  ['without accents', 'KUHLUNG strasse ost', ['cooling']],
  ['a decomposed accent', 'ku\u0308hlung', ['cooling']],
  ['words of several fields in any order', ' works  intake water ', ['intake']],
  ['punctuation literally', '(', ['cooling']],
  ['everything for a blank query', '  ', ['boiler', 'cooling', 'intake']],
  ['nothing unless every word is present', 'boiler water', []],
  ['nothing across two fields', '2screens', []],
  ['nothing in an absent group', 'null', []],
])('the search matches %s', (_description, query, expectedIds) => {
  expect(searchBookmarks(query).map(({ id }) => id)).toEqual(expectedIds);
});
