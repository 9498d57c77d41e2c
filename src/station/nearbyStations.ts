import type { StationAdvertisement } from './StationTransport';

export const ADVERTISEMENT_TIMEOUT_MS = 8000;

const RSSI_SMOOTHING_FACTOR = 0.25;
const MIN_STRONG_RSSI = -65;
const MIN_MEDIUM_RSSI = -80;

export type SignalStrength = 'strong' | 'medium' | 'weak';

export type NearbyStation = { stationId: string; name: string; signalStrength: SignalStrength };

type NearbyStationTracker = {
  /** Returns true if the station is new. */
  recordAdvertisement: (advertisement: StationAdvertisement) => boolean;
  removeExpiredStations: () => void;
  removeAllStations: () => void;
  /** In order of discovery, so that neither a new station nor a changing signal moves the others. */
  listStations: () => NearbyStation[];
};

function getSignalStrength(rssi: number): SignalStrength {
  if (rssi >= MIN_STRONG_RSSI) return 'strong';
  return rssi >= MIN_MEDIUM_RSSI ? 'medium' : 'weak';
}

export function createNearbyStationTracker(): NearbyStationTracker {
  const entries = new Map<string, StationAdvertisement & { receivedAt: number }>();

  return {
    recordAdvertisement: (advertisement) => {
      const previousEntry = entries.get(advertisement.stationId);
      const previousRssi = previousEntry?.rssi ?? advertisement.rssi;
      const rssi = previousRssi + RSSI_SMOOTHING_FACTOR * (advertisement.rssi - previousRssi);
      entries.set(advertisement.stationId, { ...advertisement, rssi, receivedAt: Date.now() });
      return !previousEntry;
    },
    removeExpiredStations: () => {
      for (const { stationId, receivedAt } of entries.values()) {
        if (Date.now() - receivedAt >= ADVERTISEMENT_TIMEOUT_MS) entries.delete(stationId);
      }
    },
    removeAllStations: () => entries.clear(),
    listStations: () =>
      Array.from(entries.values(), ({ stationId, name, rssi }) => ({
        stationId,
        name,
        signalStrength: getSignalStrength(rssi),
      })),
  };
}
