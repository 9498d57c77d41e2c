import { bytesToNumberBE, numberToBytesBE } from '@noble/curves/utils.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { createBluetoothTransport } from '@/station/bluetoothTransport';
import { createAssertion } from '@/station/protocol/assertion';
import { encryptCredentials } from '@/station/protocol/credentials';

import { createFakeBluetooth } from '../../dev/fakes/bluetooth';
import { createMemoryStorage } from '../../dev/fakes/keyValueStorage';
import { scanOnce } from '../utils/stationFixture';
import { getVectorBytes, TEST_VECTORS } from '../utils/testVectors';

const { stationId, stationName, accountName, password, linkId, verificationCode } = TEST_VECTORS;
const stationPublicKey = getVectorBytes('stationPublicKey');

function createFixedRandom(bytes) {
  return { getRandomBytes: () => bytes };
}

/** A station that sends the documented messages `responseNames` in order, and then disconnects. */
async function connectToRecording(responseNames) {
  const bluetooth = createFakeBluetooth(createMemoryStorage());
  const station = bluetooth.stations.boilerHouse;
  const requests: string[] = [];
  station.manufacturerData = getVectorBytes('manufacturerData');
  station.interceptRequest = (request) => {
    const responseName = responseNames[requests.length];
    requests.push(bytesToHex(request));
    if (!responseName) station.disconnect();
    return responseName ? getVectorBytes(responseName) : null;
  };
  // Key generation maps a seed below the group order to the private key seed + 1.
  const seed = numberToBytesBE(bytesToNumberBE(getVectorBytes('phoneEphemeralPrivateKey')) - 1n, 48);
  const transport = createBluetoothTransport({ bluetooth, random: createFixedRandom(seed) });
  await scanOnce(transport);
  return { transport, requests };
}

async function signChallenge(transport, purpose) {
  const { bytes: challenge } = await transport.requestChallenge(stationId);
  const input = { stationId, accountName, challenge, privateKey: getVectorBytes('linkPrivateKey') };
  return createAssertion(purpose, input, createFixedRandom(getVectorBytes('phoneRandom')));
}

test('startPairing derives the documented verification code', async () => {
  const { transport } = await connectToRecording(['pairingCommitmentMessage', 'pairingRevealMessage']);

  expect(await transport.startPairing(stationId)).toMatchObject({ stationName, verificationCode });
});

test('linking sends the documented messages', async () => {
  const { transport, requests } = await connectToRecording(['pairingCommitmentMessage', 'pairingRevealMessage']);
  const { credentialsKey } = await transport.startPairing(stationId);
  const context = { credentialsKey, publicKey: getVectorBytes('publicKey'), accountName };
  const ciphertext = encryptCredentials({ password, linkId }, context, createFixedRandom(getVectorBytes('iv')));

  await Promise.allSettled([transport.link(stationId, context.publicKey, accountName, ciphertext)]);

  expect(requests).toEqual([
    TEST_VECTORS.pairingRequestMessage,
    TEST_VECTORS.pairingKeyMessage,
    TEST_VECTORS.linkMessage,
  ]);
});

test.each([
  ['confirmLink', 'confirm'],
  ['login', 'login'],
  ['revokeLink', 'revoke'],
])('%s sends the documented messages', async (method, purpose) => {
  const { transport, requests } = await connectToRecording(['challengeMessage']);
  const assertion = await signChallenge(transport, purpose);

  await Promise.allSettled([transport[method](assertion, stationPublicKey)]);

  expect(requests).toEqual([TEST_VECTORS.challengeRequestMessage, TEST_VECTORS[`${purpose}Message`]]);
});

test('login accepts the documented result', async () => {
  const { transport } = await connectToRecording(['challengeMessage', 'loginResultMessage']);

  expect(await transport.login(await signChallenge(transport, 'login'), stationPublicKey)).toBe('accepted');
});
