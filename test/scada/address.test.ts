import { formatSystemAddress, parseHost, parsePort, parseVirtualFolder } from '@/scada/address';

import { createSystem } from '../../dev/fixtures/records';

test.each([
  [' Plant-A.LOCAL\n', 'plant-a.local'],
  ['\u200eplant-a\u00ad.local\u200b', 'plant-a.local'],
  ['HMI_01', 'hmi_01'],
  ['cafe', 'cafe'],
  ['10.0.4.20', '10.0.4.20'],
  ['FD00:0:0:0:0:0:0:1', '[fd00::1]'],
  ['[fd00::1]', '[fd00::1]'],
])('parseHost reads %p as %s', (text, host) => {
  expect(parseHost(text)).toEqual({ status: 'valid', host });
});

test.each([
  ['  ', 'empty'],
  ['kühlhaus.local', 'non_ascii'],
  ['010.0.0.1', 'invalid_ip_address'],
  ['10.1', 'invalid_ip_address'],
  ['10.0.0.256', 'invalid_ip_address'],
  ['fd00::1::2', 'invalid_ip_address'],
  ['plant a', 'malformed'],
  ['plant..local', 'malformed'],
  ['10,0,4,20', 'malformed'],
  ['user@plant-a.local', 'malformed'],
  ['[fd00::1', 'malformed'],
  ['fd00::1%wlan0', 'malformed'],
])('parseHost rejects %p as %s', (text, status) => {
  expect(parseHost(text)).toEqual({ status });
});

test('parseHost rejects a name of more than 253 characters', () => {
  expect(parseHost('h'.repeat(254))).toEqual({ status: 'malformed' });
});

test.each([
  ['1', 1],
  [' 8443 ', 8443],
  ['65535', 65535],
])('parsePort reads %p as %d', (text, expected) => {
  expect(parsePort(text)).toBe(expected);
});

test.each(['', '0', '65536', '-1', '44.3', '1e3', '0x50', '80a'])('parsePort rejects %p', (text) => {
  expect(parsePort(text)).toBeNull();
});

test.each([
  ['/scada/', 'scada'],
  [' / ', ''],
  ['\\Web\\Line 1\\', 'Web/Line 1'],
  ['web//hmi.v2', 'web/hmi.v2'],
])('parseVirtualFolder reads %p as %p', (text, expected) => {
  expect(parseVirtualFolder(text)).toBe(expected);
});

test.each(['scada?x=1', 'scada#top', 'scada/..', '%2E%2e/x', './scada', 'sca\tda', 'https://plant-a.local/scada'])(
  'parseVirtualFolder rejects %p',
  (text) => {
    expect(parseVirtualFolder(text)).toBeNull();
  },
);

test.each([
  [{}, 'plant-a.local/scada'],
  [{ port: 8443, virtualFolder: '' }, 'plant-a.local:8443'],
  [{ scheme: 'http', port: 80 }, 'http://plant-a.local/scada'],
  [{ scheme: 'http', port: 443 }, 'http://plant-a.local:443/scada'],
] as const)('formatSystemAddress with %j gives %s', (overrides, expected) => {
  expect(formatSystemAddress(createSystem(overrides))).toBe(expected);
});
