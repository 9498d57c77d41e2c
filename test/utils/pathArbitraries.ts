import fc from 'fast-check';

import { createSystem } from '../../dev/fixtures/records';

export const PROPERTY_OPTIONS = { seed: 4711, numRuns: 2000 };

const DELIMITERS = ['/', '//', '\\', '.', '..', '@', ':', '?', '#', '&', '=', '+', ' ', '\t', '\n'];
const ESCAPES = ['%', '%2e', '%2F', '%20', '%25', '%C3%BC', '%FC'];
const NAMES = ['scada', 'boiler', 'Süd', 'other', 'plant-a.local', ':8443', 'https://', 'walkdown://'];

/** Text that is dense in the tokens that URL parsers treat specially. */
export const pathArbitrary = fc.string({
  unit: fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...DELIMITERS, ...ESCAPES, ...NAMES) },
    { weight: 1, arbitrary: fc.string({ unit: 'grapheme', maxLength: 2 }) },
  ),
});

export const systemArbitrary = fc
  .constantFrom('', 'scada', 'scada/Halle Süd')
  .map((virtualFolder) => createSystem({ virtualFolder }));
