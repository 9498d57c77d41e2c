import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { StationError } from '../StationError';
import { PROTOCOL_VERSION } from './constants';

export const LENGTH_PREFIX_BYTES = 2;

const MAX_PREFIXED_LENGTH = 0xffff;

/** A string is encoded as UTF-8. */
type Field = Uint8Array | string;

type Label =
  | 'station-id'
  | 'commitment'
  | 'transcript'
  | 'pairing'
  | 'credentials-key'
  | 'verification-code'
  | 'credentials'
  | 'confirm'
  | 'login'
  | 'revoke'
  | 'result';

export function prependLength(bytes: Uint8Array): Uint8Array {
  if (bytes.length > MAX_PREFIXED_LENGTH) throw new RangeError(`length ${bytes.length} exceeds ${MAX_PREFIXED_LENGTH}`);
  return concatBytes(Uint8Array.of(bytes.length >> 8, bytes.length & 0xff), bytes);
}

/** Returns null if `bytes` is shorter than a length prefix. */
export function readLength(bytes: Uint8Array): number | null {
  return bytes.length < LENGTH_PREFIX_BYTES ? null : new DataView(bytes.buffer, bytes.byteOffset).getUint16(0);
}

/** Each field has a length prefix, so two different lists never have the same encoding. */
export function encodeFields(fields: Field[]): Uint8Array {
  return concatBytes(...fields.map((field) => prependLength(typeof field === 'string' ? utf8ToBytes(field) : field)));
}

export function decodeFields(bytes: Uint8Array): Uint8Array[] {
  const fields: Uint8Array[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const length = readLength(bytes.subarray(offset));
    const start = offset + LENGTH_PREFIX_BYTES;
    if (length === null || start + length > bytes.length) {
      throw new StationError('invalid_message', `Field at offset ${offset} is truncated`);
    }
    offset = start + length;
    fields.push(bytes.slice(start, offset));
  }
  return fields;
}

/** The input of a hash, signature or key derivation. `label` makes the output useless for any other purpose. */
export function encodeLabeledFields(label: Label, fields: Field[] = []): Uint8Array {
  return encodeFields([`walkdown/${PROTOCOL_VERSION}/${label}`, ...fields]);
}

export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}
