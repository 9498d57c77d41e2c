import { toServerUrl } from '../../../dev/scada-server/sampleHosts';

const SERVER_ORIGIN = 'http://127.0.0.1:8090';

test.each(['https://plant-a.local', 'https://plant-a.local:443', 'https://ww-hmi.local:8443'])(
  'toServerUrl replaces the origin %s and keeps the rest of the URL',
  (origin) => {
    expect(toServerUrl(`${origin}/scada/boiler?unit=1#trend`, SERVER_ORIGIN)).toBe(
      `${SERVER_ORIGIN}/scada/boiler?unit=1#trend`,
    );
  },
);

test('toServerUrl keeps a path that starts with two slashes on the server', () => {
  expect(toServerUrl('https://plant-a.local//other.test/', SERVER_ORIGIN)).toBe(`${SERVER_ORIGIN}//other.test/`);
});

test.each([
  'https://other.test/scada',
  'http://plant-a.local/scada',
  'https://ww-hmi.local/hmi',
  'https://plant-a.local@other.test/',
  'blob:https://plant-a.local/1',
  'plant-a.local',
])('toServerUrl returns null for %s', (url) => {
  expect(toServerUrl(url, SERVER_ORIGIN)).toBeNull();
});
