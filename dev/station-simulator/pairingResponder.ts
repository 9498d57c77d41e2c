import { utf8ToBytes } from '@noble/hashes/utils.js';

import { deriveSharedSecret, generateKeyPair, signBytes } from '@/station/protocol/keys';
import type { Message } from '@/station/protocol/messages';
import {
  computeCommitment,
  derivePairingSecrets,
  encodePairingPayload,
  hashTranscript,
  type StationOffer,
} from '@/station/protocol/pairing';
import { StationError } from '@/station/StationError';
import { createRateLimiter } from '@/utils/rateLimiter';

import type { StationState } from './stationState';

/** Each reveal is one guess at the verification code, and permits one guess at a password. */
export const REVEAL_LIMIT = { maxEventCount: 10, windowMs: 300_000 };

export const PAIRING_LIFETIME_MS = 300_000;

/** Identifies a connection, and lets the station close it. */
export type Peer = { disconnect: () => void };

type ActivePairing = {
  peer: Peer;
  offer: StationOffer;
  ephemeralPrivateKey: Uint8Array;
  expiryTimer: ReturnType<typeof setTimeout>;
  credentialsKey?: Uint8Array;
};

type PairingResponder = {
  createCommitment: (peer: Peer) => Message;
  createReveal: (peer: Peer, phoneEphemeralKey: Uint8Array) => Message;
  /** Ends the pairing, so that it serves one `link` message. */
  consumeCredentialsKey: (peer: Peer) => Uint8Array;
  endPairing: (peer: Peer) => void;
};

export function createPairingResponder(station: StationState): PairingResponder {
  const reveals = createRateLimiter(REVEAL_LIMIT);
  let pairing: ActivePairing | null = null;

  function endPairing(peer: Peer): void {
    if (pairing?.peer !== peer) return;
    clearTimeout(pairing.expiryTimer);
    pairing = null;
    station.updateDisplay({ verificationCode: null });
  }

  return {
    createCommitment: (peer) => {
      if (pairing || station.behavior === 'busy') throw new StationError('busy', 'Another pairing is active');
      if (reveals.getDelayMs() > 0) throw new StationError('rate_limited', 'Reveal limit is reached');

      const { privateKey, publicKey } = generateKeyPair(station.random);
      const offer = {
        stationEphemeralKey: publicKey,
        stationPublicKey: station.keyPair.publicKey,
        stationName: utf8ToBytes(station.name),
      };
      const expiryTimer = setTimeout(peer.disconnect, PAIRING_LIFETIME_MS);
      pairing = { peer, offer, ephemeralPrivateKey: privateKey, expiryTimer };
      return { type: 'pairingCommitment', commitment: computeCommitment(offer) };
    },
    createReveal: (peer, phoneEphemeralKey) => {
      // A second key for a revealed offer could be chosen to produce any code.
      if (pairing?.peer !== peer || pairing.credentialsKey) {
        throw new StationError('invalid_message', 'Message pairingKey has no unused commitment');
      }
      const transcriptHash = hashTranscript(pairing.offer, phoneEphemeralKey);
      const sharedSecret = deriveSharedSecret(pairing.ephemeralPrivateKey, phoneEphemeralKey);
      const { credentialsKey, verificationCode } = derivePairingSecrets(sharedSecret, transcriptHash);

      reveals.recordEvent();
      pairing.credentialsKey = credentialsKey;
      station.updateDisplay({ verificationCode });
      const signature = signBytes(encodePairingPayload(transcriptHash), station.keyPair.privateKey);
      return { type: 'pairingReveal', ...pairing.offer, signature };
    },
    consumeCredentialsKey: (peer) => {
      const credentialsKey = pairing?.peer === peer ? pairing.credentialsKey : undefined;
      if (!credentialsKey) throw new StationError('invalid_message', 'Message link has no revealed pairing');
      endPairing(peer);
      return credentialsKey;
    },
    endPairing,
  };
}
