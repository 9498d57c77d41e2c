import { sha256 } from '@noble/hashes/sha2.js';

import { StationError } from '../StationError';
import { encodeLabeledFields } from './encoding';
import { isSignatureValid } from './keys';
import { decodeMessage, type Message, type MessageType } from './messages';

/** The index of a status is its code in a `result` message. */
export const RESULT_STATUSES = [
  'accepted',
  'denied',
  'invalid_credentials',
  'invalid_challenge',
  'wrong_station',
  'not_linked',
] as const;

/** The index of a reason is its code in an `error` message. */
export const ERROR_REASONS = ['invalid_message', 'unsupported_version', 'busy', 'rate_limited'] as const;

export type ResultStatus = (typeof RESULT_STATUSES)[number];

/** Throws StationError for an `error` message and for any type other than `expectedType`. */
export function decodeResponse<Type extends MessageType>(bytes: Uint8Array, expectedType: Type): Message<Type> {
  const message = decodeMessage(bytes);
  if (message.type === 'error') {
    const reason = ERROR_REASONS[Number(message.reason[0])] ?? 'invalid_message';
    throw new StationError(reason, `Station responded with error code ${message.reason[0]}`);
  }
  if (message.type !== expectedType) {
    throw new StationError('invalid_message', `Expected message ${expectedType}, received ${message.type}`);
  }
  return message as Message<Type>;
}

export function encodeResultPayload(request: Uint8Array, status: Uint8Array): Uint8Array {
  return encodeLabeledFields('result', [sha256(request), status]);
}

/** Throws StationError unless the holder of `stationPublicKey` has signed `response` as the result of `request`. */
export function verifyResult(response: Uint8Array, request: Uint8Array, stationPublicKey: Uint8Array): ResultStatus {
  const { status, signature } = decodeResponse(response, 'result');
  if (!isSignatureValid(signature, encodeResultPayload(request, status), stationPublicKey)) {
    throw new StationError('invalid_message', `Result with status code ${status[0]} has an invalid signature`);
  }
  const resultStatus = RESULT_STATUSES[Number(status[0])];
  if (!resultStatus) throw new StationError('invalid_message', `Unknown status code ${status[0]}`);
  return resultStatus;
}
