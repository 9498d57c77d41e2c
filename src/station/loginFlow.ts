import { hexToBytes } from '@noble/hashes/utils.js';

import { markLinkRevoked } from '@/store/deviceLinks';
import { recordLoginAttempt } from '@/store/loginAttempts';
import type { DeviceLink } from '@/store/schemas/deviceLink';
import type { LoginAttempt } from '@/store/schemas/loginAttempt';
import { createStateContainer, type ReadableState } from '@/utils/stateContainer';

import { promptForAssertion } from './promptForAssertion';
import type { Assertion } from './protocol/assertion';
import type { StationDependencies } from './StationDependencies';
import { getStationErrorReason, StationError } from './StationError';

export const MAX_FAILED_ATTEMPT_COUNT = 3;

type LoginOutcome =
  /** `durationMs` is the time from the fingerprint to the verified result. */
  | { status: 'success'; loggedInAt: number; durationMs: number }
  | { status: 'prompt_failed'; failedAttemptCount: number }
  | { status: 'keyboard_fallback'; reason: 'attempt_limit' | 'lockout' | 'unavailable' }
  /** After `unreachable`, no assertion was sent. After `unconfirmed`, the station may have logged the user in. */
  | { status: 'denied' | 'revoked' | 'key_invalidated' | 'unreachable' | 'unconfirmed' };

export type LoginState = { status: 'connecting' | 'prompting' | 'sending' } | LoginOutcome;

type LoginFlow = ReadableState<LoginState> & {
  /** Does nothing while an attempt runs. The state holds the outcome even if storing it rejects. */
  startAttempt: (promptMessage: string) => Promise<void>;
  cancelAttempt: () => void;
};

const RECORDED_RESULTS: Record<LoginOutcome['status'], LoginAttempt['result'] | null> = {
  success: 'success',
  prompt_failed: null,
  keyboard_fallback: 'biometric_failed',
  key_invalidated: 'biometric_failed',
  denied: 'denied',
  revoked: 'denied',
  unreachable: 'timeout',
  unconfirmed: 'timeout',
};

export function createLoginFlow(dependencies: StationDependencies, link: DeviceLink): LoginFlow {
  const { store, transport, biometrics } = dependencies;
  const { getState, setState, subscribe } = createStateContainer<LoginState>({ status: 'connecting' });
  let runningAttempt: AbortController | null = null;
  let failedAttemptCount = 0;
  let stepStartTime = 0;

  function handleProgress(status: 'prompting' | 'sending'): void {
    stepStartTime = Date.now();
    setState({ status });
  }

  async function sendAssertion(assertion: Assertion): Promise<LoginOutcome> {
    const status = await transport.login(assertion, hexToBytes(link.stationPublicKey)).catch(getStationErrorReason);
    switch (status) {
      case 'accepted':
        return { status: 'success', loggedInAt: Date.now(), durationMs: Date.now() - stepStartTime };
      case 'denied':
        return { status: 'denied' };
      case 'not_linked':
        return { status: 'revoked' };
      default:
        // This includes invalid_challenge: the station also signs that for a replay of an assertion that it accepted.
        return { status: 'unconfirmed' };
    }
  }

  async function runAttempt(promptMessage: string, signal: AbortSignal): Promise<LoginOutcome> {
    if (link.state !== 'linked') return { status: 'revoked' };
    const availability = await biometrics.getAvailability();
    if (availability !== 'available') {
      return { status: 'keyboard_fallback', reason: availability === 'lockout' ? 'lockout' : 'unavailable' };
    }
    if (signal.aborted) return { status: 'unreachable' };

    const request = { purpose: 'login', link, promptMessage, signal, onProgress: handleProgress } as const;
    const result = await promptForAssertion(dependencies, request);
    switch (result.status) {
      case 'success':
        return sendAssertion(result.assertion);
      case 'missing':
        return { status: 'key_invalidated' };
      case 'lockout':
      case 'unavailable':
        return { status: 'keyboard_fallback', reason: result.status };
      case 'canceled':
      case 'failed':
        // The OS does not report single touches, so rejected fingers followed by Cancel look like a plain cancel.
        failedAttemptCount += 1;
        return failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT
          ? { status: 'prompt_failed', failedAttemptCount }
          : { status: 'keyboard_fallback', reason: 'attempt_limit' };
    }
  }

  async function storeOutcome({ status }: LoginOutcome): Promise<void> {
    const result = RECORDED_RESULTS[status];
    if (result) recordLoginAttempt(store, link.id, result);
    if (status === 'revoked' || status === 'key_invalidated') await markLinkRevoked(store, link.id);
  }

  async function startAttempt(promptMessage: string): Promise<void> {
    if (runningAttempt) return;
    runningAttempt = new AbortController();
    const { signal } = runningAttempt;
    setState({ status: 'connecting' });

    let outcome: LoginOutcome;
    try {
      outcome = await runAttempt(promptMessage, signal);
    } catch (error) {
      if (!(error instanceof StationError)) throw error;
      outcome = { status: 'unreachable' };
    } finally {
      transport.disconnect(link.stationId);
      runningAttempt = null;
    }

    setState(outcome);
    const wasCanceledBeforeSending = signal.aborted && outcome.status === 'unreachable';
    if (!wasCanceledBeforeSending) await storeOutcome(outcome);
  }

  return {
    getState,
    subscribe,
    startAttempt,
    cancelAttempt: () => {
      if (!runningAttempt) return;
      runningAttempt.abort();
      transport.disconnect(link.stationId);
    },
  };
}
