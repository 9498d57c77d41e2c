import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { RandomSource } from '@/services/RandomSource';
import { deriveStationId, type KeyPair } from '@/station/protocol/keys';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';

/** `timeout` ignores every request that has a signed result. `refuse` denies links and logins. `busy` rejects pairing. */
export const STATION_BEHAVIORS = ['normal', 'timeout', 'refuse', 'busy'] as const;

/** `publicKey` is hexadecimal. */
type RegisteredKey = { linkId: string; accountName: string; publicKey: string };

export type StationDisplay = { verificationCode: string | null; loggedInAccountName: string | null };

export type StationOptions = { name: string; keyPair: KeyPair; random: RandomSource; disk: KeyValueStorage };

/** What all connections of one station share. */
export type StationState = Omit<StationOptions, 'disk'> & {
  stationId: string;
  behavior: (typeof STATION_BEHAVIORS)[number];
  display: StationDisplay;
  updateDisplay: (changes: Partial<StationDisplay>) => void;
  getRegisteredKeys: () => RegisteredKey[];
  setRegisteredKeys: (keys: RegisteredKey[]) => void;
  subscribe: (onChange: () => void) => Unsubscribe;
};

export function createStationState({ disk, ...options }: StationOptions): StationState {
  const changes = createEmitter();
  const stationId = deriveStationId(options.keyPair.publicKey);
  const storageKey = `station.${stationId}.keys`;

  const station: StationState = {
    ...options,
    stationId,
    behavior: 'normal',
    display: { verificationCode: null, loggedInAccountName: null },
    updateDisplay: (displayChanges) => {
      station.display = { ...station.display, ...displayChanges };
      changes.emit();
    },
    getRegisteredKeys: () => JSON.parse(disk.getString(storageKey) ?? '[]') as RegisteredKey[],
    setRegisteredKeys: (keys) => {
      disk.setString(storageKey, JSON.stringify(keys));
      changes.emit();
    },
    subscribe: changes.subscribe,
  };
  return station;
}
