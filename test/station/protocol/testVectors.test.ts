// This file follows docs/station-protocol.md with node:crypto alone, and imports nothing from src/.
import { createDecipheriv, createECDH, createHash, createPublicKey, hkdfSync, verify } from 'node:crypto';

import { getVectorBytes, TEST_VECTORS } from '../../utils/testVectors';

const SPKI_PREFIX = '3039301306072a8648ce3d020106082a8648ce3d030107032200';

const { stationName, accountName, password, linkId } = TEST_VECTORS;
const offerFields = [getVectorBytes('stationEphemeralKey'), getVectorBytes('stationPublicKey'), stationName];
const nonce = Buffer.concat([getVectorBytes('challenge'), getVectorBytes('phoneRandom')]);
const assertionFields = [getVectorBytes('stationId'), accountName, nonce];

function encodeFields(...values) {
  return Buffer.concat(
    values.flatMap((value) => {
      const length = Buffer.alloc(2);
      length.writeUInt16BE(Buffer.byteLength(value));
      return [length, Buffer.from(value)];
    }),
  );
}

function encodeLabeled(name, ...values) {
  return encodeFields(`walkdown/1/${name}`, ...values);
}

function encodeMessage(code, ...values) {
  return Buffer.concat([Buffer.of(1, code), encodeFields(...values)]);
}

function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest();
}

function loadPrivateKey(name) {
  const ecdh = createECDH('prime256v1');
  ecdh.setPrivateKey(getVectorBytes(name));
  return ecdh;
}

function deriveBytes(label, length) {
  const salt = getVectorBytes('transcriptHash');
  return Buffer.from(hkdfSync('sha256', getVectorBytes('sharedSecret'), salt, encodeLabeled(label), length));
}

function getSignature(messageName) {
  return getVectorBytes(messageName).subarray(-64);
}

test.each([
  ['stationPublicKey', 'stationPrivateKey'],
  ['stationEphemeralKey', 'stationEphemeralPrivateKey'],
  ['phoneEphemeralKey', 'phoneEphemeralPrivateKey'],
  ['publicKey', 'linkPrivateKey'],
])('%s belongs to %s', (publicKeyName, privateKeyName) => {
  expect(loadPrivateKey(privateKeyName).getPublicKey('hex', 'compressed')).toBe(TEST_VECTORS[publicKeyName]);
});

test.each(
  Object.entries({
    stationId: hashBytes(encodeLabeled('station-id', getVectorBytes('stationPublicKey'))).subarray(0, 8),
    manufacturerData: Buffer.concat([Buffer.of(0xff, 0xff), getVectorBytes('stationId'), Buffer.from(stationName)]),
    commitment: hashBytes(encodeLabeled('commitment', ...offerFields)),
    transcriptHash: hashBytes(encodeLabeled('transcript', getVectorBytes('phoneEphemeralKey'), ...offerFields)),
    sharedSecret: loadPrivateKey('stationEphemeralPrivateKey').computeSecret(getVectorBytes('phoneEphemeralKey')),
    credentialsKey: deriveBytes('credentials-key', 32),
    loginPayload: encodeLabeled('login', ...assertionFields),
    pairingRequestMessage: encodeMessage(0x01),
    pairingCommitmentMessage: encodeMessage(0x81, getVectorBytes('commitment')),
    pairingKeyMessage: encodeMessage(0x02, getVectorBytes('phoneEphemeralKey')),
    pairingRevealMessage: encodeMessage(0x82, ...offerFields, getSignature('pairingRevealMessage')),
    challengeRequestMessage: encodeMessage(0x04),
    challengeMessage: encodeMessage(0x83, getVectorBytes('challenge')),
    confirmMessage: encodeMessage(0x05, ...assertionFields, getSignature('confirmMessage')),
    loginMessage: encodeMessage(0x06, ...assertionFields, getSignature('loginMessage')),
    revokeMessage: encodeMessage(0x07, ...assertionFields, getSignature('revokeMessage')),
    loginResultMessage: encodeMessage(0x84, Buffer.of(0), getSignature('loginResultMessage')),
  }),
)('%s equals its definition', (name, expectedBytes) => {
  expect(TEST_VECTORS[name]).toBe(expectedBytes.toString('hex'));
});

test('verificationCode equals its definition', () => {
  const code = deriveBytes('verification-code', 8).readBigUInt64BE() % 1_000_000n;

  expect(TEST_VECTORS.verificationCode).toBe(String(code).padStart(6, '0'));
});

test('challengeChunksAtMtu23 is the frame in chunks of 20 bytes', () => {
  const frame = encodeFields(getVectorBytes('challengeMessage'));

  expect(TEST_VECTORS.challengeChunksAtMtu23).toBe(`${frame.toString('hex', 0, 20)} ${frame.toString('hex', 20)}`);
});

test.each([
  ['pairingRevealMessage', 'stationPublicKey', encodeLabeled('pairing', getVectorBytes('transcriptHash'))],
  ['confirmMessage', 'publicKey', encodeLabeled('confirm', ...assertionFields)],
  ['loginMessage', 'publicKey', encodeLabeled('login', ...assertionFields)],
  ['revokeMessage', 'publicKey', encodeLabeled('revoke', ...assertionFields)],
  [
    'loginResultMessage',
    'stationPublicKey',
    encodeLabeled('result', hashBytes(getVectorBytes('loginMessage')), Buffer.of(0)),
  ],
])('%s verifies with %s', (messageName, publicKeyName, payload) => {
  const der = Buffer.from(SPKI_PREFIX + TEST_VECTORS[publicKeyName], 'hex');
  const key = createPublicKey({ key: der, format: 'der', type: 'spki' });

  expect(verify('sha256', payload, { key, dsaEncoding: 'ieee-p1363' }, getSignature(messageName))).toBe(true);
});

test('linkMessage decrypts to the password and the linkId', () => {
  const boundFields = [getVectorBytes('publicKey'), accountName];
  const encryptedCredentials = getVectorBytes('linkMessage').subarray(encodeMessage(0x03, ...boundFields, '').length);
  const decipher = createDecipheriv(
    'aes-256-gcm',
    getVectorBytes('credentialsKey'),
    encryptedCredentials.subarray(0, 12),
  );
  decipher.setAAD(encodeLabeled('credentials', ...boundFields));
  decipher.setAuthTag(encryptedCredentials.subarray(-16));

  const plaintext = Buffer.concat([decipher.update(encryptedCredentials.subarray(12, -16)), decipher.final()]);

  expect(plaintext).toEqual(encodeFields(password, linkId));
});
