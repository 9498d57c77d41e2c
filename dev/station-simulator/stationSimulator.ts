import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { CHALLENGE_BYTES, CHALLENGE_LIFETIME_MS } from '@/station/protocol/constants';
import { signBytes } from '@/station/protocol/keys';
import { decodeMessage, encodeMessage, type Message } from '@/station/protocol/messages';
import { encodeResultPayload, ERROR_REASONS, RESULT_STATUSES, type ResultStatus } from '@/station/protocol/responses';
import { getStationErrorReason, StationError } from '@/station/StationError';

import { handleAssertion, type IssuedChallenge } from './handleAssertion';
import { handleLink } from './handleLink';
import { createPairingResponder, type Peer } from './pairingResponder';
import { createStationState, type StationOptions, type StationState } from './stationState';

const TEST_COMPANY_ID = Uint8Array.of(0xff, 0xff);
const MAX_SHORT_NAME_BYTES = 19;

export type StationSession = {
  /** Returns the response, or null if the station does not respond. */
  handleRequest: (request: Uint8Array) => Uint8Array | null;
  close: () => void;
};

/** The station's side of docs/station-protocol.md, above the framing. */
export type StationSimulator = StationState & {
  manufacturerData: Uint8Array;
  openSession: (peer: Peer) => StationSession;
};

export function createResult(request: Uint8Array, resultStatus: ResultStatus, privateKey: Uint8Array): Message {
  const status = Uint8Array.of(RESULT_STATUSES.indexOf(resultStatus));
  return { type: 'result', status, signature: signBytes(encodeResultPayload(request, status), privateKey) };
}

function createError(error: unknown): Message {
  const reason = getStationErrorReason(error);
  return { type: 'error', reason: Uint8Array.of(ERROR_REASONS.findIndex((candidate) => candidate === reason)) };
}

export function createStationSimulator(options: StationOptions): StationSimulator {
  const station = createStationState(options);
  const pairingResponder = createPairingResponder(station);
  const shortName = utf8ToBytes(station.name).subarray(0, MAX_SHORT_NAME_BYTES);

  function openSession(peer: Peer): StationSession {
    let challenge: IssuedChallenge | null = null;

    function issueChallenge(): Message {
      const bytes = station.random.getRandomBytes(CHALLENGE_BYTES);
      challenge = { bytes, expiryTime: Date.now() + CHALLENGE_LIFETIME_MS };
      return { type: 'challenge', challenge: bytes };
    }

    function consumeChallenge(): IssuedChallenge | null {
      const issuedChallenge = challenge;
      challenge = null;
      return issuedChallenge;
    }

    function getResultStatus(message: Message): ResultStatus | null {
      if (station.behavior === 'timeout') return null;
      if (message.type === 'link') return handleLink(station, message, pairingResponder.consumeCredentialsKey(peer));
      if ('nonce' in message) return handleAssertion(station, message, consumeChallenge());
      throw new StationError('invalid_message', `Message ${message.type} is not a request`);
    }

    function createResponse(request: Uint8Array): Message | null {
      const message = decodeMessage(request);
      if (message.type === 'pairingRequest') return pairingResponder.createCommitment(peer);
      if (message.type === 'pairingKey') return pairingResponder.createReveal(peer, message.phoneEphemeralKey);
      if (message.type === 'challengeRequest') return issueChallenge();
      const status = getResultStatus(message);
      return status && createResult(request, status, station.keyPair.privateKey);
    }

    return {
      handleRequest: (request) => {
        try {
          const response = createResponse(request);
          return response && encodeMessage(response);
        } catch (error) {
          pairingResponder.endPairing(peer);
          return encodeMessage(createError(error));
        }
      },
      close: () => pairingResponder.endPairing(peer),
    };
  }

  const manufacturerData = concatBytes(TEST_COMPANY_ID, hexToBytes(station.stationId), shortName);
  return Object.assign(station, { manufacturerData, openSession });
}
