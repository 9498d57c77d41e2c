import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Services } from '@/services/Services';

import { type Connection, openConnection } from './connection';
import { decodeStationName, parseManufacturerData } from './protocol/advertisement';
import type { AssertionPurpose } from './protocol/assertion';
import { CHALLENGE_LIFETIME_MS, SERVICE_UUID } from './protocol/constants';
import { generateKeyPair } from './protocol/keys';
import { encodeMessage } from './protocol/messages';
import { verifyReveal } from './protocol/pairing';
import { decodeResponse, verifyResult } from './protocol/responses';
import { StationError } from './StationError';
import type { Challenge, Pairing, StationTransport } from './StationTransport';

export const LINK_TIMEOUT_MS = 30_000;
export const LOGIN_TIMEOUT_MS = 10_000;

/** The part of a challenge's lifetime that is reserved for signing and sending the assertion. */
const CHALLENGE_MARGIN_MS = 5000;

type Session = { connection: Connection; pairedPublicKey?: Uint8Array };

async function requestChallenge({ connection }: Session): Promise<Challenge> {
  const expiryTime = Date.now() + CHALLENGE_LIFETIME_MS - CHALLENGE_MARGIN_MS;
  const response = await connection.sendRequest(encodeMessage({ type: 'challengeRequest' }), LOGIN_TIMEOUT_MS);
  return {
    bytes: decodeResponse(response, 'challenge').challenge,
    isValid: () => connection.isOpen() && Date.now() < expiryTime,
  };
}

export function createBluetoothTransport(services: Pick<Services, 'bluetooth' | 'random'>): StationTransport {
  const { bluetooth, random } = services;
  const deviceIds = new Map<string, string>();
  const sessions = new Map<string, Session>();

  function getOrOpenSession(stationId: string): Session {
    const currentSession = sessions.get(stationId);
    if (currentSession?.connection.isOpen()) return currentSession;

    const deviceId = deviceIds.get(stationId);
    if (!deviceId) throw new StationError('unreachable', `No scan has found stationId ${stationId}`);
    const session = { connection: openConnection(bluetooth, deviceId) };
    sessions.set(stationId, session);
    return session;
  }

  async function runStep<Result>(stationId: string, step: (session: Session) => Promise<Result>): Promise<Result> {
    const session = getOrOpenSession(stationId);
    try {
      return await step(session);
    } catch (error) {
      session.connection.close();
      throw error;
    }
  }

  async function startPairing(session: Session, stationId: string): Promise<Pairing> {
    const { sendRequest, isOpen } = session.connection;
    const pairingRequest = encodeMessage({ type: 'pairingRequest' });
    const { commitment } = decodeResponse(await sendRequest(pairingRequest, LINK_TIMEOUT_MS), 'pairingCommitment');

    const ephemeralKeyPair = generateKeyPair(random);
    const keyRequest = encodeMessage({ type: 'pairingKey', phoneEphemeralKey: ephemeralKeyPair.publicKey });
    const reveal = decodeResponse(await sendRequest(keyRequest, LINK_TIMEOUT_MS), 'pairingReveal');
    const secrets = verifyReveal(reveal, { stationId, commitment, ephemeralKeyPair });

    session.pairedPublicKey = reveal.stationPublicKey;
    const stationName = decodeStationName(reveal.stationName, stationId);
    return { ...secrets, stationId, stationName, stationPublicKey: reveal.stationPublicKey, isValid: isOpen };
  }

  function createAssertionSender(type: AssertionPurpose): StationTransport['login'] {
    return ({ stationId, accountName, nonce, signature }, stationPublicKey) =>
      runStep(stationId, async ({ connection }) => {
        const fields = { stationId: hexToBytes(stationId), accountName: utf8ToBytes(accountName), nonce, signature };
        const request = encodeMessage({ type, ...fields });
        const response = await connection.sendRequest(request, LOGIN_TIMEOUT_MS);
        connection.close();
        return verifyResult(response, request, stationPublicKey);
      });
  }

  return {
    scan: ({ onAdvertisement, onFailure }) =>
      bluetooth.startScan(SERVICE_UUID, {
        onFailure,
        onAdvertisement: ({ deviceId, rssi, manufacturerData }) => {
          const station = parseManufacturerData(manufacturerData);
          if (!station) return;
          deviceIds.set(station.stationId, deviceId);
          onAdvertisement({ ...station, rssi });
        },
      }),
    startPairing: (stationId) => runStep(stationId, (session) => startPairing(session, stationId)),
    link: (stationId, publicKey, accountName, encryptedCredentials) =>
      runStep(stationId, async ({ connection, pairedPublicKey }) => {
        if (!pairedPublicKey) throw new StationError('disconnected', `Pairing with stationId ${stationId} has ended`);
        const fields = { publicKey, accountName: utf8ToBytes(accountName), encryptedCredentials };
        const request = encodeMessage({ type: 'link', ...fields });
        const status = verifyResult(await connection.sendRequest(request, LINK_TIMEOUT_MS), request, pairedPublicKey);
        if (status !== 'accepted') connection.close();
        return status;
      }),
    requestChallenge: (stationId) => runStep(stationId, requestChallenge),
    confirmLink: createAssertionSender('confirm'),
    login: createAssertionSender('login'),
    revokeLink: createAssertionSender('revoke'),
    disconnect: (stationId) => sessions.get(stationId)?.connection.close(),
  };
}
