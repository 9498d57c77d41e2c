import { hexToBytes, randomBytes } from '@noble/hashes/utils.js';

import { createBluetoothTransport } from '@/station/bluetoothTransport';
import { type AssertionPurpose, createAssertion } from '@/station/protocol/assertion';
import { decodeMessage, encodeMessage, type MessageType } from '@/station/protocol/messages';

import { createFakeBluetooth } from '../../dev/fakes/bluetooth';
import { createMemoryStorage } from '../../dev/fakes/keyValueStorage';
import { createSystem } from '../../dev/fixtures/records';
import { installStationLink, SAMPLE_LINK_KEY_PAIR } from '../../dev/fixtures/sampleStationLinks';
import type { FakePeripheral } from '../../dev/station-simulator/fakePeripheral';
import { createStoreFakes, createTestStore } from './createTestStore';

export async function scanOnce(transport) {
  const stopScan = transport.scan({ onAdvertisement: () => {}, onFailure: () => {} });
  await Promise.resolve();
  stopScan();
}

/** A phone whose scan has found the simulated stations. It serves as StationDependencies. */
export async function createStationFixture() {
  const fakes = createStoreFakes();
  const store = createTestStore({ systems: [createSystem()] }, fakes);
  const bluetooth = createFakeBluetooth(createMemoryStorage());
  const random = { getRandomBytes: randomBytes };
  const transport = createBluetoothTransport({ bluetooth, random });
  await scanOnce(transport);
  return { ...fakes, store, bluetooth, random, transport, station: bluetooth.stations.boilerHouse };
}

export async function createLinkedStationFixture() {
  const fixture = await createStationFixture();
  const { store, station, transport, random, biometrics } = fixture;
  const link = await installStationLink(store, station);
  biometrics.promptCount = 0;

  async function signChallenge(purpose: AssertionPurpose, overrides = {}) {
    const { bytes: challenge } = await transport.requestChallenge(station.stationId);
    const privateKey = hexToBytes(SAMPLE_LINK_KEY_PAIR.privateKey);
    return createAssertion(purpose, { ...link, challenge, privateKey, ...overrides }, random);
  }

  return { ...fixture, link, signChallenge };
}

/** Applies `interceptRequest` to requests of `type` and forwards all others. */
export function interceptRequests(
  station: FakePeripheral,
  type: MessageType,
  interceptRequest: FakePeripheral['interceptRequest'],
) {
  station.interceptRequest = (request, forwardRequest) =>
    decodeMessage(request).type === type ? interceptRequest(request, forwardRequest) : forwardRequest(request);
}

/** The station handles each request of `type`, and the connection ends before the response. */
export function disconnectAfterRequest(station: FakePeripheral, type: MessageType) {
  interceptRequests(station, type, (request, forwardRequest) => {
    forwardRequest(request);
    station.disconnect();
    return null;
  });
}

export function recordRequests(station: FakePeripheral) {
  const requests: { type: MessageType; bytes: Uint8Array }[] = [];
  station.interceptRequest = (bytes, forwardRequest) => {
    requests.push({ type: decodeMessage(bytes).type, bytes });
    return forwardRequest(bytes);
  };
  return requests;
}

export function replaceFields(message, fields) {
  return encodeMessage({ ...decodeMessage(message), ...fields });
}

/** An interceptor that replays a request and returns the response to the replay. */
export function forwardTwice(request, forwardRequest) {
  forwardRequest(request);
  return forwardRequest(request);
}
