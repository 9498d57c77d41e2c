import { createBookmark, createGroup, createSystem } from '../../dev/fixtures/records';
import { getVisibleTexts, pressBookmarkAction } from '../utils/homeList';
import { pressControl } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';

test('a bookmark moved to KPIs is listed under KPIs after a restart', async () => {
  const { restartApp } = await renderApp({
    data: {
      systems: [createSystem()],
      groups: [createGroup({ id: 'service', name: 'Service' }), createGroup({ name: 'KPIs', sortIndex: 1 })],
      bookmarks: [
        createBookmark({ title: 'Shift output', groupId: 'service' }),
        createBookmark({ title: 'Boiler 2', groupId: 'service', sortIndex: 1 }),
      ],
    },
  });

  await pressBookmarkAction('Shift output', 'Move to group');
  await pressControl('KPIs');
  await restartApp();

  expect(getVisibleTexts(/^(Service|KPIs|Boiler 2|Shift output)$/)).toEqual([
    'Service',
    'Boiler 2',
    'KPIs',
    'Shift output',
  ]);
});
