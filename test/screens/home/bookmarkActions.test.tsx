import { sortRecords } from '@/store/sortOrder';

import { createSystem } from '../../../dev/fixtures/records';
import { createPumpBookmarks, getVisibleTexts, pressBookmarkAction } from '../../utils/homeList';
import { fillField, pressControl } from '../../utils/interactions';
import { renderApp } from '../../utils/renderApp';
import { dragRow, stubScrollViewTag } from '../../utils/sortableList';

const data = { systems: [createSystem()], bookmarks: createPumpBookmarks(3) };

beforeAll(stubScrollViewTag);

test('Share link shares the deep link of the bookmark', async () => {
  const { services } = await renderApp({ data });

  await pressBookmarkAction('Pump 1', 'Share link');

  expect(services.sharing.sharedTexts).toEqual(['walkdown://open?system=plant-a&path=screens%2Fboiler']);
});

test('a confirmed deletion removes the row', async () => {
  await renderApp({ data });

  await pressBookmarkAction('Pump 1', 'Delete');
  await pressControl('Delete');

  expect(getVisibleTexts(/^Pump/)).toEqual(['Pump 0', 'Pump 2']);
});

test('a canceled deletion keeps the bookmark', async () => {
  const { getStoredData } = await renderApp({ data });

  await pressBookmarkAction('Pump 1', 'Delete');
  await pressControl('Cancel');

  expect(getStoredData().bookmarks).toEqual(data.bookmarks);
});

test('moving a bookmark to a suggested group creates that group only', async () => {
  const { getStoredData } = await renderApp({ data });

  await pressBookmarkAction('Pump 1', 'Move to group');
  await pressControl('KPIs');

  const { groups, bookmarks } = getStoredData();
  expect(groups).toMatchObject([{ id: bookmarks[1].groupId, name: 'KPIs' }]);
});

test('an order changed with the move buttons survives a restart', async () => {
  const { restartApp } = await renderApp({ data });

  await pressBookmarkAction('Pump 2', 'Reorder');
  await pressControl('Move Pump 2 up');
  await pressControl('Move Pump 0 down');
  await restartApp();

  expect(getVisibleTexts(/^Pump/)).toEqual(['Pump 2', 'Pump 0', 'Pump 1']);
});

test('a dragged bookmark keeps its new position on Home', async () => {
  await renderApp({ data });

  await pressBookmarkAction('Pump 0', 'Reorder');
  await dragRow(0, 2);
  await pressControl('Done');

  expect(getVisibleTexts(/^Pump/)).toEqual(['Pump 1', 'Pump 2', 'Pump 0']);
});

test('a move at the end of a large group changes only the two affected positions', async () => {
  const bookmarks = createPumpBookmarks(200);
  const { getStoredData } = await renderApp({ data: { ...data, bookmarks } });
  await fillField('Search screens and codes', '199');

  await pressBookmarkAction('Pump 199', 'Reorder');
  await pressControl('Move Pump 199 up');

  const expectedIds = [...bookmarks.slice(0, 198).map(({ id }) => id), 'pump-199', 'pump-198'];
  expect(sortRecords(getStoredData().bookmarks).map(({ id }) => id)).toEqual(expectedIds);
});
