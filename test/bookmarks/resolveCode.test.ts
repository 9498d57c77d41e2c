import { createDeepLink } from '@/bookmarks/deepLinks';
import { resolveCode } from '@/bookmarks/resolveCode';
import { createEmptyAppData } from '@/store/schemas/appData';

import { createBookmark, createCode, createSystem } from '../../dev/fixtures/records';

const BOILER_URL = 'https://plant-a.local/scada/screens/boiler';

const system = createSystem();
const serviceSystem = createSystem({ id: 'plant-a-service', username: 'service' });
const boiler = createBookmark({ id: 'boiler', sortIndex: 0 });
const pump = createBookmark({ id: 'pump', path: 'screens/pump', sortIndex: 1 });

function createData(overrides = {}) {
  return { ...createEmptyAppData(), systems: [system], bookmarks: [pump, boiler], ...overrides };
}

test('the bookmarks of a shared code are in Home order', () => {
  const codes = [createCode({ bookmarkId: 'pump', value: 'Y' }), createCode({ bookmarkId: 'boiler', value: 'Y' })];

  expect(resolveCode(createData({ codes }), 'Y')).toEqual({ type: 'multiple_bookmarks', bookmarks: [boiler, pump] });
});

test.each([createDeepLink(boiler), BOILER_URL, 'HTTPS://PLANT-A.LOCAL:443/scada/screens/boiler'])(
  '%s resolves to the bookmark of its path',
  (value) => {
    expect(resolveCode(createData(), value)).toEqual({ type: 'bookmarked', bookmark: boiler });
  },
);

test.each([
  ['another host', 'https://other.test/scada/screens/boiler'],
  ['a host with the system’s host as prefix', 'https://plant-a.local.other.test/scada/screens/boiler'],
  ['the system’s host as username', 'https://plant-a.local@other.test/scada/screens/boiler'],
  ['another port', 'https://plant-a.local:8443/scada/screens/boiler'],
  ['another scheme', 'http://plant-a.local/scada/screens/boiler'],
  ['another virtual folder', 'https://plant-a.local/scada2/screens/boiler'],
])('a URL with %s is an unknown code', (_description, url) => {
  expect(resolveCode(createData(), url)).toEqual({ type: 'unknown_code' });
});

test('a foreign URL that is assigned as a code resolves to its bookmark', () => {
  const value = 'https://manufacturer.test/pumps/4711';
  const codes = [createCode({ bookmarkId: 'pump', value })];

  expect(resolveCode(createData({ codes }), value)).toEqual({ type: 'bookmarked', bookmark: pump });
});

test('a link that is assigned to another bookmark matches both bookmarks', () => {
  const value = createDeepLink(boiler);
  const codes = [createCode({ bookmarkId: 'pump', value })];

  expect(resolveCode(createData({ codes }), value)).toEqual({ type: 'multiple_bookmarks', bookmarks: [boiler, pump] });
});

test('a link that is assigned to its own bookmark matches it once', () => {
  const value = createDeepLink(boiler);
  const codes = [createCode({ bookmarkId: 'boiler', value })];

  expect(resolveCode(createData({ codes }), value)).toEqual({ type: 'bookmarked', bookmark: boiler });
});

test('a URL without a bookmark belongs to the innermost virtual folder', () => {
  const data = createData({ systems: [createSystem({ id: 'root', virtualFolder: '' }), system], bookmarks: [] });

  expect(resolveCode(data, BOILER_URL)).toEqual({ type: 'not_bookmarked', target: { system, path: 'screens/boiler' } });
});

test('a URL without a bookmark matches every system with its address', () => {
  const data = createData({ systems: [system, serviceSystem], bookmarks: [] });

  expect(resolveCode(data, BOILER_URL)).toMatchObject({
    type: 'multiple_systems',
    targets: [{ system }, { system: serviceSystem }],
  });
});

test('a URL that is bookmarked on two systems matches both bookmarks', () => {
  const bookmarks = [boiler, createBookmark({ systemId: serviceSystem.id, sortIndex: 1 })];
  const data = createData({ systems: [system, serviceSystem], bookmarks });

  expect(resolveCode(data, BOILER_URL)).toEqual({ type: 'multiple_bookmarks', bookmarks });
});
