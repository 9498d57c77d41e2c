import { act, fireEvent, screen } from '@testing-library/react-native';

import { ADVERTISEMENT_TIMEOUT_MS } from '@/station/nearbyStations';
import { SEARCH_DURATION_MS } from '@/station/stationScanner';

import { pressControl } from '../../utils/interactions';
import { advanceTime, LOG_IN_LABEL, renderStations } from '../../utils/stationScreens';

function getStationNames() {
  return screen.getAllByText(/^(Boiler house|Filling line 1|Control room)$/).map(({ props }) => props.children);
}

async function unlinkStation(stationName) {
  await pressControl(stationName);
  await pressControl('Unlink');
  await pressControl('Unlink');
}

test('without links, Bluetooth is not used', async () => {
  const { services } = await renderStations({
    linkedStations: [],
    prepareServices: ({ bluetooth }) => jest.spyOn(bluetooth, 'getState'),
  });

  expect(services.bluetooth.getState).not.toHaveBeenCalled();
});

test('nearby stations come first', async () => {
  await renderStations({ linkedStations: ['controlRoom', 'fillingLine'] });

  expect(getStationNames()).toEqual(['Filling line 1', 'Control room']);
});

test('a nearby station shows its signal strength', async () => {
  await renderStations();

  expect(screen.getByLabelText('Strong signal')).toBeOnTheScreen();
});

test('the only nearby station is not contacted automatically', async () => {
  const { station } = await renderStations();

  await advanceTime(SEARCH_DURATION_MS);

  expect(station.recordedChunks).toEqual([]);
});

test('rows reorder only after the finger is lifted', async () => {
  const { station } = await renderStations({ linkedStations: ['boilerHouse', 'fillingLine'] });
  fireEvent(screen.getByText('Nearby'), 'touchStart');
  station.isInRange = false;
  await advanceTime(2 * ADVERTISEMENT_TIMEOUT_MS);
  expect(getStationNames()).toEqual(['Boiler house', 'Filling line 1']);

  fireEvent(screen.getByText('Nearby'), 'touchEnd');
  await advanceTime(1000);

  expect(getStationNames()).toEqual(['Filling line 1', 'Boiler house']);
});

test('a search without a result says that no station is nearby', async () => {
  await renderStations({ linkedStations: ['controlRoom'] });

  await advanceTime(SEARCH_DURATION_MS);

  expect(screen.getByText('No linked station nearby')).toBeOnTheScreen();
});

test('login is not offered while Bluetooth is off', async () => {
  const { services } = await renderStations();

  await act(async () => services.bluetooth.setState('off'));

  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: LOG_IN_LABEL })).toBeNull();
});

test('Stations, Station Login and Device Linking share one scan', async () => {
  const { services } = await renderStations();

  await pressControl(LOG_IN_LABEL);
  await pressControl('Done');
  await pressControl('Link a station');
  await pressControl('Close');

  expect(services.bluetooth).toMatchObject({ isScanning: true, scanStartCount: 1 });
});

test('the scan stops when the screen loses focus', async () => {
  const { services } = await renderStations();

  await pressControl('Login history');

  expect(services.bluetooth.isScanning).toBe(false);
});

test('the scan stops in the background', async () => {
  const { services } = await renderStations();

  await act(async () => services.lifecycle.setState('background'));

  expect(services.bluetooth.isScanning).toBe(false);
});

test('unlinking a nearby station revokes the key there', async () => {
  const { station } = await renderStations();

  await unlinkStation('Boiler house');

  expect(screen.getByText('Boiler house is unlinked')).toBeOnTheScreen();
  expect(station.getRegisteredKeys()).toEqual([]);
});

test('unlinking out of range says that the station still lists the device', async () => {
  const { getStoredData } = await renderStations({ linkedStations: ['controlRoom'] });

  await unlinkStation('Control room');

  expect(screen.getByText(/Control room still lists this device/)).toBeOnTheScreen();
  expect(getStoredData().deviceLinks).toEqual([]);
});

test('after a canceled prompt, the user can unlink on the device only', async () => {
  const { services, getStoredData } = await renderStations();
  services.biometrics.promptResult = 'canceled';
  await unlinkStation('Boiler house');

  await pressControl('Unlink');

  expect(getStoredData().deviceLinks).toEqual([]);
});

test('the history lists a login', async () => {
  await renderStations();
  await pressControl(LOG_IN_LABEL);
  await pressControl('Done');

  await pressControl('Login history');

  expect(screen.getByText('Logged in · operator1')).toBeOnTheScreen();
});
