import { createMapPins, isLocated } from '@/map/positions';

import { createBookmark } from '../../dev/fixtures/records';

test('a bookmark at latitude 0 and longitude 0 is located', () => {
  expect(isLocated(createBookmark({ lat: 0, lng: 0 }))).toBe(true);
});

test('positions that agree to six decimals share a pin', () => {
  const bookmarks = [49.48, 49.480_000_1, 49.481].map((lat) => createBookmark({ lat, lng: 8 }));

  expect(createMapPins(bookmarks).map((pin) => pin.bookmarks.length)).toEqual([2, 1]);
});
