import fc from 'fast-check';

import { MAX_MESSAGE_BYTES } from '@/station/protocol/constants';
import { createFrameReader, splitIntoChunks } from '@/station/protocol/framing';

const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 300, examples: [[new Uint8Array(MAX_MESSAGE_BYTES), 23]] };
const messages = fc.uint8Array({ maxLength: MAX_MESSAGE_BYTES, size: 'max' });
const mtus = fc.integer({ min: 23, max: 600 });

test('the last chunk of any message at any MTU completes that message', () => {
  const { readChunk } = createFrameReader();

  fc.assert(
    fc.property(messages, mtus, (message, mtu) => {
      const results = splitIntoChunks(message, mtu).map(readChunk);
      expect(results).toEqual([...results.slice(1).fill(null), message]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every chunk fits in one packet', () => {
  fc.assert(
    fc.property(messages, mtus, (message, mtu) =>
      splitIntoChunks(message, mtu).every(({ length }) => length <= Math.min(mtu - 3, 512)),
    ),
    PROPERTY_OPTIONS,
  );
});

test('splitIntoChunks rejects an oversized message', () => {
  expect(() => splitIntoChunks(new Uint8Array(MAX_MESSAGE_BYTES + 1), 23)).toThrow('message length 1025');
});

test('readChunk rejects an oversized frame at its length prefix', () => {
  expect(() => createFrameReader().readChunk(Uint8Array.of(0x04, 0x01))).toThrow('Frame length 1025');
});

test('readChunk rejects bytes after the end of a frame', () => {
  expect(() => createFrameReader().readChunk(Uint8Array.of(0, 1, 7, 7))).toThrow('contains 2 bytes');
});
