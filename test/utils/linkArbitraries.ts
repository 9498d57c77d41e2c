import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 4711, numRuns: 2000 };

const DELIMITERS = ['/', '//', '\\', '&', '#', '?', '=', '%', '+', '@', ':', ' ', '\t', '\n'];
const SEGMENTS = ['.', '..', '../', '%2e%2e', '%2F', 'https://', 'other.test', 'screens', 'Kühler', '泵'];

/** Paths that are dense in URL syntax, mixed with arbitrary Unicode. */
export const pathArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...DELIMITERS),
    fc.constantFrom(...SEGMENTS),
    fc.string({ unit: 'binary', maxLength: 2 }),
  ),
});
