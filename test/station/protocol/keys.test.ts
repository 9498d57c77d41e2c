import { randomBytes } from 'node:crypto';

import { p256 } from '@noble/curves/nist.js';

import { deriveSharedSecret, generateKeyPair, isSignatureValid, signBytes } from '@/station/protocol/keys';

const random = { getRandomBytes: randomBytes };
const payload = Uint8Array.of(1, 2, 3);

test('key generation and signing work without the global crypto', () => {
  const descriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  Object.defineProperty(globalThis, 'crypto', { value: undefined, configurable: true });

  try {
    jest.isolateModules(() => {
      const keys = require('@/station/protocol/keys');
      const { privateKey, publicKey } = keys.generateKeyPair(random);
      expect(keys.isSignatureValid(keys.signBytes(payload, privateKey), payload, publicKey)).toBe(true);
    });
  } finally {
    Object.defineProperty(globalThis, 'crypto', descriptor);
  }
});

test('a signature with a high s is valid', () => {
  const { privateKey, publicKey } = generateKeyPair(random);
  const { r, s } = p256.Signature.fromBytes(signBytes(payload, privateKey));
  const highSignature = new p256.Signature(r, p256.Point.Fn.ORDER - s).toBytes();

  expect(isSignatureValid(highSignature, payload, publicKey)).toBe(true);
});

test.each([
  ['a point that is not on the curve', `02${'00'.repeat(31)}01`],
  ['the point at infinity', '00'.repeat(33)],
])('deriveSharedSecret rejects %s', (_description, hex) => {
  const { privateKey } = generateKeyPair(random);

  expect(() => deriveSharedSecret(privateKey, Buffer.from(hex, 'hex'))).toThrow('is not a compressed P-256 point');
});
