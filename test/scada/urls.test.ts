import fc from 'fast-check';

import {
  extractBookmarkPath,
  formatBookmarkPath,
  isSameUrl,
  isSystemUrl,
  normalizeBookmarkPath,
  resolveBookmarkUrl,
} from '@/scada/urls';

import { createSystem } from '../../dev/fixtures/records';
import { pathArbitrary, PROPERTY_OPTIONS, systemArbitrary } from '../utils/pathArbitraries';

const system = createSystem();

describe('resolveBookmarkUrl', () => {
  test.each(['screens/boiler', '?viewName=A', '#!/1', 'boiler?x=1#t'])('appends %s to the virtual folder', (path) => {
    expect(resolveBookmarkUrl(system, path)).toBe(`https://plant-a.local:443/scada/${path}`);
  });

  test('writes no double slash for an empty virtual folder', () => {
    expect(resolveBookmarkUrl({ ...system, virtualFolder: '' }, '/boiler')).toBe('https://plant-a.local:443/boiler');
  });

  test('never leaves the origin', () => {
    const rootSystem = createSystem({ virtualFolder: '' });
    const examples = ['//other', '@other', '\\other', '..'].map((path) => [rootSystem, path]);

    fc.assert(
      fc.property(systemArbitrary, pathArbitrary, (address, path) => {
        expect(new URL(resolveBookmarkUrl(address, path)).origin).toBe('https://plant-a.local');
      }),
      { ...PROPERTY_OPTIONS, examples },
    );
  });
});

describe('extractBookmarkPath', () => {
  test.each([
    ['https://plant-a.local/scada/boiler?x=1#t', 'boiler?x=1#t'],
    ['https://PLANT-A.local:443/scada/boiler', 'boiler'],
    ['https://plant-a.local/scada', ''],
    ['https://operator1:secret@plant-a.local/scada/boiler', 'boiler'],
  ])('converts %s to "%s"', (url, expectedPath) => {
    expect(extractBookmarkPath(system, url)).toBe(expectedPath);
  });

  test.each(['https://plant-a.local/scada2/x', 'https://plant-a.local/', 'https://other/scada/x', 'boiler'])(
    'returns null for %s',
    (url) => {
      expect(extractBookmarkPath(system, url)).toBeNull();
    },
  );

  test('preserves an empty first segment', () => {
    const url = 'https://plant-a.local/scada//boiler';

    expect(new URL(resolveBookmarkUrl(system, extractBookmarkPath(system, url))).href).toBe(url);
  });
});

describe('normalizeBookmarkPath', () => {
  test.each([
    ['/screens/boiler', 'screens/boiler'],
    ['screens\\boiler', 'screens/boiler'],
    ['screens/../kpi/./shift', 'kpi/shift'],
    ['Kessel Süd', 'Kessel%20S%C3%BCd'],
    ['Kessel%20S%C3%BCd', 'Kessel%20S%C3%BCd'],
  ])('converts %s to %s', (path, expectedPath) => {
    expect(normalizeBookmarkPath(system, path)).toBe(expectedPath);
  });

  test.each(['..', '../admin', '%2e%2E/admin', 'a\\..\\..\\admin', '../scada2/x'])('returns null for %s', (path) => {
    expect(normalizeBookmarkPath(system, path)).toBeNull();
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(systemArbitrary, pathArbitrary, (address, input) => {
        const path = normalizeBookmarkPath(address, input);
        fc.pre(path !== null);

        expect(normalizeBookmarkPath(address, path)).toBe(path);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatBookmarkPath', () => {
  test('decodes spaces and non-ASCII letters', () => {
    expect(formatBookmarkPath('Kessel%20S%C3%BCd')).toBe('Kessel Süd');
  });

  test.each([
    ['reserved characters', 'a%2Fb%3Fc%23d%2541'],
    ['Latin-1 bytes', 'S%FCd'],
    ['a direction override', 'a%E2%80%AEb'],
    ['a trailing space', 'boiler%20'],
  ])('does not decode %s', (_description, path) => {
    expect(formatBookmarkPath(path)).toBe(path);
  });
});

test.each([
  'http://plant-a.local/scada',
  'https://plant-a.local:8443/scada',
  'https://plant-a.local.example/scada',
  'https://plant-a.local@other/scada',
  'blob:https://plant-a.local/1',
])('isSystemUrl rejects %s', (url) => {
  expect(isSystemUrl(system, url)).toBe(false);
});

test('isSameUrl ignores a default port and an unescaped space', () => {
  expect(isSameUrl('https://plant-a.local:443/a b', 'https://plant-a.local/a%20b')).toBe(true);
});

test('isSameUrl distinguishes fragments', () => {
  expect(isSameUrl('https://plant-a.local/#!/1', 'https://plant-a.local/#!/2')).toBe(false);
});
