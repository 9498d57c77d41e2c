import { screen } from '@testing-library/react-native';

import { createBookmark, createCode, createSystem } from '../../dev/fixtures/records';
import { pressControl } from '../utils/interactions';
import { emitCameraFrame, renderScanner } from '../utils/scanner';

const data = {
  systems: [createSystem(), createSystem({ id: 'water-works', name: 'Water Works', host: 'ww-hmi.local' })],
  bookmarks: [
    createBookmark({ id: 'a', title: 'Bookmark A', path: 'screens/a' }),
    createBookmark({ id: 'b', title: 'Bookmark B', path: 'screens/b', systemId: 'water-works' }),
  ],
  codes: [
    createCode({ bookmarkId: 'a', value: 'X' }),
    createCode({ bookmarkId: 'a', value: 'Y' }),
    createCode({ bookmarkId: 'b', value: 'Y' }),
  ],
};

test('scanning the shared code Y lists A and B with their systems', async () => {
  const { services } = await renderScanner(data);

  await emitCameraFrame(services, 'Y');

  expect(screen.getByRole('heading', { name: '2 screens use this code' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bookmark A' })).toHaveTextContent(/Plant A/);
  expect(screen.getByRole('button', { name: 'Bookmark B' })).toHaveTextContent(/Water Works/);
});

test('choosing B opens B', async () => {
  const { services } = await renderScanner(data);
  await emitCameraFrame(services, 'Y');

  await pressControl('Bookmark B');

  expect(services.site.requestedUrls).toEqual(['https://ww-hmi.local:443/scada/screens/b']);
});

test('scanning X opens A directly', async () => {
  const { services } = await renderScanner(data);

  await emitCameraFrame(services, 'X');

  expect(screen.getByRole('heading', { name: 'Bookmark A' })).toBeOnTheScreen();
  expect(services.site.requestedUrls).toEqual(['https://plant-a.local:443/scada/screens/a']);
});
