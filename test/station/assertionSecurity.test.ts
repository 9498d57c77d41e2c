import { randomBytes } from '@noble/hashes/utils.js';

import { CHALLENGE_LIFETIME_MS } from '@/station/protocol/constants';
import { encodeMessage } from '@/station/protocol/messages';

import { SERVICE_ACCOUNT } from '../../dev/fixtures/accounts';
import { createResult } from '../../dev/station-simulator/stationSimulator';
import { createLinkedStationFixture, forwardTwice, interceptRequests, replaceFields } from '../utils/stationFixture';

jest.useFakeTimers();

test('the station logs in the account of a valid assertion', async () => {
  const { transport, station, signChallenge } = await createLinkedStationFixture();

  expect(await transport.login(await signChallenge('login'), station.keyPair.publicKey)).toBe('accepted');
  expect(station.display.loggedInAccountName).toBe('operator1');
});

describe('the station rejects', () => {
  test('a login that is replayed on a new connection', async () => {
    const { transport, station, signChallenge } = await createLinkedStationFixture();
    const assertion = await signChallenge('login');
    await transport.login(assertion, station.keyPair.publicKey);
    await transport.requestChallenge(station.stationId);

    expect(await transport.login(assertion, station.keyPair.publicKey)).toBe('invalid_challenge');
  });

  test('a login that is replayed on the same connection', async () => {
    const { transport, station, signChallenge } = await createLinkedStationFixture();
    interceptRequests(station, 'login', forwardTwice);

    expect(await transport.login(await signChallenge('login'), station.keyPair.publicKey)).toBe('invalid_challenge');
  });

  test('an expired challenge', async () => {
    const { transport, station, signChallenge } = await createLinkedStationFixture();
    const assertion = await signChallenge('login');

    jest.advanceTimersByTime(CHALLENGE_LIFETIME_MS);

    expect(await transport.login(assertion, station.keyPair.publicKey)).toBe('invalid_challenge');
  });

  test('a login that is addressed to another station', async () => {
    const { transport, station, bluetooth, signChallenge } = await createLinkedStationFixture();
    const otherStation = bluetooth.stations.fillingLine;
    const otherSession = otherStation.openSession({ disconnect: () => {} });
    interceptRequests(station, 'login', otherSession.handleRequest);

    expect(await transport.login(await signChallenge('login'), otherStation.keyPair.publicKey)).toBe('wrong_station');
  });

  test('a login that was signed for another station', async () => {
    const { transport, station, bluetooth, signChallenge } = await createLinkedStationFixture();
    const assertion = await signChallenge('login', { stationId: bluetooth.stations.fillingLine.stationId });

    const status = await transport.login({ ...assertion, stationId: station.stationId }, station.keyPair.publicKey);

    expect(status).toBe('not_linked');
  });

  test('a login for an account that the key is not linked to', async () => {
    const { transport, station, signChallenge } = await createLinkedStationFixture();
    const assertion = await signChallenge('login', { accountName: SERVICE_ACCOUNT.username });

    expect(await transport.login(assertion, station.keyPair.publicKey)).toBe('not_linked');
  });

  test('a login whose nonce was modified', async () => {
    const { transport, station, signChallenge } = await createLinkedStationFixture();
    const assertion = await signChallenge('login');
    assertion.nonce[31] ^= 1;

    expect(await transport.login(assertion, station.keyPair.publicKey)).toBe('not_linked');
  });

  test.each(['confirm', 'revoke'])('a %s signature that is sent as a login', async (purpose) => {
    const { transport, station, signChallenge } = await createLinkedStationFixture();

    expect(await transport.login(await signChallenge(purpose), station.keyPair.publicKey)).toBe('not_linked');
  });
});

describe('the phone rejects', () => {
  async function logInWithInterceptor(interceptRequest) {
    const { transport, station, signChallenge } = await createLinkedStationFixture();
    interceptRequests(station, 'login', interceptRequest);
    return transport.login(await signChallenge('login'), station.keyPair.publicKey);
  }

  test('a result that another key has signed', async () => {
    const login = logInWithInterceptor((request) =>
      encodeMessage(createResult(request, 'accepted', new Uint8Array(32).fill(1))),
    );

    await expect(login).rejects.toThrow('invalid signature');
  });

  test('a result whose status was modified', async () => {
    const login = logInWithInterceptor((request, forwardRequest) =>
      replaceFields(forwardRequest(request), { status: Uint8Array.of(5) }),
    );

    await expect(login).rejects.toThrow('invalid signature');
  });

  test('the genuine result of a modified request', async () => {
    const login = logInWithInterceptor((request, forwardRequest) =>
      forwardRequest(replaceFields(request, { signature: randomBytes(64) })),
    );

    await expect(login).rejects.toThrow('invalid signature');
  });

  test('a result whose signature is zero', async () => {
    const login = logInWithInterceptor((request, forwardRequest) =>
      replaceFields(forwardRequest(request), { signature: new Uint8Array(64) }),
    );

    await expect(login).rejects.toMatchObject({ reason: 'invalid_message' });
  });
});
