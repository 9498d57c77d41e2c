import { ADVERTISEMENT_TIMEOUT_MS } from '@/station/nearbyStations';
import { createStationScanner, SEARCH_DURATION_MS } from '@/station/stationScanner';

import { createStationFixture } from '../utils/stationFixture';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startScanner(bluetoothOverrides = {}) {
  const { bluetooth, transport, station } = await createStationFixture();
  Object.assign(bluetooth, { scanStartCount: 0 }, bluetoothOverrides);
  const scanner = createStationScanner(bluetooth, transport);
  const releaseScan = scanner.retainScan();
  await jest.advanceTimersByTimeAsync(0);
  const getNames = () => scanner.getState().stations.map(({ name }) => name);
  return { bluetooth, station, scanner, releaseScan, getNames };
}

test('a weaker signal does not move a station', async () => {
  const { scanner, station } = await startScanner();

  station.rssi = -95;
  await jest.advanceTimersByTimeAsync(5000);

  expect(scanner.getState().stations[0]).toMatchObject({ name: 'Boiler house', signalStrength: 'weak' });
});

test('a new station is listed last', async () => {
  const { bluetooth, getNames } = await startScanner();

  Object.assign(bluetooth.stations.controlRoom, { isInRange: true, rssi: -30 });
  await jest.advanceTimersByTimeAsync(500);

  expect(getNames()).toEqual(['Boiler house', 'Filling line 1', 'Packaging', 'Control room']);
});

test('a station that stops advertising is removed', async () => {
  const { station, getNames } = await startScanner();

  station.isInRange = false;
  await jest.advanceTimersByTimeAsync(ADVERTISEMENT_TIMEOUT_MS);

  expect(getNames()).toEqual(['Filling line 1', 'Packaging']);
});

test('repeated advertisements notify no subscriber', async () => {
  const { scanner } = await startScanner();
  const listener = jest.fn();
  scanner.subscribe(listener);

  await jest.advanceTimersByTimeAsync(5000);

  expect(listener).not.toHaveBeenCalled();
});

test('no station is listed after the last release', async () => {
  const { releaseScan, getNames } = await startScanner();

  releaseScan();
  await jest.advanceTimersByTimeAsync(1000);

  expect(getNames()).toEqual([]);
});

test('no station is listed while Bluetooth is off', async () => {
  const { bluetooth, scanner } = await startScanner();

  bluetooth.setState('off');
  await jest.advanceTimersByTimeAsync(0);

  expect(scanner.getState()).toEqual({ problem: 'off', isSearching: false, stations: [] });
});

test('a Bluetooth state that stays unknown becomes a problem', async () => {
  const { scanner } = await startScanner({ state: 'unknown' });

  await jest.advanceTimersByTimeAsync(SEARCH_DURATION_MS);

  expect(scanner.getState().problem).toBe('scan_failed');
});

test('a scan failure that persists stays visible across restarts', async () => {
  const { scanner } = await startScanner({ scanFailure: 'location_off' });
  const listener = jest.fn();
  scanner.subscribe(listener);

  await jest.advanceTimersByTimeAsync(3 * SEARCH_DURATION_MS);

  expect(scanner.getState().problem).toBe('location_off');
  expect(listener).not.toHaveBeenCalled();
});

test('a failing scan starts at most five times in 30 s', async () => {
  const { bluetooth } = await startScanner({ scanFailure: 'scan_failed' });

  await jest.advanceTimersByTimeAsync(30_000);

  expect(bluetooth.scanStartCount).toBe(5);
});

test('a scan failure clears after its cause is resolved', async () => {
  const { bluetooth, scanner } = await startScanner({ scanFailure: 'location_off' });

  bluetooth.scanFailure = null;
  await jest.advanceTimersByTimeAsync(SEARCH_DURATION_MS);

  expect(scanner.getState().problem).toBeNull();
});
