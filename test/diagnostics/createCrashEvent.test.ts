import { createCrashEvent } from '@/diagnostics/createCrashEvent';
import { StorageWriteError } from '@/store/StorageWriteError';

const PRIVATE_TEXT = 'operator1@plant-a.local';

test.each([
  ['a TypeError', 'type', new TypeError(PRIVATE_TEXT)],
  ['a RangeError', 'range', new RangeError(PRIVATE_TEXT)],
  ['a ReferenceError', 'reference', new ReferenceError(PRIVATE_TEXT)],
  ['a SyntaxError', 'syntax', new SyntaxError(PRIVATE_TEXT)],
  ['a StorageWriteError', 'storage_write', new StorageWriteError(PRIVATE_TEXT, null)],
  ['an Error with a custom name', 'other', Object.assign(new Error(), { name: PRIVATE_TEXT })],
  ['a string', 'other', PRIVATE_TEXT],
  ['null', 'other', null],
])('%s is reduced to errorKind %s', (_description, errorKind, error) => {
  expect(createCrashEvent('global_handler', error)).toEqual({ type: 'crash', source: 'global_handler', errorKind });
});
