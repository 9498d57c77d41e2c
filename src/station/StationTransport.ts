import type { ScanFailure } from '@/services/Bluetooth';
import type { Unsubscribe } from '@/utils/emitter';

import type { Assertion } from './protocol/assertion';
import type { PairingSecrets } from './protocol/pairing';
import type { ResultStatus } from './protocol/responses';

/** Not authenticated: any device can advertise any `stationId` and `name`. */
export type StationAdvertisement = { stationId: string; name: string; rssi: number };

export type Pairing = PairingSecrets & {
  stationId: string;
  stationName: string;
  stationPublicKey: Uint8Array;
  /** A pairing ends with its connection. */
  isValid: () => boolean;
};

export type Challenge = {
  bytes: Uint8Array;
  /** False once the challenge is about to expire or its connection has closed. */
  isValid: () => boolean;
};

type SendAssertion = (assertion: Assertion, stationPublicKey: Uint8Array) => Promise<ResultStatus>;

/**
 * The phone's side of docs/station-protocol.md. A ResultStatus is always verified against the station's key.
 * Every other outcome rejects with StationError and disconnects.
 */
export type StationTransport = {
  scan: (listener: {
    onAdvertisement: (advertisement: StationAdvertisement) => void;
    onFailure: (failure: ScanFailure) => void;
  }) => Unsubscribe;
  /** Stays connected for `link`. */
  startPairing: (stationId: string) => Promise<Pairing>;
  /** Stays connected for `confirmLink` if the station accepts. */
  link: (
    stationId: string,
    publicKey: Uint8Array,
    accountName: string,
    encryptedCredentials: Uint8Array,
  ) => Promise<ResultStatus>;
  /** Stays connected for one assertion. */
  requestChallenge: (stationId: string) => Promise<Challenge>;
  confirmLink: SendAssertion;
  login: SendAssertion;
  revokeLink: SendAssertion;
  /** Discards an unused pairing or challenge, and rejects a pending request. */
  disconnect: (stationId: string) => void;
};
