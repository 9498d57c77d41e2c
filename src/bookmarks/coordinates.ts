export const MAX_DEGREES = { lat: 90, lng: 180 };

const MAX_TEXT_LENGTH = 100;
/** About 1 cm. */
const FRACTION_DIGIT_COUNT = 7;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const DECIMAL_DEGREES = `${NUMBER} ?°?`;
const DEGREES_AND_MINUTES = String.raw`\d+ ?° ?${NUMBER} ?'?`;
const DEGREES_MINUTES_AND_SECONDS = String.raw`\d+ ?° ?\d+ ?' ?${NUMBER} ?"?`;
const ANGLE = `(?:[+-] ?)?(?:${DECIMAL_DEGREES}|${DEGREES_AND_MINUTES}|${DEGREES_MINUTES_AND_SECONDS})`;
const COORDINATE_PATTERN = new RegExp(`^(?:[NSEWO] ?${ANGLE}|${ANGLE} ?[NSEWO]?)$`);
const HEMISPHERE_PATTERNS = { lat: /[NS]/, lng: /[EWO]/ };

export type Axis = keyof typeof MAX_DEGREES;
export type CoordinateTexts = Record<Axis, string>;

type CoordinateResult =
  | { status: 'valid'; degrees: number }
  | { status: 'missing' | 'malformed' | 'ambiguous_pair' | 'out_of_range' | 'minutes_out_of_range' }
  | { status: 'ambiguous_hemisphere' | 'sign_with_hemisphere' | 'wrong_axis' };

/** Replaces the typographic characters that maps, encyclopedias and keyboards produce. */
function normalizeSymbols(text: string): string {
  return text
    .replace(/[()[\]\p{Cf}]/gu, '')
    .replace(/[\u2010-\u2015−]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/[,;] ?$/, '')
    .trim()
    .toUpperCase();
}

/** Every way to read `text` as two coordinates. "48,137" is one coordinate with a decimal comma. */
function findPairs(text: string): CoordinateTexts[] {
  if (text.length > MAX_TEXT_LENGTH || COORDINATE_PATTERN.test(text)) return [];

  return Array.from(text.matchAll(/ ?[,;/] ?| /g)).flatMap((separator) => {
    const first = text.slice(0, separator.index);
    const second = text.slice(separator.index + separator[0].length);
    if (!COORDINATE_PATTERN.test(first) || !COORDINATE_PATTERN.test(second)) return [];
    return HEMISPHERE_PATTERNS.lng.test(first) ? { lat: second, lng: first } : { lat: first, lng: second };
  });
}

/** Distributes a pair in either text to both. Texts without an unambiguous pair are returned unchanged. */
export function splitCoordinatePair(texts: CoordinateTexts): CoordinateTexts {
  const [pair, ...otherPairs] = [texts.lat, texts.lng].flatMap((text) => findPairs(normalizeSymbols(text)));
  return pair && otherPairs.length === 0 ? pair : texts;
}

function parseAngle(text: string, axis: Axis): CoordinateResult {
  const numbers = text.replace(',', '.').match(/[\d.]+/g) ?? [];
  const [degrees = 0, minutes = 0, seconds = 0] = numbers.map(Number);
  if (minutes >= 60 || seconds >= 60) return { status: 'minutes_out_of_range' };

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (magnitude > MAX_DEGREES[axis]) return { status: 'out_of_range' };
  return { status: 'valid', degrees: Number(formatCoordinate(/[-SW]/.test(text) ? -magnitude : magnitude)) };
}

/** Reads decimal degrees, or degrees with minutes and seconds, with a sign or a hemisphere letter. */
export function parseCoordinate(input: string, axis: Axis, language: string): CoordinateResult {
  const text = normalizeSymbols(input);
  if (text === '') return { status: 'missing' };
  if (!COORDINATE_PATTERN.test(text)) return { status: findPairs(text).length > 1 ? 'ambiguous_pair' : 'malformed' };
  if (HEMISPHERE_PATTERNS[axis === 'lat' ? 'lng' : 'lat'].test(text)) return { status: 'wrong_axis' };
  if (HEMISPHERE_PATTERNS[axis].test(text) && /[+-]/.test(text)) return { status: 'sign_with_hemisphere' };
  // "O" is east in German, and west in French, Spanish and Italian.
  if (text.includes('O') && language !== 'de') return { status: 'ambiguous_hemisphere' };
  return parseAngle(text, axis);
}

/** Decimal notation without trailing zeros. `String` would write a small value with an exponent. */
export function formatCoordinate(degrees: number | null): string {
  return degrees === null ? '' : degrees.toFixed(FRACTION_DIGIT_COUNT).replace(/\.?0+$/, '');
}
