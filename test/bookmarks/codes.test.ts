import { findBookmarksByCode, getCodeKey } from '@/bookmarks/codes';
import { addCode } from '@/store/codes';

import { createBookmark, createCode } from '../../dev/fixtures/records';
import { createTestStore } from '../utils/createTestStore';

const boiler = createBookmark({ id: 'boiler' });
const pump = createBookmark({ id: 'pump' });

test.each([
  ['the leading zero of an EAN-13', '884912129741', '0884912129741'],
  ['a GS1-128 prefix', ']C10104006381333931', '0104006381333931'],
  ['a GS1 DataMatrix prefix', ']d20104006381333931', '0104006381333931'],
  ['GS1 separators', '\u001D10LOT7\u001D21SN9', '10LOT721SN9'],
  ['surrounding whitespace', ' \tPUMP-P101\r\n', 'PUMP-P101'],
  ['the Unicode normalization form', 'KU\u0308HLER', 'KÜHLER'],
])('getCodeKey ignores %s', (_description, firstValue, secondValue) => {
  expect(getCodeKey(firstValue)).toBe(getCodeKey(secondValue));
});

test.each([
  ['letter case', 'pump-p101', 'PUMP-P101'],
  ['inner whitespace', 'P 101', 'P101'],
  ['the leading zero of another number', '0101', '101'],
])('getCodeKey distinguishes %s', (_description, firstValue, secondValue) => {
  expect(getCodeKey(firstValue)).not.toBe(getCodeKey(secondValue));
});

test('findBookmarksByCode compares the keys of the stored and the given value', () => {
  const codes = [createCode({ bookmarkId: 'pump', value: '884912129741' })];

  expect(findBookmarksByCode({ bookmarks: [boiler, pump], codes }, '0884912129741\n')).toEqual([pump]);
});

test('findBookmarksByCode finds a code that was added after an earlier lookup', () => {
  const store = createTestStore({ bookmarks: [boiler] });
  findBookmarksByCode(store.getData(), 'BOILER-2');

  addCode(store, 'boiler', { value: 'BOILER-2', format: 'qr' });

  expect(findBookmarksByCode(store.getData(), 'BOILER-2')).toEqual([boiler]);
});
