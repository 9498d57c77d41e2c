import { getDefaultLabelScope, selectLabels } from '@/bookmarks/labels/selectLabels';

import { createBookmark, createGroup, createSystem } from '../../../dev/fixtures/records';

const data = {
  systems: [createSystem({ id: 'unused' }), createSystem(), createSystem({ id: 'water', name: 'Water Works' })],
  groups: [createGroup({ id: 'service' })],
  bookmarks: [
    createBookmark({ title: 'Filler' }),
    createBookmark({
      id: 'pump',
      title: 'Pump',
      systemId: 'water',
      path: 'p?unit=1',
      groupId: 'service',
      sortIndex: 1,
    }),
    createBookmark({ title: 'Boiler', groupId: 'service', sortIndex: 0 }),
  ],
};

test('a label has the title, the system name and the deep link of its bookmark', () => {
  expect(selectLabels(data, { type: 'bookmark', id: 'pump' }).labels).toEqual([
    { title: 'Pump', systemName: 'Water Works', link: 'walkdown://open?system=water&path=p%3Funit%3D1' },
  ]);
});

test.each([
  [{ type: 'system', id: 'plant-a' }, ['Boiler', 'Filler']],
  [{ type: 'group', id: 'service' }, ['Boiler', 'Pump']],
  [{ type: 'group' }, []],
  [{ type: 'bookmark', id: 'deleted' }, []],
] as const)('the scope %j selects %j, in Home order', (scope, expectedTitles) => {
  expect(selectLabels(data, scope).labels.map(({ title }) => title)).toEqual(expectedTitles);
});

test('a bookmark whose link is too long is omitted, and the others are kept', () => {
  const bookmarks = [createBookmark({ title: 'Trend', path: 'x'.repeat(800) }), createBookmark({ title: 'Boiler' })];

  expect(selectLabels({ ...data, bookmarks }, { type: 'system', id: 'plant-a' })).toMatchObject({
    labels: [{ title: 'Boiler' }],
    omittedLabels: [{ title: 'Trend' }],
  });
});

test('the default scope skips a system without bookmarks', () => {
  expect(getDefaultLabelScope(data, 'system')).toEqual({ type: 'system', id: 'plant-a' });
});
