import { formatCoordinate, parseCoordinate, splitCoordinatePair } from '@/bookmarks/coordinates';

test.each([
  ['48.137', 48.137],
  ['48,137', 48.137],
  [' +48.137°\u00A0', 48.137],
  ['48.137,', 48.137],
  ['0', 0],
  ['-90', -90],
  ['−33,86', -33.86],
  ['– 33.86', -33.86],
  ['48.137° N', 48.137],
  ['s 33.86', -33.86],
  ['N 48° 08.220', 48.137],
  ['48°08\'13.2"N', 48.137],
  ['48° 8′ 13,2″ S', -48.137],
  ['-0°30’', -0.5],
])('parseCoordinate reads the latitude %j as %d', (text, degrees) => {
  expect(parseCoordinate(text, 'lat', 'en')).toEqual({ status: 'valid', degrees });
});

test.each([
  ['lat', ' ', 'missing'],
  ['lat', '90.0001', 'out_of_range'],
  ['lng', '-180.5', 'out_of_range'],
  ['lat', '48°60′', 'minutes_out_of_range'],
  ['lat', '11.575 E', 'wrong_axis'],
  ['lng', '48.137 N', 'wrong_axis'],
  ['lat', '-33.86 S', 'sign_with_hemisphere'],
  ['lng', '3.7 O', 'ambiguous_hemisphere'],
  ['lat', '48,137,11', 'ambiguous_pair'],
  ['lat', '48.1.37', 'malformed'],
  ['lng', '1e2', 'malformed'],
  ['lat', '0x10', 'malformed'],
  ['lat', 'Munich', 'malformed'],
])('parseCoordinate rejects %s %j as %s', (axis, text, status) => {
  expect(parseCoordinate(text, axis, 'en')).toEqual({ status });
});

test('parseCoordinate reads O as east in German', () => {
  expect(parseCoordinate('11° 34′ 30″ O', 'lng', 'de')).toEqual({ status: 'valid', degrees: 11.575 });
});

test.each([
  '48.137, -11.575',
  '48.137,-11.575',
  '48.137 −11.575',
  '48,137; -11,575',
  '48,137, -11,575',
  '48,137,-11,575',
  '48,137\t-11,575',
  '(48.137, -11.575)',
  '48.137° N, 11.575° W',
  '11.575 W 48.137 N',
  'N 48° 08.220 W 011° 34.500',
  '48°08\'13.2"N 11°34\'30.0"W',
])('the pair %j gives 48.137 and -11.575', (text) => {
  const { lat, lng } = splitCoordinatePair({ lat: text, lng: '' });

  expect([parseCoordinate(lat, 'lat', 'en').degrees, parseCoordinate(lng, 'lng', 'en').degrees]).toEqual([
    48.137, -11.575,
  ]);
});

test('splitCoordinatePair splits a pair in the longitude text', () => {
  expect(splitCoordinatePair({ lat: '1', lng: '48,137 11,575' })).toEqual({ lat: '48,137', lng: '11,575' });
});

test.each(['48,137', '48° 8′ 13″', '48,137,11'])('splitCoordinatePair does not split %j', (lat) => {
  expect(splitCoordinatePair({ lat, lng: '' })).toEqual({ lat, lng: '' });
});

test.each([
  [48.137, '48.137'],
  [100, '100'],
  [0, '0'],
  [1e-7, '0.0000001'],
  [null, ''],
])('formatCoordinate writes %p as %j', (degrees, expectedText) => {
  expect(formatCoordinate(degrees)).toBe(expectedText);
});
