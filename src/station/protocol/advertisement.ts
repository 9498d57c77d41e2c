import { bytesToHex } from '@noble/hashes/utils.js';

import { STATION_ID_BYTES } from './constants';
import { decodeText } from './encoding';

const COMPANY_ID_BYTES = 2;
const NAME_OFFSET = COMPANY_ID_BYTES + STATION_ID_BYTES;

/** Any device can send a name, so control characters, direction overrides and invalid UTF-8 are removed. */
export function decodeStationName(bytes: Uint8Array, stationId: string): string {
  const name = decodeText(bytes).replace(/[\p{Cc}\p{Cf}\uFFFD]/gu, '');
  return name.trim() || stationId;
}

/** Returns null if `manufacturerData` is too short to hold a stationId. */
export function parseManufacturerData(manufacturerData: Uint8Array): { stationId: string; name: string } | null {
  if (manufacturerData.length < NAME_OFFSET) return null;
  const stationId = bytesToHex(manufacturerData.subarray(COMPANY_ID_BYTES, NAME_OFFSET));
  return { stationId, name: decodeStationName(manufacturerData.subarray(NAME_OFFSET), stationId) };
}
