import { LINK_TIMEOUT_MS } from '@/station/bluetoothTransport';
import { createLinkingFlow } from '@/station/linkingFlow';
import { createLoginFlow } from '@/station/loginFlow';
import { createStore } from '@/store/createStore';
import { failPendingLinks } from '@/store/deviceLinks';

import { OPERATOR_ACCOUNT, SERVICE_ACCOUNT } from '../../dev/fixtures/accounts';
import { SAMPLE_LINK_KEY_PAIR } from '../../dev/fixtures/sampleStationLinks';
import {
  createLinkedStationFixture,
  createStationFixture,
  disconnectAfterRequest,
  recordRequests,
} from '../utils/stationFixture';

jest.useFakeTimers();

const INPUT = {
  systemId: 'plant-a',
  accountName: OPERATOR_ACCOUNT.username,
  password: OPERATOR_ACCOUNT.password,
  promptMessage: 'Link',
};

async function startPairing(fixture) {
  const flow = createLinkingFlow(fixture);
  await flow.startPairing({ stationId: fixture.station.stationId, stationName: fixture.station.name });
  return flow;
}

async function confirmPairing(fixture) {
  const flow = await startPairing(fixture);
  flow.confirmCode();
  return flow;
}

/** Runs the flow until it ends, or waits for a timer or a prompt. */
async function runLinking(fixture, overrides = {}) {
  const flow = await confirmPairing(fixture);
  void flow.submitCredentials({ ...INPUT, ...overrides });
  await jest.advanceTimersByTimeAsync(0);
  return flow;
}

async function getLoginStatus(fixture) {
  const flow = createLoginFlow(fixture, fixture.store.getData().deviceLinks[0]);
  await flow.startAttempt('Log in');
  return flow.getState().status;
}

function getPhoneState({ store, secureStore }) {
  return {
    linkStates: store.getData().deviceLinks.map(({ state }) => state),
    keyCount: secureStore.protectedEntries.getAllKeys().length,
  };
}

test('a new link can log in', async () => {
  const fixture = await createStationFixture();

  await runLinking(fixture);

  expect(await getLoginStatus(fixture)).toBe('success');
});

test('credentials are not sent before the code is confirmed', async () => {
  const fixture = await createStationFixture();
  const flow = await startPairing(fixture);
  const requests = recordRequests(fixture.station);

  await flow.submitCredentials(INPUT);

  expect(requests).toEqual([]);
});

test('rejecting the code ends the pairing at the station', async () => {
  const fixture = await createStationFixture();
  const flow = await startPairing(fixture);

  flow.rejectCode();

  expect(fixture.station.display.verificationCode).toBeNull();
});

test.each([
  ['invalid_credentials', 'normal', 'wrong'],
  ['denied', 'refuse', INPUT.password],
])('the result %s fails the link and leaves no key', async (reason, behavior, password) => {
  const fixture = await createStationFixture();
  fixture.station.behavior = behavior;

  const flow = await runLinking(fixture, { password });

  expect(flow.getState()).toMatchObject({ status: 'failed', reason });
  expect(getPhoneState(fixture)).toEqual({ linkStates: ['failed'], keyCount: 0 });
});

test.each([
  [LINK_TIMEOUT_MS - 1, 'pending', 1],
  [LINK_TIMEOUT_MS, 'failed', 0],
])('after %i ms without an answer, the link is %s', async (elapsedMs, state, keyCount) => {
  const fixture = await createStationFixture();
  fixture.station.behavior = 'timeout';
  await runLinking(fixture);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(getPhoneState(fixture)).toEqual({ linkStates: [state], keyCount });
});

test('typing time does not count toward the timeout', async () => {
  const flow = await confirmPairing(await createStationFixture());
  jest.advanceTimersByTime(4 * LINK_TIMEOUT_MS);

  await flow.submitCredentials(INPUT);

  expect(flow.getState().status).toBe('linked');
});

test('credentials of the maximum size reach the station', async () => {
  const flow = await runLinking(await createStationFixture(), {
    accountName: '🔧'.repeat(64),
    password: '🔧'.repeat(128),
  });

  expect(flow.getState()).toMatchObject({ reason: 'invalid_credentials' });
});

test.each(['pairingRequest', 'pairingKey', 'link'])('a disconnect after %s fails and leaves no key', async (type) => {
  const fixture = await createStationFixture();
  disconnectAfterRequest(fixture.station, type);

  const flow = await runLinking(fixture);

  expect(flow.getState()).toMatchObject({ status: 'failed', reason: 'disconnected' });
  expect(getPhoneState(fixture).keyCount).toBe(0);
});

test.each(['challengeRequest', 'confirm'])('a disconnect after %s keeps the accepted link', async (type) => {
  const fixture = await createStationFixture();
  disconnectAfterRequest(fixture.station, type);

  await runLinking(fixture);

  expect(getPhoneState(fixture)).toEqual({ linkStates: ['linked'], keyCount: 1 });
});

test('a disconnect while the user types fails without a prompt', async () => {
  const fixture = await createStationFixture();
  const flow = await confirmPairing(fixture);
  fixture.station.disconnect();

  await flow.submitCredentials(INPUT);

  expect(flow.getState()).toMatchObject({ reason: 'disconnected' });
  expect(fixture.biometrics.promptCount).toBe(0);
});

test('a double tap on a station starts one pairing', async () => {
  const fixture = await createStationFixture();
  const requests = recordRequests(fixture.station);
  const flow = createLinkingFlow(fixture);
  const station = { stationId: fixture.station.stationId, stationName: fixture.station.name };

  await Promise.all([flow.startPairing(station), flow.startPairing(station)]);

  expect(requests.map(({ type }) => type)).toEqual(['pairingRequest', 'pairingKey']);
});

test('a double submit prompts once', async () => {
  const fixture = await createStationFixture();
  const flow = await confirmPairing(fixture);

  await Promise.all([flow.submitCredentials(INPUT), flow.submitCredentials(INPUT)]);

  expect(fixture.biometrics.promptCount).toBe(1);
});

test('a canceled prompt leaves no record and no key', async () => {
  const fixture = await createStationFixture();
  fixture.biometrics.promptResult = 'canceled';

  await runLinking(fixture);

  expect(getPhoneState(fixture)).toEqual({ linkStates: [], keyCount: 0 });
});

test('canceling a pending link leaves no key', async () => {
  const fixture = await createStationFixture();
  fixture.station.behavior = 'timeout';
  const flow = await runLinking(fixture);

  flow.cancelLinking();
  await jest.advanceTimersByTimeAsync(0);

  expect(getPhoneState(fixture)).toEqual({ linkStates: ['failed'], keyCount: 0 });
});

test('a prompt that succeeds after the flow was canceled sends nothing', async () => {
  const fixture = await createStationFixture();
  fixture.biometrics.promptResult = 'pending';
  const flow = await runLinking(fixture);
  const requests = recordRequests(fixture.station);

  flow.cancelLinking();
  fixture.biometrics.resolvePrompt('success');
  await jest.advanceTimersByTimeAsync(0);

  expect(requests).toEqual([]);
  expect(getPhoneState(fixture).keyCount).toBe(0);
});

test('a link that is pending when the app terminates leaves no key after the next start', async () => {
  const fixture = await createStationFixture();
  fixture.station.behavior = 'timeout';
  await runLinking(fixture);
  const store = createStore(fixture);

  await failPendingLinks(store);

  expect(getPhoneState({ ...fixture, store })).toEqual({ linkStates: ['failed'], keyCount: 0 });
});

test('a key that cannot be stored is not sent', async () => {
  const fixture = await createStationFixture();
  fixture.secureStore.protectedEntries.isWriteFailing = true;

  const flow = await runLinking(fixture);

  expect(flow.getState()).toMatchObject({ reason: 'storage_failed' });
  expect(fixture.station.getRegisteredKeys()).toEqual([]);
});

test('a link supersedes the failed link of a mistyped account name', async () => {
  const fixture = await createStationFixture();
  await runLinking(fixture, { accountName: 'opertor1' });

  await runLinking(fixture);

  expect(getPhoneState(fixture).linkStates).toEqual(['linked']);
});

describe('with a link that works', () => {
  test('a relink replaces the record and the key on the phone', async () => {
    const fixture = await createLinkedStationFixture();

    await runLinking(fixture);

    expect(getPhoneState(fixture)).toEqual({ linkStates: ['linked'], keyCount: 1 });
    expect(fixture.secureStore.protectedEntries.getAllKeys()).not.toContain(fixture.link.keyRef);
  });

  test('a relink replaces the key of this phone at the station, and no other', async () => {
    const fixture = await createLinkedStationFixture();
    const { station, link } = fixture;
    const otherPhoneKey = { linkId: 'other-phone', accountName: link.accountName, publicKey: link.stationPublicKey };
    station.setRegisteredKeys([otherPhoneKey, ...station.getRegisteredKeys()]);

    await runLinking(fixture);

    expect(station.getRegisteredKeys()).toMatchObject([
      otherPhoneKey,
      { linkId: link.id, publicKey: expect.not.stringMatching(SAMPLE_LINK_KEY_PAIR.publicKey) },
    ]);
  });

  test('a relink with a wrong password keeps it working', async () => {
    const fixture = await createLinkedStationFixture();

    await runLinking(fixture, { password: 'wrong' });

    expect(getPhoneState(fixture)).toEqual({ linkStates: ['linked'], keyCount: 1 });
    expect(await getLoginStatus(fixture)).toBe('success');
  });

  test('a relink whose accepted result is lost keeps it working', async () => {
    const fixture = await createLinkedStationFixture();
    disconnectAfterRequest(fixture.station, 'link');

    await runLinking(fixture);

    expect(await getLoginStatus(fixture)).toBe('success');
  });

  test('another account gets its own link', async () => {
    const fixture = await createLinkedStationFixture();

    await runLinking(fixture, { accountName: SERVICE_ACCOUNT.username, password: SERVICE_ACCOUNT.password });

    expect(getPhoneState(fixture)).toEqual({ linkStates: ['linked', 'linked'], keyCount: 2 });
  });
});
