import { concatBytes } from '@noble/hashes/utils.js';

import { StationError } from '../StationError';
import { MAX_MESSAGE_BYTES } from './constants';
import { LENGTH_PREFIX_BYTES, prependLength, readLength } from './encoding';

const MIN_MTU = 23;
const ATT_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;

/** Frames `message` and splits the frame into chunks that each fit in one packet. */
export function splitIntoChunks(message: Uint8Array, mtu: number): Uint8Array[] {
  if (mtu < MIN_MTU) throw new RangeError(`mtu ${mtu} is less than ${MIN_MTU}`);
  if (message.length > MAX_MESSAGE_BYTES) {
    throw new RangeError(`message length ${message.length} exceeds ${MAX_MESSAGE_BYTES}`);
  }
  const frame = prependLength(message);
  const chunkSize = Math.min(mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES);
  const chunkCount = Math.ceil(frame.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) => frame.slice(index * chunkSize, (index + 1) * chunkSize));
}

type FrameReader = {
  /** Returns the message that `chunk` completes, or null. After a StationError, the connection must be closed. */
  readChunk: (chunk: Uint8Array) => Uint8Array | null;
};

export function createFrameReader(): FrameReader {
  let frame: Uint8Array = new Uint8Array();

  return {
    readChunk: (chunk) => {
      frame = concatBytes(frame, chunk);
      const length = readLength(frame);
      if (length === null) return null;
      if (length > MAX_MESSAGE_BYTES) {
        throw new StationError('invalid_message', `Frame length ${length} exceeds ${MAX_MESSAGE_BYTES}`);
      }

      const message = frame.subarray(LENGTH_PREFIX_BYTES);
      if (message.length < length) return null;
      if (message.length > length) {
        throw new StationError('invalid_message', `Frame of length ${length} contains ${message.length} bytes`);
      }
      frame = new Uint8Array();
      return message;
    },
  };
}
