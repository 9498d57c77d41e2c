import { createCodeValueSchema, getNewCodeError } from '@/bookmarks/codeValidation';
import { createTranslator } from '@/translations/createTranslator';

import { createCode } from '../../dev/fixtures/records';
import { createCodes } from '../utils/createCodes';

const t = createTranslator('en');

test('a parsed value is normalized', () => {
  expect(createCodeValueSchema(t).parse(' ]C1PUMP-P101\n')).toBe('PUMP-P101');
});

test('a value that is empty after normalization is rejected', () => {
  expect(getNewCodeError(t, [], ']C1 ')).toBe('Enter a code.');
});

test('a value of 512 characters is accepted', () => {
  expect(getNewCodeError(t, [], 'A'.repeat(512))).toBeUndefined();
});

test('a value of 513 characters is rejected', () => {
  expect(getNewCodeError(t, [], 'A'.repeat(513))).toContain('512 characters');
});

test('another form of an assigned code is a duplicate', () => {
  const assignedCodes = [createCode({ bookmarkId: 'boiler', value: '884912129741' })];

  expect(getNewCodeError(t, assignedCodes, '0884912129741')).toBe('This bookmark already has this code.');
});

test('the 20th code is accepted', () => {
  expect(getNewCodeError(t, createCodes('boiler', 19), 'NEW')).toBeUndefined();
});

test('the 21st code is rejected', () => {
  expect(getNewCodeError(t, createCodes('boiler', 20), 'NEW')).toContain('at most 20 codes');
});
