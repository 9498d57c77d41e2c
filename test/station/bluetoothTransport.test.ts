import { LOGIN_TIMEOUT_MS } from '@/station/bluetoothTransport';
import { getStationErrorReason } from '@/station/StationError';

import { createLinkedStationFixture, createStationFixture } from '../utils/stationFixture';

jest.useFakeTimers();

test.each([23, 185, 517])('a login succeeds at MTU %i', async (mtu) => {
  const { transport, station, signChallenge } = await createLinkedStationFixture();
  station.mtu = mtu;

  expect(await transport.login(await signChallenge('login'), station.keyPair.publicKey)).toBe('accepted');
});

test('the transport disconnects after a result', async () => {
  const { transport, station, signChallenge } = await createLinkedStationFixture();

  await transport.login(await signChallenge('login'), station.keyPair.publicKey);

  expect(station.isConnected()).toBe(false);
});

test('the phone disconnects from a station that sends an oversized frame', async () => {
  const { transport, station } = await createStationFixture();
  station.interceptRequest = () => {
    station.sendChunk(Uint8Array.of(0xff, 0xff));
    return null;
  };

  await expect(transport.requestChallenge(station.stationId)).rejects.toThrow('Frame length 65535');
  expect(station.isConnected()).toBe(false);
});

test('the phone disconnects from a station that sends without a request', async () => {
  const { transport, station } = await createStationFixture();
  await transport.requestChallenge(station.stationId);

  station.sendChunk(Uint8Array.of(0));

  expect(station.isConnected()).toBe(false);
});

test.each(['connect', 'writeValue'])('a %s call that never settles times out and disconnects', async (method) => {
  const { transport, station, bluetooth } = await createStationFixture();
  jest.spyOn(bluetooth, method).mockReturnValue(new Promise(() => {}));
  const disconnect = jest.spyOn(bluetooth, 'disconnect');
  const reason = transport.requestChallenge(station.stationId).catch(getStationErrorReason);

  await jest.advanceTimersByTimeAsync(LOGIN_TIMEOUT_MS);

  expect(await reason).toBe('timeout');
  expect(disconnect).toHaveBeenCalledTimes(1);
});

test('a failed connection is unreachable', async () => {
  const { transport, station, bluetooth } = await createStationFixture();
  bluetooth.setState('off');

  await expect(transport.requestChallenge(station.stationId)).rejects.toMatchObject({ reason: 'unreachable' });
});

test('a station that no scan has found is unreachable', async () => {
  const { transport, bluetooth } = await createStationFixture();
  const { stationId } = bluetooth.stations.controlRoom;

  await expect(transport.requestChallenge(stationId)).rejects.toMatchObject({ reason: 'unreachable' });
});
