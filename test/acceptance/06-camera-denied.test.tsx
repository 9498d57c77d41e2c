import { act, screen } from '@testing-library/react-native';

import { createBookmark, createSystem } from '../../dev/fixtures/records';
import { pressControl } from '../utils/interactions';
import { renderScanner } from '../utils/scanner';

const data = { systems: [createSystem()], bookmarks: [createBookmark()] };

describe.each(['denied', 'blocked'])('with the camera permission %s', (permission) => {
  test('the Scanner explains why it needs the camera', async () => {
    await renderScanner(data, { permission });

    expect(screen.getByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
    expect(screen.getByText(/needs the camera to read/)).toBeOnTheScreen();
  });

  test('the settings button opens the settings of the OS', async () => {
    const { services } = await renderScanner(data, { permission });

    await pressControl('Open settings');

    expect(services.links.openAppSettingsCount).toBe(1);
  });
});

test('the camera starts on return from the settings with the permission granted', async () => {
  const { services } = await renderScanner(data, { permission: 'blocked' });
  await act(async () => services.lifecycle.setState('background'));
  services.camera.permission = 'granted';

  await act(async () => services.lifecycle.setState('active'));

  expect(services.camera.isRunning).toBe(true);
});
