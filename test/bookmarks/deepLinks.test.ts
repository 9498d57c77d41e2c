import fc from 'fast-check';

import { createDeepLink, isDeepLink, parseDeepLink } from '@/bookmarks/deepLinks';

import { pathArbitrary, PROPERTY_OPTIONS } from '../utils/pathArbitraries';

test('a link round-trips any systemId and path', () => {
  const targetArbitrary = fc.record({ systemId: fc.string({ minLength: 1 }), path: pathArbitrary });

  fc.assert(
    fc.property(targetArbitrary, (target) => {
      expect(parseDeepLink(createDeepLink(target))).toEqual(target);
    }),
    PROPERTY_OPTIONS,
  );
});

test('createDeepLink escapes the path', () => {
  const link = createDeepLink({ systemId: 'plant-a', path: 'kühler?a=1&b=2#c' });

  expect(link).toBe('walkdown://open?system=plant-a&path=k%C3%BChler%3Fa%3D1%26b%3D2%23c');
});

test.each([
  ['unescaped slashes', 'walkdown://open?system=plant-a&path=screens/boiler'],
  ['swapped parameters', 'walkdown://open?path=screens/boiler&system=plant-a'],
  ['an upper-case scheme', 'WALKDOWN://OPEN?system=plant-a&path=screens/boiler'],
  ['a slash before the query', 'walkdown://open/?system=plant-a&path=screens/boiler'],
  ['surrounding whitespace', ' walkdown://open?system=plant-a&path=screens/boiler\r\n'],
])('parseDeepLink accepts %s', (_description, link) => {
  expect(parseDeepLink(link)).toEqual({ systemId: 'plant-a', path: 'screens/boiler' });
});

test('parseDeepLink keeps an unescaped fragment in the path', () => {
  expect(parseDeepLink('walkdown://open?system=plant-a&path=index.html#/boiler')?.path).toBe('index.html#/boiler');
});

test.each([
  ['no query', 'walkdown://open'],
  ['no path', 'walkdown://open?system=plant-a'],
  ['an empty system', 'walkdown://open?system=&path=screens/boiler'],
  ['another action', 'walkdown://delete?system=plant-a&path=screens/boiler'],
  ['an unescaped ampersand in the path', 'walkdown://open?system=plant-a&path=view?area=1&unit=2'],
  ['a repeated parameter', 'walkdown://open?system=plant-a&path=first&path=second'],
  ['another scheme', 'https://open?system=plant-a&path=screens/boiler'],
])('parseDeepLink returns null for %s', (_description, link) => {
  expect(parseDeepLink(link)).toBeNull();
});

test.each([
  ['walkdown://anything', true],
  ['https://example.test/?next=walkdown://open', false],
  ['WALKDOWN-17', false],
])('isDeepLink(%j) is %s', (text, expected) => {
  expect(isDeepLink(text)).toBe(expected);
});
