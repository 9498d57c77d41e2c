import type { Characteristic } from '@/services/Bluetooth';

export const PROTOCOL_VERSION = 1;

export const SERVICE_UUID = '8f1d0001-6b3a-4c57-9e42-d7a05c31b8e6';

export const REQUEST_CHARACTERISTIC: Characteristic = {
  serviceUuid: SERVICE_UUID,
  uuid: '8f1d0002-6b3a-4c57-9e42-d7a05c31b8e6',
};

export const RESPONSE_CHARACTERISTIC: Characteristic = {
  serviceUuid: SERVICE_UUID,
  uuid: '8f1d0003-6b3a-4c57-9e42-d7a05c31b8e6',
};

export const MAX_MESSAGE_BYTES = 1024;
export const MAX_STATION_NAME_BYTES = 80;
export const MAX_ACCOUNT_NAME_BYTES = 256;
export const MAX_PASSWORD_BYTES = 512;

export const STATION_ID_BYTES = 8;
export const PUBLIC_KEY_BYTES = 33;
export const SIGNATURE_BYTES = 64;
export const HASH_BYTES = 32;
export const CHALLENGE_BYTES = 16;
export const NONCE_BYTES = 32;

export const CHALLENGE_LIFETIME_MS = 30_000;
