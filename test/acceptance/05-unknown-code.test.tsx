import { screen } from '@testing-library/react-native';

import { createBookmark, createSystem } from '../../dev/fixtures/records';
import { pressControl } from '../utils/interactions';
import { emitCameraFrame, renderScanner } from '../utils/scanner';

const data = { systems: [createSystem()], bookmarks: [createBookmark({ id: 'boiler' })] };

test('scanning the unknown code Z offers to assign it to a bookmark', async () => {
  const { services } = await renderScanner(data);

  await emitCameraFrame(services, 'Z');

  expect(screen.getByText('Z')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Assign to a bookmark' })).toBeOnTheScreen();
});

test('an assigned code opens its bookmark after a restart', async () => {
  const { services, restartApp } = await renderScanner(data);
  await emitCameraFrame(services, 'Z');
  await pressControl('Assign to a bookmark');
  await pressControl('Boiler 2');
  await restartApp();
  await pressControl('Scan');

  await emitCameraFrame(services, 'Z');

  expect(services.site.requestedUrls).toEqual(['https://plant-a.local:443/scada/screens/boiler']);
});
