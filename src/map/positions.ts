import type { MapPosition } from '@/services/Maps';
import type { Bookmark } from '@/store/schemas/bookmark';

// About 0.1 m.
const DECIMAL_COUNT = 6;

export type LocatedBookmark = Bookmark & MapPosition;

export type MapPin = { id: string; position: MapPosition; bookmarks: [LocatedBookmark, ...LocatedBookmark[]] };

export function isLocated(bookmark: Bookmark): bookmark is LocatedBookmark {
  return bookmark.lat !== null && bookmark.lng !== null;
}

export function roundPosition({ lat, lng }: MapPosition): MapPosition {
  return { lat: Number(lat.toFixed(DECIMAL_COUNT)), lng: Number(lng.toFixed(DECIMAL_COUNT)) };
}

export function formatPosition({ lat, lng }: MapPosition): string {
  return `${lat.toFixed(DECIMAL_COUNT)}, ${lng.toFixed(DECIMAL_COUNT)}`;
}

/** Bookmarks at one position share a pin. */
export function createMapPins(bookmarks: readonly LocatedBookmark[]): MapPin[] {
  const pinsById = new Map<string, MapPin>();
  for (const bookmark of bookmarks) {
    const position = roundPosition(bookmark);
    const id = formatPosition(position);
    const pin = pinsById.get(id);
    if (pin) pin.bookmarks.push(bookmark);
    else pinsById.set(id, { id, position, bookmarks: [bookmark] });
  }
  return [...pinsById.values()];
}
