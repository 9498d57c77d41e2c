import { p256 } from '@noble/curves/nist.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { RandomSource } from '@/services/RandomSource';

import { StationError } from '../StationError';
import { STATION_ID_BYTES } from './constants';
import { encodeLabeledFields } from './encoding';

// 16 bytes more than a scalar, so that the reduction modulo the group order has no measurable bias.
const SEED_BYTES = 48;

export type KeyPair = { privateKey: Uint8Array; publicKey: Uint8Array };

export function generateKeyPair(random: RandomSource): KeyPair {
  const { secretKey, publicKey } = p256.keygen(random.getRandomBytes(SEED_BYTES));
  return { privateKey: secretKey, publicKey };
}

export function deriveStationId(stationPublicKey: Uint8Array): string {
  return bytesToHex(sha256(encodeLabeledFields('station-id', [stationPublicKey])).subarray(0, STATION_ID_BYTES));
}

export function assertValidPublicKey(publicKey: Uint8Array): void {
  if (!p256.utils.isValidPublicKey(publicKey, true)) {
    throw new StationError('invalid_message', `publicKey ${bytesToHex(publicKey)} is not a compressed P-256 point`);
  }
}

/** The x coordinate of the ECDH point. */
export function deriveSharedSecret(privateKey: Uint8Array, peerPublicKey: Uint8Array): Uint8Array {
  assertValidPublicKey(peerPublicKey);
  return p256.getSharedSecret(privateKey, peerPublicKey).subarray(1);
}

export function signBytes(bytes: Uint8Array, privateKey: Uint8Array): Uint8Array {
  return p256.sign(bytes, privateKey);
}

export function isSignatureValid(signature: Uint8Array, bytes: Uint8Array, publicKey: Uint8Array): boolean {
  // OpenSSL and hardware key stores do not normalize s.
  return p256.verify(signature, bytes, publicKey, { lowS: false });
}

/** The first multiplication of the base point builds a table, which takes hundreds of milliseconds on Hermes. */
export function precomputeCurveTable(): void {
  p256.Point.BASE.multiply(2n);
}
