import { hexToBytes } from '@noble/hashes/utils.js';

import type { ProtectedReadResult } from '@/services/SecureStore';
import type { DeviceLink } from '@/store/schemas/deviceLink';

import { type Assertion, createAssertion } from './protocol/assertion';
import { precomputeCurveTable } from './protocol/keys';
import type { StationDependencies } from './StationDependencies';

type AssertionRequest = {
  purpose: 'login' | 'revoke';
  link: DeviceLink;
  promptMessage: string;
  signal?: AbortSignal;
  onProgress?: (step: 'prompting' | 'sending') => void;
};

type AssertionResult = { status: 'success'; assertion: Assertion } | Exclude<ProtectedReadResult, { value: string }>;

/**
 * Requests a challenge, shows one biometric prompt and signs one assertion. The private key does not outlive
 * this call. Rejects with StationError if the station sends no challenge. The caller disconnects.
 */
export async function promptForAssertion(
  { store, transport, random }: StationDependencies,
  { purpose, link, promptMessage, signal, onProgress }: AssertionRequest,
): Promise<AssertionResult> {
  const { stationId, accountName, keyRef } = link;
  if (keyRef === null) return { status: 'missing' };

  const challengePromise = transport.requestChallenge(stationId);
  // The JavaScript thread is idle while the radio connects.
  precomputeCurveTable();
  let challenge = await challengePromise;

  onProgress?.('prompting');
  const key = await store.secrets
    .readProtectedSecret(keyRef, promptMessage)
    // A keystore error can be transient, so it counts as a failed prompt and not as a lost key.
    .catch((): ProtectedReadResult => ({ status: 'failed' }));
  if (signal?.aborted) return { status: 'canceled' };
  if (key.status !== 'success') return key;

  onProgress?.('sending');
  if (!challenge.isValid()) challenge = await transport.requestChallenge(stationId);
  const input = { stationId, accountName, challenge: challenge.bytes, privateKey: hexToBytes(key.value) };
  return { status: 'success', assertion: createAssertion(purpose, input, random) };
}
