import { equalBytes } from '@noble/curves/utils.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { type AssertionPurpose, encodeAssertionPayload } from '@/station/protocol/assertion';
import { CHALLENGE_BYTES } from '@/station/protocol/constants';
import { decodeText } from '@/station/protocol/encoding';
import { isSignatureValid } from '@/station/protocol/keys';
import type { Message } from '@/station/protocol/messages';
import type { ResultStatus } from '@/station/protocol/responses';

import type { StationState } from './stationState';

export type IssuedChallenge = { bytes: Uint8Array; expiryTime: number };

export function handleAssertion(
  station: StationState,
  message: Message<AssertionPurpose>,
  challenge: IssuedChallenge | null,
): ResultStatus {
  const { type, nonce, signature } = message;
  const stationId = bytesToHex(message.stationId);
  const accountName = decodeText(message.accountName);

  if (stationId !== station.stationId) return 'wrong_station';
  if (!challenge || Date.now() >= challenge.expiryTime) return 'invalid_challenge';
  if (!equalBytes(nonce.subarray(0, CHALLENGE_BYTES), challenge.bytes)) return 'invalid_challenge';

  const payload = encodeAssertionPayload(type, { stationId, accountName, nonce });
  const keys = station.getRegisteredKeys();
  const signingKey = keys.find(
    (key) => key.accountName === accountName && isSignatureValid(signature, payload, hexToBytes(key.publicKey)),
  );
  if (!signingKey) return 'not_linked';

  // The signature shows which of the link's keys the phone has kept.
  const keysOfOtherLinks = keys.filter((key) => key.accountName !== accountName || key.linkId !== signingKey.linkId);
  station.setRegisteredKeys(type === 'revoke' ? keysOfOtherLinks : [...keysOfOtherLinks, signingKey]);

  if (type === 'login') {
    if (station.behavior === 'refuse') return 'denied';
    station.updateDisplay({ loggedInAccountName: accountName });
  }
  return 'accepted';
}
