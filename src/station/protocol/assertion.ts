import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';

import type { RandomSource } from '@/services/RandomSource';

import { CHALLENGE_BYTES, NONCE_BYTES } from './constants';
import { encodeLabeledFields } from './encoding';
import { signBytes } from './keys';

export type AssertionPurpose = 'confirm' | 'login' | 'revoke';

/** Proves to one station, once, that the sender holds the private key of a link. */
export type Assertion = { stationId: string; accountName: string; nonce: Uint8Array; signature: Uint8Array };

type AssertionInput = { stationId: string; accountName: string; challenge: Uint8Array; privateKey: Uint8Array };

export function encodeAssertionPayload(
  purpose: AssertionPurpose,
  { stationId, accountName, nonce }: Omit<Assertion, 'signature'>,
): Uint8Array {
  return encodeLabeledFields(purpose, [hexToBytes(stationId), accountName, nonce]);
}

export function createAssertion(
  purpose: AssertionPurpose,
  { stationId, accountName, challenge, privateKey }: AssertionInput,
  random: RandomSource,
): Assertion {
  const nonce = concatBytes(challenge, random.getRandomBytes(NONCE_BYTES - CHALLENGE_BYTES));
  const signature = signBytes(encodeAssertionPayload(purpose, { stationId, accountName, nonce }), privateKey);
  return { stationId, accountName, nonce, signature };
}
