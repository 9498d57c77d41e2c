import { splitPastedAddress } from '@/scada/pastedAddress';

const OTHER_FIELDS = { scheme: 'https', port: '9000', virtualFolder: 'previous' } as const;

test.each([
  ['https://plant-a.local:8443/scada/', 'https', 'plant-a.local', '8443', 'scada'],
  [' HTTP://10.0.4.20/Web/HMI\n', 'http', '10.0.4.20', '80', 'Web/HMI'],
  ['https://[fd00::1]:1881/', 'https', '[fd00::1]', '1881', ''],
  ['https://plant-a.local/scada/Default.aspx?view=a/b#/c', 'https', 'plant-a.local', '443', 'scada'],
  ['https://plant-a.local/ui/#!/1', 'https', 'plant-a.local', '443', 'ui'],
  ['https://operator1:p@ss@plant-a.local/scada', 'https', 'plant-a.local', '443', 'scada'],
  ['https://010.0.0.1/scada', 'https', '010.0.0.1', '443', 'scada'],
  ['https://plant-a.local', 'https', 'plant-a.local', '443', 'previous'],
  ['plant-a.local:8443', 'https', 'plant-a.local', '8443', 'previous'],
  ['plant-a.local/scada', 'https', 'plant-a.local', '9000', 'scada'],
])('splits %p', (text, scheme, host, port, virtualFolder) => {
  expect(splitPastedAddress({ ...OTHER_FIELDS, host: text })).toEqual({ scheme, host, port, virtualFolder });
});

test.each(['plant-a.local', 'fd00::1', '2001:db8::8443', 'ftp://plant-a.local', 'https://', ''])(
  'leaves %p unchanged',
  (host) => {
    expect(splitPastedAddress({ ...OTHER_FIELDS, host })).toEqual({ ...OTHER_FIELDS, host });
  },
);
