import { concatBytes } from '@noble/hashes/utils.js';

import { StationError } from '../StationError';
import {
  CHALLENGE_BYTES,
  HASH_BYTES,
  MAX_ACCOUNT_NAME_BYTES,
  MAX_MESSAGE_BYTES,
  MAX_STATION_NAME_BYTES,
  NONCE_BYTES,
  PROTOCOL_VERSION,
  PUBLIC_KEY_BYTES,
  SIGNATURE_BYTES,
  STATION_ID_BYTES,
} from './constants';
import { decodeFields, encodeFields } from './encoding';

const HEADER_BYTES = 2;

/** An exact number of bytes, or from 1 to `max` bytes. */
type FieldSize = number | { max: number };

const ASSERTION_FIELDS = {
  stationId: STATION_ID_BYTES,
  accountName: { max: MAX_ACCOUNT_NAME_BYTES },
  nonce: NONCE_BYTES,
  signature: SIGNATURE_BYTES,
};

/** Fields are transmitted in the order in which they are listed. */
const MESSAGE_FORMATS = {
  pairingRequest: { code: 0x01, fields: {} },
  pairingKey: { code: 0x02, fields: { phoneEphemeralKey: PUBLIC_KEY_BYTES } },
  link: {
    code: 0x03,
    fields: {
      publicKey: PUBLIC_KEY_BYTES,
      accountName: { max: MAX_ACCOUNT_NAME_BYTES },
      encryptedCredentials: { max: MAX_MESSAGE_BYTES },
    },
  },
  challengeRequest: { code: 0x04, fields: {} },
  confirm: { code: 0x05, fields: ASSERTION_FIELDS },
  login: { code: 0x06, fields: ASSERTION_FIELDS },
  revoke: { code: 0x07, fields: ASSERTION_FIELDS },
  pairingCommitment: { code: 0x81, fields: { commitment: HASH_BYTES } },
  pairingReveal: {
    code: 0x82,
    fields: {
      stationEphemeralKey: PUBLIC_KEY_BYTES,
      stationPublicKey: PUBLIC_KEY_BYTES,
      stationName: { max: MAX_STATION_NAME_BYTES },
      signature: SIGNATURE_BYTES,
    },
  },
  challenge: { code: 0x83, fields: { challenge: CHALLENGE_BYTES } },
  result: { code: 0x84, fields: { status: 1, signature: SIGNATURE_BYTES } },
  error: { code: 0xff, fields: { reason: 1 } },
} satisfies Record<string, { code: number; fields: Record<string, FieldSize> }>;

export type MessageType = keyof typeof MESSAGE_FORMATS;

export type Message<Type extends MessageType = MessageType> = {
  [Key in Type]: { type: Key } & Record<keyof (typeof MESSAGE_FORMATS)[Key]['fields'], Uint8Array>;
}[Type];

const MESSAGE_TYPES = Object.keys(MESSAGE_FORMATS) as MessageType[];

export function encodeMessage({ type, ...values }: Message): Uint8Array {
  const { code, fields } = MESSAGE_FORMATS[type];
  const fieldNames = Object.keys(fields) as (keyof typeof values)[];
  return concatBytes(Uint8Array.of(PROTOCOL_VERSION, code), encodeFields(fieldNames.map((name) => values[name])));
}

function hasSize(value: Uint8Array | undefined, size: FieldSize): boolean {
  const length = value?.length ?? 0;
  return typeof size === 'number' ? length === size : length >= 1 && length <= size.max;
}

/** Throws StationError unless `bytes` has a known type and exactly the fields of that type. */
export function decodeMessage(bytes: Uint8Array): Message {
  const [version, code] = bytes;
  if (version !== PROTOCOL_VERSION) throw new StationError('unsupported_version', `Unsupported version ${version}`);
  const type = MESSAGE_TYPES.find((candidate) => MESSAGE_FORMATS[candidate].code === code);
  if (!type) throw new StationError('invalid_message', `Unknown message code ${code}`);

  const fields = Object.entries<FieldSize>(MESSAGE_FORMATS[type].fields);
  const values = decodeFields(bytes.subarray(HEADER_BYTES));
  if (values.length !== fields.length || !fields.every(([, size], index) => hasSize(values[index], size))) {
    const lengths = values.map(({ length }) => length).join(', ');
    throw new StationError('invalid_message', `Message ${type} has invalid field lengths [${lengths}]`);
  }
  return { type, ...Object.fromEntries(fields.map(([name], index) => [name, values[index]])) } as Message;
}
