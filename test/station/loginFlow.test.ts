import { LOGIN_TIMEOUT_MS } from '@/station/bluetoothTransport';
import { createLoginFlow } from '@/station/loginFlow';
import { CHALLENGE_LIFETIME_MS } from '@/station/protocol/constants';
import { encodeMessage } from '@/station/protocol/messages';
import { StorageWriteError } from '@/store/StorageWriteError';

import { createResult } from '../../dev/station-simulator/stationSimulator';
import {
  createLinkedStationFixture,
  disconnectAfterRequest,
  forwardTwice,
  interceptRequests,
  recordRequests,
} from '../utils/stationFixture';

jest.useFakeTimers();

async function createLoginFixture() {
  const fixture = await createLinkedStationFixture();
  const flow = createLoginFlow(fixture, fixture.link);
  return {
    ...fixture,
    flow,
    getResults: () => fixture.store.getData().loginAttempts.map(({ result }) => result),
    runAttempt: async (elapsedMs = 0) => {
      void flow.startAttempt('Log in');
      await jest.advanceTimersByTimeAsync(elapsedMs);
      return flow.getState();
    },
    acceptPrompt: async () => {
      fixture.biometrics.resolvePrompt('success');
      await jest.advanceTimersByTimeAsync(0);
      return flow.getState();
    },
  };
}

test('each login shows exactly one prompt', async () => {
  const { runAttempt, getResults, biometrics } = await createLoginFixture();

  await runAttempt();
  await runAttempt();

  expect(getResults()).toEqual(['success', 'success']);
  expect(biometrics.promptCount).toBe(2);
});

test('a double tap logs in once', async () => {
  const { runAttempt, getResults } = await createLoginFixture();

  await Promise.all([runAttempt(), runAttempt()]);

  expect(getResults()).toEqual(['success']);
});

describe('while the prompt is open', () => {
  async function openPrompt() {
    const fixture = await createLoginFixture();
    fixture.biometrics.promptResult = 'pending';
    await fixture.runAttempt();
    return fixture;
  }

  test('only one exchange remains', async () => {
    const { acceptPrompt, station } = await openPrompt();
    const requests = recordRequests(station);

    await acceptPrompt();

    expect(requests.map(({ type }) => type)).toEqual(['login']);
  });

  test('a challenge that expires is renewed', async () => {
    const { acceptPrompt } = await openPrompt();

    jest.advanceTimersByTime(CHALLENGE_LIFETIME_MS);

    expect(await acceptPrompt()).toMatchObject({ status: 'success' });
  });

  test('a connection that ends is reopened', async () => {
    const { acceptPrompt, station } = await openPrompt();

    station.disconnect();

    expect(await acceptPrompt()).toMatchObject({ status: 'success' });
  });

  test('canceling the attempt prevents the login', async () => {
    const { acceptPrompt, flow, station } = await openPrompt();

    flow.cancelAttempt();
    await acceptPrompt();

    expect(station.display.loggedInAccountName).toBeNull();
  });
});

test.each(['canceled', 'failed'])('a %s prompt increments failedAttemptCount', async (promptResult) => {
  const { runAttempt, biometrics } = await createLoginFixture();
  biometrics.promptResult = promptResult;
  await runAttempt();

  expect(await runAttempt()).toEqual({ status: 'prompt_failed', failedAttemptCount: 2 });
});

test('a failed prompt disconnects', async () => {
  const { runAttempt, biometrics, station } = await createLoginFixture();
  biometrics.promptResult = 'failed';

  await runAttempt();

  expect(station.isConnected()).toBe(false);
});

test('a keystore error counts as a failed prompt', async () => {
  const { runAttempt, secureStore } = await createLoginFixture();
  jest.spyOn(secureStore, 'readProtectedSecret').mockRejectedValue(new Error('Could not decrypt the value'));

  expect(await runAttempt()).toEqual({ status: 'prompt_failed', failedAttemptCount: 1 });
});

test('a lockout falls back to the keyboard at the first prompt', async () => {
  const { runAttempt, getResults, biometrics } = await createLoginFixture();
  biometrics.promptResult = 'lockout';

  expect(await runAttempt()).toEqual({ status: 'keyboard_fallback', reason: 'lockout' });
  expect(getResults()).toEqual(['biometric_failed']);
});

test('a key that reads as missing while biometrics are unavailable is kept', async () => {
  const { runAttempt, biometrics, secureStore, store, link } = await createLoginFixture();
  biometrics.availability = 'no_hardware';
  jest.spyOn(secureStore, 'readProtectedSecret').mockResolvedValue({ status: 'missing' });

  await runAttempt();

  expect(store.getData().deviceLinks).toEqual([link]);
});

test('a refusal is recorded as denied and keeps the link', async () => {
  const { runAttempt, getResults, station, store, link } = await createLoginFixture();
  station.behavior = 'refuse';

  await runAttempt();

  expect(getResults()).toEqual(['denied']);
  expect(store.getData().deviceLinks).toEqual([link]);
});

test('a revocation at the station revokes the link and deletes its key', async () => {
  const { runAttempt, station, store, secureStore } = await createLoginFixture();
  station.setRegisteredKeys([]);

  await runAttempt();

  expect(store.getData().deviceLinks).toMatchObject([{ state: 'revoked', keyRef: null }]);
  expect(secureStore.protectedEntries.getAllKeys()).toEqual([]);
});

test('a change of the enrolled fingerprints revokes the link', async () => {
  const { runAttempt, store, secureStore } = await createLoginFixture();
  secureStore.invalidateProtectedEntries();

  expect(await runAttempt()).toEqual({ status: 'key_invalidated' });
  expect(store.getData().deviceLinks).toMatchObject([{ state: 'revoked' }]);
});

test.each([
  ['no response', () => null],
  ['an unsigned error', () => encodeMessage({ type: 'error', reason: Uint8Array.of(2) })],
  ['a forged revocation', (request) => encodeMessage(createResult(request, 'not_linked', new Uint8Array(32).fill(1)))],
  ['the result of a replay', forwardTwice],
])('%s to a login leaves it unconfirmed and keeps the link', async (_description, interceptRequest) => {
  const { runAttempt, station, store, link } = await createLoginFixture();
  interceptRequests(station, 'login', interceptRequest);

  expect(await runAttempt(LOGIN_TIMEOUT_MS)).toEqual({ status: 'unconfirmed' });
  expect(store.getData().deviceLinks).toEqual([link]);
});

test.each([
  ['challengeRequest', 'unreachable'],
  ['login', 'unconfirmed'],
])('a disconnect after %s is %s and recorded as a timeout', async (type, status) => {
  const { runAttempt, getResults, station } = await createLoginFixture();
  disconnectAfterRequest(station, type);

  expect(await runAttempt()).toEqual({ status });
  expect(getResults()).toEqual(['timeout']);
});

test('an attempt that is canceled while connecting is not recorded', async () => {
  const { runAttempt, getResults, flow, station } = await createLoginFixture();
  station.isInRange = false;
  await runAttempt();

  flow.cancelAttempt();
  await jest.advanceTimersByTimeAsync(LOGIN_TIMEOUT_MS);

  expect(getResults()).toEqual([]);
});

test('a success is shown even if the history cannot be written', async () => {
  const { flow, storage } = await createLoginFixture();
  storage.isWriteFailing = true;

  await expect(flow.startAttempt('Log in')).rejects.toThrow(StorageWriteError);
  expect(flow.getState().status).toBe('success');
});
