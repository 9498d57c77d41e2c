import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { LOGIN_TIMEOUT_MS } from '@/station/bluetoothTransport';

import { pressControl } from '../../utils/interactions';
import { advanceTime, linkBoilerHouse, LOG_IN_LABEL, renderStations } from '../../utils/stationScreens';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

test('one tap and one prompt log in', async () => {
  const { services } = await renderStations();

  await pressControl(LOG_IN_LABEL);

  expect(screen.getByText('You’re logged in')).toBeOnTheScreen();
  expect(services.biometrics.promptCount).toBe(1);
});

test('a double tap prompts once', async () => {
  const { services } = await renderStations();
  const button = screen.getByRole('button', { name: LOG_IN_LABEL });

  await act(async () => fireEvent.press(button));
  await act(async () => fireEvent.press(button));

  expect(services.biometrics.promptCount).toBe(1);
});

test.each([
  ['normal', 'success'],
  ['refuse', 'error'],
])('the behavior %s gives the haptic feedback %s', async (behavior, feedbackType) => {
  const { station } = await renderStations();
  station.behavior = behavior;

  await pressControl(LOG_IN_LABEL);

  expect(notificationAsync).toHaveBeenLastCalledWith(feedbackType);
});

test('a login sends one timing event', async () => {
  const { services } = await renderStations();

  await pressControl(LOG_IN_LABEL);

  expect(services.diagnostics.sentEvents.filter(({ operation }) => operation === 'station_login')).toHaveLength(1);
});

test('a timeout tells the user to check the station', async () => {
  const { station } = await renderStations();
  station.behavior = 'timeout';
  await pressControl(LOG_IN_LABEL);

  await advanceTime(LOGIN_TIMEOUT_MS);

  expect(screen.getByText('Check the station')).toBeOnTheScreen();
});

test('a login works offline and shows the offline state', async () => {
  await renderStations({ prepareServices: ({ network }) => network.setOnline(false) });

  await pressControl(LOG_IN_LABEL);

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('You’re logged in')).toBeOnTheScreen();
});

test('a login that Bluetooth interrupts names the cause', async () => {
  const { services, station } = await renderStations();
  station.isInRange = false;
  await pressControl(LOG_IN_LABEL);

  await act(async () => services.bluetooth.setState('off'));

  expect(screen.getByRole('heading', { name: 'Bluetooth is off' })).toBeOnTheScreen();
});

test('the background ends an attempt that is still connecting', async () => {
  const { services, station } = await renderStations();
  station.isInRange = false;
  await pressControl(LOG_IN_LABEL);

  await act(async () => services.lifecycle.setState('background'));

  expect(screen.getByText('Couldn’t reach the station')).toBeOnTheScreen();
});

test('a device with Face ID names it', async () => {
  await renderStations({
    prepareServices: ({ biometrics }) => Object.assign(biometrics, { kind: 'face', promptResult: 'pending' }),
  });

  await pressControl(LOG_IN_LABEL);

  expect(screen.getByText('Confirm with Face ID')).toBeOnTheScreen();
});

test.each([
  ['a revoked link', ({ station }) => station.setRegisteredKeys([])],
  ['an invalidated key', ({ services }) => services.secureStore.invalidateProtectedEntries()],
])('%s offers a relink that restores the login', async (_description, breakLink) => {
  breakLink(await renderStations());
  await pressControl(LOG_IN_LABEL);

  await pressControl('Link again');
  await linkBoilerHouse();
  await pressControl('Done');
  await pressControl(LOG_IN_LABEL);

  expect(screen.getByText('You’re logged in')).toBeOnTheScreen();
});
