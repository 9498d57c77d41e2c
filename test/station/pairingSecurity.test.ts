import { utf8ToBytes } from '@noble/hashes/utils.js';

import { encryptCredentials } from '@/station/protocol/credentials';
import { generateKeyPair } from '@/station/protocol/keys';
import { encodeMessage } from '@/station/protocol/messages';

import { OPERATOR_ACCOUNT, SERVICE_ACCOUNT } from '../../dev/fixtures/accounts';
import { PAIRING_LIFETIME_MS, REVEAL_LIMIT } from '../../dev/station-simulator/pairingResponder';
import { createStationFixture, forwardTwice, interceptRequests, replaceFields } from '../utils/stationFixture';

jest.useFakeTimers();

const attackerKey = generateKeyPair({ getRandomBytes: (byteCount) => new Uint8Array(byteCount).fill(7) }).publicKey;

async function sendLink({ transport, station, random }) {
  const { username: accountName, password } = OPERATOR_ACCOUNT;
  const { credentialsKey } = await transport.startPairing(station.stationId);
  const { publicKey } = generateKeyPair(random);
  const ciphertext = encryptCredentials(
    { password, linkId: 'link' },
    { credentialsKey, publicKey, accountName },
    random,
  );
  return transport.link(station.stationId, publicKey, accountName, ciphertext);
}

test('the phone and the station show the same six digits', async () => {
  const { transport, station } = await createStationFixture();

  const { verificationCode } = await transport.startPairing(station.stationId);

  expect(verificationCode).toMatch(/^\d{6}$/);
  expect(station.display.verificationCode).toBe(verificationCode);
});

test.each(['stationEphemeralKey', 'stationPublicKey', 'stationName'])(
  'the phone rejects a %s that is substituted after the commitment',
  async (fieldName) => {
    const { transport, station } = await createStationFixture();
    interceptRequests(station, 'pairingKey', (request, forwardRequest) =>
      replaceFields(forwardRequest(request), { [fieldName]: attackerKey }),
    );

    await expect(transport.startPairing(station.stationId)).rejects.toThrow('does not match its commitment');
  },
);

test('the phone detects that its own ephemeral key was substituted', async () => {
  const { transport, station } = await createStationFixture();
  interceptRequests(station, 'pairingKey', (request, forwardRequest) =>
    forwardRequest(replaceFields(request, { phoneEphemeralKey: attackerKey })),
  );

  await expect(transport.startPairing(station.stationId)).rejects.toThrow('invalid signature');
});

test('the phone rejects a station that advertises the stationId of another', async () => {
  const { transport, station, bluetooth } = await createStationFixture();
  station.interceptRequest = bluetooth.stations.packaging.openSession({ disconnect: () => {} }).handleRequest;

  await expect(transport.startPairing(station.stationId)).rejects.toThrow('does not hash to stationId');
});

test('the station rejects a second key for one commitment', async () => {
  const { transport, station } = await createStationFixture();
  interceptRequests(station, 'pairingKey', (request, forwardRequest) => {
    forwardRequest(replaceFields(request, { phoneEphemeralKey: attackerKey }));
    return forwardRequest(request);
  });

  await expect(transport.startPairing(station.stationId)).rejects.toThrow('error code 0');
});

test('the station allows one pairing at a time', async () => {
  const { transport, station } = await createStationFixture();
  station.openSession({ disconnect: () => {} }).handleRequest(encodeMessage({ type: 'pairingRequest' }));

  await expect(transport.startPairing(station.stationId)).rejects.toMatchObject({ reason: 'busy' });
});

test('abandoned pairings count toward the reveal limit', async () => {
  const { transport, station } = await createStationFixture();
  for (let revealCount = 0; revealCount < REVEAL_LIMIT.maxEventCount; revealCount += 1) {
    await transport.startPairing(station.stationId);
    transport.disconnect(station.stationId);
  }

  await expect(transport.startPairing(station.stationId)).rejects.toMatchObject({ reason: 'rate_limited' });
});

test('a pairing ends after its lifetime', async () => {
  const { transport, station } = await createStationFixture();
  const pairing = await transport.startPairing(station.stationId);

  jest.advanceTimersByTime(PAIRING_LIFETIME_MS);

  expect(pairing.isValid()).toBe(false);
});

test.each([
  ['publicKey', attackerKey],
  ['accountName', utf8ToBytes(SERVICE_ACCOUNT.username)],
])('the station rejects a link whose %s was substituted', async (fieldName, value) => {
  const fixture = await createStationFixture();
  interceptRequests(fixture.station, 'link', (request, forwardRequest) =>
    forwardRequest(replaceFields(request, { [fieldName]: value })),
  );

  await expect(sendLink(fixture)).rejects.toMatchObject({ reason: 'invalid_message' });
  expect(fixture.station.getRegisteredKeys()).toEqual([]);
});

test('the station rejects a second link message in one pairing', async () => {
  const fixture = await createStationFixture();
  interceptRequests(fixture.station, 'link', forwardTwice);

  await expect(sendLink(fixture)).rejects.toMatchObject({ reason: 'invalid_message' });
});
