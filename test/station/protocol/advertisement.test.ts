import { parseManufacturerData } from '@/station/protocol/advertisement';

const STATION_ID = '0011223344556677';

function parseName(nameBytes) {
  return parseManufacturerData(Buffer.concat([Buffer.from(`ffff${STATION_ID}`, 'hex'), nameBytes]))?.name;
}

test('data that is too short for a stationId is ignored', () => {
  expect(parseManufacturerData(new Uint8Array(9))).toBeNull();
});

test('control characters and direction overrides are removed from a name', () => {
  expect(parseName(Buffer.from('Line \u202e21\n\0'))).toBe('Line 21');
});

test('a character that the size limit has split is removed', () => {
  expect(parseName(Buffer.from('Kessel Sü').subarray(0, -1))).toBe('Kessel S');
});

test('a station without a name is named by its stationId', () => {
  expect(parseName(Buffer.alloc(0))).toBe(STATION_ID);
});
