import { act } from '@testing-library/react-native';

import { CONFIRM_DELAY_MS } from '@/components/stations/linking/CodeStep';

import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { OPERATOR_ACCOUNT } from '../../dev/fixtures/accounts';
import { installData } from '../../dev/fixtures/installData';
import { createSystem } from '../../dev/fixtures/records';
import { installStationLink } from '../../dev/fixtures/sampleStationLinks';
import type { SampleStationKey } from '../../dev/station-simulator/sampleStations';
import { fillField, pressControl } from './interactions';
import { renderApp } from './renderApp';

export const LOG_IN_LABEL = 'Log in at Boiler house as operator1';

/** Opens the Stations tab, with a link to each of `linkedStations`. */
export async function renderStations({
  linkedStations = ['boilerHouse'] as SampleStationKey[],
  systems = [createSystem()],
  prepareServices = (_services: FakeServices): unknown => undefined,
} = {}) {
  const services = createFakeServices();
  const store = await installData(services, { systems });
  for (const key of linkedStations) await installStationLink(store, services.bluetooth.stations[key]);
  prepareServices(services);
  const app = await renderApp({ services });
  await pressControl('Stations', 'tab');
  return { ...app, station: services.bluetooth.stations.boilerHouse };
}

export async function pairWithBoilerHouse() {
  await pressControl('Boiler house');
  await advanceTime(CONFIRM_DELAY_MS);
  await pressControl('Yes, it matches');
}

/** From the station list of Device Linking to its result. */
export async function linkBoilerHouse(password = OPERATOR_ACCOUNT.password) {
  await pairWithBoilerHouse();
  await fillField('Password', password);
  await pressControl('Link with fingerprint');
}

/** Requires fake timers. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
