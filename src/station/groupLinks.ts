import type { DeviceLink } from '@/store/schemas/deviceLink';

import type { NearbyStation, SignalStrength } from './nearbyStations';

export type NearbyLink = { link: DeviceLink; signalStrength: SignalStrength };

type LinkGroups = { nearbyLinks: NearbyLink[]; otherLinks: DeviceLink[] };

/** Nearby links keep the order of `stations`. The others are sorted by name. */
export function groupLinks(links: DeviceLink[], stations: NearbyStation[]): LinkGroups {
  const nearbyStationIds = new Set(stations.map(({ stationId }) => stationId));

  return {
    nearbyLinks: stations.flatMap(({ stationId, signalStrength }) =>
      links.filter((link) => link.stationId === stationId).map((link) => ({ link, signalStrength })),
    ),
    otherLinks: links
      .filter(({ stationId }) => !nearbyStationIds.has(stationId))
      .sort((first, second) => first.stationName.localeCompare(second.stationName, undefined, { numeric: true })),
  };
}
