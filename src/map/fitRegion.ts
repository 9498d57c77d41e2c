import type { MapPosition, MapRegion } from '@/services/Maps';

// Keeps the outermost pins clear of the controls that float above the map.
const PADDING_FACTOR = 2;
// About 300 m.
const MIN_SPAN = 0.003;
// Android normalizes the bounds of a 360° span to a span of 0°.
const MAX_LNG_SPAN = 359;

/** The shortest interval that contains all `longitudes`. `east` exceeds 180 if it crosses the antimeridian. */
function getLongitudeInterval(longitudes: readonly number[]): { west: number; east: number } {
  let interval = { west: Math.min(...longitudes), east: Math.max(...longitudes) };
  let previousLng = interval.west;
  for (const lng of [...longitudes].sort((first, second) => first - second)) {
    if (previousLng + 360 - lng < interval.east - interval.west) interval = { west: lng, east: previousLng + 360 };
    previousLng = lng;
  }
  return interval;
}

/** The region that shows all `positions`, or undefined if there are none. */
export function fitRegion(positions: readonly MapPosition[]): MapRegion | undefined {
  if (positions.length === 0) return undefined;
  const latitudes = positions.map((position) => position.lat);
  const south = Math.min(...latitudes);
  const north = Math.max(...latitudes);
  const { west, east } = getLongitudeInterval(positions.map((position) => position.lng));
  const lat = (south + north) / 2;
  const lng = (west + east) / 2;
  // A region that extends past a pole is invalid.
  const maxLatSpan = 2 * (90 - Math.abs(lat));

  return {
    lat,
    lng: lng > 180 ? lng - 360 : lng,
    latSpan: Math.min(Math.max((north - south) * PADDING_FACTOR, MIN_SPAN), maxLatSpan),
    lngSpan: Math.min(Math.max((east - west) * PADDING_FACTOR, MIN_SPAN), MAX_LNG_SPAN),
  };
}
