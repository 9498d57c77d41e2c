import { hexToBytes } from '@noble/hashes/utils.js';

import { decodeMessage } from '@/station/protocol/messages';

test.each([
  ['another version', '0204', 'unsupported_version'],
  ['an unknown code', '0142', 'invalid_message'],
  ['a missing field', '01ff', 'invalid_message'],
  ['an additional field', '0104000100', 'invalid_message'],
  ['a field of the wrong size', '01ff00020000', 'invalid_message'],
  ['a truncated field', '01ff000500', 'invalid_message'],
  ['a truncated length prefix', '01ff00', 'invalid_message'],
])('decodeMessage rejects %s', (_description, hex, reason) => {
  expect(() => decodeMessage(hexToBytes(hex))).toThrow(expect.objectContaining({ reason }));
});
