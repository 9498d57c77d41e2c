import { screen } from '@testing-library/react-native';

import { palettes } from '@/constants/palettes';

import { pressControl } from '../../utils/interactions';
import { openSettings } from './openSettings';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

test('Default Home stores the selected view', async () => {
  const { getStoredData } = await openSettings();

  await pressControl('Default Home');
  await pressControl('Map', 'radio');

  expect(getStoredData().settings.defaultHome).toBe('map');
});

test('the dark appearance changes the palette', async () => {
  await openSettings();

  await pressControl('Appearance');
  await pressControl('Dark', 'radio');

  expect(screen.getByText('Appearance')).toHaveStyle({ color: palettes.dark.text });
});

test('the appearance reaches native UI', async () => {
  const { services } = await openSettings({ appearance: 'dark' });

  await pressControl('Appearance');
  await pressControl('Light', 'radio');

  expect(services.lifecycle.appearance).toBe('light');
});

test('selecting Deutsch translates the screen without a restart', async () => {
  await openSettings();

  await pressControl('Language');
  await pressControl('Deutsch', 'radio');

  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
});

test.each([
  ['Keep display on', { keepDisplayOn: true }],
  ['Diagnostics', { diagnosticsEnabled: false }],
])('pressing the switch %s stores %j', async (name, expectedSettings) => {
  const { getStoredData } = await openSettings();

  await pressControl(name, 'switch');

  expect(getStoredData().settings).toMatchObject(expectedSettings);
});

test('a failed write is reported and leaves the switch unchanged', async () => {
  const { services } = await openSettings();
  services.storage.isWriteFailing = true;

  await pressControl('Diagnostics', 'switch');

  expect(screen.getByText(/Couldn’t save/)).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Diagnostics' })).toBeChecked();
});

test('About shows the version of the app config', async () => {
  await openSettings();

  await pressControl('About Walkdown');

  expect(screen.getByRole('heading', { name: 'About Walkdown' })).toBeVisible();
  expect(screen.getByText('Version 1.2.3')).toBeVisible();
});
