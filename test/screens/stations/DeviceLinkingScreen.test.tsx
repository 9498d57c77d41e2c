import { act, screen } from '@testing-library/react-native';

import { LINK_TIMEOUT_MS } from '@/station/bluetoothTransport';
import { formatVerificationCode } from '@/station/protocol/pairing';

import { SERVICE_ACCOUNT } from '../../../dev/fixtures/accounts';
import { createSystem } from '../../../dev/fixtures/records';
import { fillField, pressControl } from '../../utils/interactions';
import { advanceTime, linkBoilerHouse, pairWithBoilerHouse, renderStations } from '../../utils/stationScreens';

async function openLinking(options = {}) {
  const app = await renderStations({ linkedStations: [], ...options });
  await pressControl('Link a station');
  return app;
}

test('without a system, linking asks for one', async () => {
  await openLinking({ systems: [] });

  expect(screen.getByText('Add a system first')).toBeOnTheScreen();
});

test('the link belongs to the chosen system and its account', async () => {
  const waterWorks = createSystem({ id: 'water-works', name: 'Water Works', username: SERVICE_ACCOUNT.username });
  const { getStoredData } = await openLinking({ systems: [createSystem(), waterWorks] });

  await pressControl('Water Works');
  await linkBoilerHouse(SERVICE_ACCOUNT.password);

  expect(getStoredData().deviceLinks).toMatchObject([
    { systemId: 'water-works', accountName: 'service', state: 'linked' },
  ]);
});

test.each([
  ['off', 'Bluetooth is off'],
  ['permission_denied', 'Bluetooth access is blocked'],
])('the message for the Bluetooth state %s clears by itself', async (state, title) => {
  const { services } = await openLinking({ prepareServices: ({ bluetooth }) => bluetooth.setState(state) });
  expect(screen.getByText(title)).toBeOnTheScreen();

  await act(async () => services.bluetooth.setState('ready'));

  expect(screen.getByText('Choose the station')).toBeOnTheScreen();
});

test('a permission that is granted in the device settings is noticed on return', async () => {
  const { services } = await openLinking({
    prepareServices: ({ bluetooth }) => bluetooth.setState('permission_denied'),
  });
  await act(async () => services.lifecycle.setState('background'));
  services.bluetooth.state = 'ready';

  await act(async () => services.lifecycle.setState('active'));

  expect(screen.getByText('Choose the station')).toBeOnTheScreen();
});

test('Allow Bluetooth requests the permission', async () => {
  await openLinking({ prepareServices: ({ bluetooth }) => bluetooth.setState('permission_required') });

  await pressControl('Allow Bluetooth');

  expect(screen.getByText('Choose the station')).toBeOnTheScreen();
});

test('the message for missing biometrics clears by itself', async () => {
  const { services } = await openLinking({
    prepareServices: ({ biometrics }) => Object.assign(biometrics, { availability: 'not_enrolled' }),
  });
  expect(screen.getByText('Set up a fingerprint first')).toBeOnTheScreen();

  services.biometrics.availability = 'available';
  await advanceTime(2000);

  expect(screen.getByText('Choose the station')).toBeOnTheScreen();
});

test('the phone shows the code of the station’s display', async () => {
  const { station } = await openLinking();

  await pressControl('Boiler house');

  expect(screen.getByText(formatVerificationCode(station.display.verificationCode))).toBeOnTheScreen();
});

test('a code cannot be confirmed at the moment it appears', async () => {
  await openLinking();

  await pressControl('Boiler house');

  expect(screen.getByRole('button', { name: 'Yes, it matches' })).toBeDisabled();
});

test('a code that differs stops linking', async () => {
  await openLinking();
  await pressControl('Boiler house');

  await pressControl('No, it’s different');

  expect(screen.getByText('Linking was stopped')).toBeOnTheScreen();
});

test('an empty password gets a field error and no prompt', async () => {
  const { services } = await openLinking();

  await linkBoilerHouse('');

  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(services.biometrics.promptCount).toBe(0);
});

test('a canceled prompt can be repeated without typing again', async () => {
  const { services } = await openLinking();
  services.biometrics.promptResult = 'canceled';
  await linkBoilerHouse();

  services.biometrics.promptResult = 'success';
  await pressControl('Link with fingerprint');

  expect(screen.getByText('You’re linked')).toBeOnTheScreen();
});

test('closing with a typed password asks first, then ends the pairing', async () => {
  const { station } = await openLinking();
  await pairWithBoilerHouse();
  await fillField('Password', 'boiler');

  await pressControl('Close');
  await pressControl('Discard');

  expect(station.isConnected()).toBe(false);
});

test('a link that times out is listed as failed', async () => {
  const { station } = await openLinking();
  station.behavior = 'timeout';
  await linkBoilerHouse();

  await advanceTime(LINK_TIMEOUT_MS);
  expect(screen.getByText('The station didn’t answer')).toBeOnTheScreen();
  await pressControl('Close');

  expect(screen.getByText('Link failed')).toBeOnTheScreen();
});
