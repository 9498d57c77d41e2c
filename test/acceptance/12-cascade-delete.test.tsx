import { screen } from '@testing-library/react-native';

import { createBookmark, createCode, createDeviceLink } from '../../dev/fixtures/records';
import { pressControl } from '../utils/interactions';
import { openSystemsList, pressSystemAction } from '../utils/systemScreens';

const bookmarks = Array.from({ length: 5 }, (_, index) => createBookmark({ id: `bookmark-${index}` }));
const codes = bookmarks.slice(0, 3).map(({ id }) => createCode({ bookmarkId: id, value: id }));
const data = { bookmarks, codes, deviceLinks: [createDeviceLink()] };

test('the confirmation states the counts', async () => {
  await openSystemsList({}, data);

  await pressSystemAction('Delete');

  expect(screen.getByText('5 bookmarks')).toBeOnTheScreen();
  expect(screen.getByText('3 codes')).toBeOnTheScreen();
  expect(screen.getByText('1 station link')).toBeOnTheScreen();
});

test('deleting a system leaves no bookmark, code, link or secret', async () => {
  const { getStoredData, services } = await openSystemsList({}, data);

  await pressSystemAction('Delete');
  await pressControl('Delete');

  expect(getStoredData()).toMatchObject({ systems: [], bookmarks: [], codes: [], deviceLinks: [] });
  expect(services.secureStore.plainEntries.getAllKeys()).toEqual([]);
});
