import fc from 'fast-check';

import { createDeepLink } from '@/bookmarks/deepLinks';
import { formatPathInput, parsePathInput } from '@/bookmarks/pathInput';
import { normalizeBookmarkPath, resolveBookmarkUrl } from '@/scada/urls';

import { createSystem } from '../../dev/fixtures/records';
import { pathArbitrary, PROPERTY_OPTIONS, systemArbitrary } from '../utils/pathArbitraries';

const plantA = createSystem();
const waterWorks = createSystem({ id: 'water-works', host: 'ww-hmi.local', port: 8443, virtualFolder: 'hmi' });
const systems = [plantA, waterWorks];

test.each([
  ['screens/boiler', 'screens/boiler'],
  ['', ''],
  [' \u200Bscreens/boiler\n', 'screens/boiler'],
  ['/screens/boiler', 'screens/boiler'],
  ['screens\\boiler', 'screens/boiler'],
  ['/scada/boiler?x=1#t', 'boiler?x=1#t'],
  ['\\scada\\boiler', 'boiler'],
  ['/scada/scada/boiler', 'scada/boiler'],
  ['scada2/x', 'scada2/x'],
  ['index.html?viewName=A', 'index.html?viewName=A'],
  ['#!/1', '#!/1'],
  ['Kessel Süd', 'Kessel%20S%C3%BCd'],
  ['Kessel%20S%C3%BCd', 'Kessel%20S%C3%BCd'],
  ['load 100%', 'load%20100%25'],
  ['view?source=https://other/x', 'view?source=https://other/x'],
  ['https://plant-a.local:443/scada/boiler?x=1#t', 'boiler?x=1#t'],
  ['HTTPS://Plant-A.local/scada/boiler', 'boiler'],
  ['plant-a.local/scada/boiler', 'boiler'],
  ['//plant-a.local/scada/boiler', 'boiler'],
  ['walkdown://open?system=plant-a&path=screens%2Fboiler', 'screens/boiler'],
])('parsePathInput reads %j as %j', (text, expectedPath) => {
  expect(parsePathInput(text, systems, plantA.id)).toEqual({ status: 'valid', system: plantA, path: expectedPath });
});

test.each([
  ['scada/boiler', 'repeated_virtual_folder'],
  ['../admin', 'outside_virtual_folder'],
  ['/scada/../admin', 'outside_virtual_folder'],
  ['https://plant-a.local/scada2/x', 'outside_virtual_folder'],
  ['walkdown://open?system=plant-a&path=..%2Fadmin', 'outside_virtual_folder'],
  ['http://plant-a.local/scada/boiler', 'unknown_origin'],
  ['plant-a.local:8080/scada/boiler', 'unknown_origin'],
  ['10.0.0.5/scada/boiler', 'unknown_origin'],
  ['//other/boiler', 'unknown_origin'],
  ['ftp://plant-a.local/scada/boiler', 'unknown_origin'],
  ['walkdown://open?system=other&path=x', 'unknown_link_system'],
  ['walkdown://open?path=x', 'malformed_link'],
  ['screens/boiler\nscreens/filler', 'multiple_lines'],
  ['Boiler 2: https://plant-a.local/scada/boiler', 'surrounding_text'],
  ['"https://plant-a.local/scada/boiler"', 'surrounding_text'],
])('parsePathInput rejects %j as %s', (text, expectedStatus) => {
  expect(parsePathInput(text, systems, plantA.id).status).toBe(expectedStatus);
});

test('the length limit applies to the encoded path', () => {
  expect(parsePathInput('ü'.repeat(334), systems, plantA.id).status).toBe('too_long');
});

test.each([
  'https://ww-hmi.local:8443/hmi/pumps',
  'ww-hmi.local:8443/hmi/pumps',
  'walkdown://open?system=water-works&path=pumps',
])('%s selects its own system', (text) => {
  expect(parsePathInput(text, systems, plantA.id)).toEqual({ status: 'valid', system: waterWorks, path: 'pumps' });
});

test('a relative path requires a selected system', () => {
  expect(parsePathInput('screens/boiler', systems, '').status).toBe('system_required');
});

describe('a URL that two systems share', () => {
  const serviceLogin = createSystem({ id: 'plant-a-service' });
  const url = 'https://plant-a.local/scada/boiler';

  test('keeps the selected system', () => {
    expect(parsePathInput(url, [...systems, serviceLogin], serviceLogin.id).system).toBe(serviceLogin);
  });

  test('is ambiguous if neither is selected', () => {
    expect(parsePathInput(url, [...systems, serviceLogin], waterWorks.id).status).toBe('ambiguous_system');
  });
});

test('no accepted path, URL or link resolves outside the virtual folder', () => {
  const textArbitrary = pathArbitrary.chain((path) =>
    fc.constantFrom(path, `https://plant-a.local${path}`, createDeepLink({ systemId: 'plant-a', path })),
  );

  fc.assert(
    fc.property(systemArbitrary, textArbitrary, (system, text) => {
      const result = parsePathInput(text, [system], system.id);
      fc.pre(result.status === 'valid');

      const baseUrl = new URL(resolveBookmarkUrl(system, '')).href;
      expect(new URL(resolveBookmarkUrl(system, result.path)).href.slice(0, baseUrl.length)).toBe(baseUrl);
    }),
    PROPERTY_OPTIONS,
  );
});

test('parsePathInput reads the result of formatPathInput as the stored path', () => {
  fc.assert(
    fc.property(systemArbitrary, pathArbitrary, (system, input) => {
      const path = normalizeBookmarkPath(system, input);
      fc.pre(path !== null);

      const text = formatPathInput(path, [system], system);
      expect(parsePathInput(text, [system], system.id)).toEqual({ status: 'valid', system, path });
    }),
    PROPERTY_OPTIONS,
  );
});
