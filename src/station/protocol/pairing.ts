import { bytesToNumberBE, equalBytes } from '@noble/curves/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { StationError } from '../StationError';
import { encodeLabeledFields } from './encoding';
import { deriveSharedSecret, deriveStationId, isSignatureValid, type KeyPair } from './keys';
import type { Message } from './messages';

const CREDENTIALS_KEY_BYTES = 32;
const CODE_SEED_BYTES = 8;
const CODE_DIGIT_COUNT = 6;

/** The values that a station commits to before it learns the phone's ephemeral key. */
export type StationOffer = Omit<Message<'pairingReveal'>, 'type' | 'signature'>;

export type PairingSecrets = { credentialsKey: Uint8Array; verificationCode: string };

export function computeCommitment({ stationEphemeralKey, stationPublicKey, stationName }: StationOffer): Uint8Array {
  return sha256(encodeLabeledFields('commitment', [stationEphemeralKey, stationPublicKey, stationName]));
}

export function hashTranscript(offer: StationOffer, phoneEphemeralKey: Uint8Array): Uint8Array {
  const fields = [phoneEphemeralKey, offer.stationEphemeralKey, offer.stationPublicKey, offer.stationName];
  return sha256(encodeLabeledFields('transcript', fields));
}

export function encodePairingPayload(transcriptHash: Uint8Array): Uint8Array {
  return encodeLabeledFields('pairing', [transcriptHash]);
}

export function derivePairingSecrets(sharedSecret: Uint8Array, transcriptHash: Uint8Array): PairingSecrets {
  function deriveBytes(label: 'credentials-key' | 'verification-code', byteCount: number): Uint8Array {
    return hkdf(sha256, sharedSecret, transcriptHash, encodeLabeledFields(label), byteCount);
  }

  const code = bytesToNumberBE(deriveBytes('verification-code', CODE_SEED_BYTES)) % BigInt(10 ** CODE_DIGIT_COUNT);
  return {
    credentialsKey: deriveBytes('credentials-key', CREDENTIALS_KEY_BYTES),
    verificationCode: String(code).padStart(CODE_DIGIT_COUNT, '0'),
  };
}

type RevealContext = { stationId: string; commitment: Uint8Array; ephemeralKeyPair: KeyPair };

/** The phone's checks. Throws StationError unless the station `stationId` has signed what it committed to. */
export function verifyReveal(reveal: Message<'pairingReveal'>, context: RevealContext): PairingSecrets {
  const { stationId, commitment, ephemeralKeyPair } = context;
  if (!equalBytes(computeCommitment(reveal), commitment)) {
    throw new StationError('invalid_message', `Reveal of station ${stationId} does not match its commitment`);
  }
  if (deriveStationId(reveal.stationPublicKey) !== stationId) {
    throw new StationError('invalid_message', `stationPublicKey does not hash to stationId ${stationId}`);
  }
  const transcriptHash = hashTranscript(reveal, ephemeralKeyPair.publicKey);
  if (!isSignatureValid(reveal.signature, encodePairingPayload(transcriptHash), reveal.stationPublicKey)) {
    throw new StationError('invalid_message', `Reveal of station ${stationId} has an invalid signature`);
  }
  const sharedSecret = deriveSharedSecret(ephemeralKeyPair.privateKey, reveal.stationEphemeralKey);
  return derivePairingSecrets(sharedSecret, transcriptHash);
}

/** "482071" gives "482 071". */
export function formatVerificationCode(verificationCode: string): string {
  return `${verificationCode.slice(0, CODE_DIGIT_COUNT / 2)} ${verificationCode.slice(CODE_DIGIT_COUNT / 2)}`;
}
