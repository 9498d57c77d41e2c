import type { AppData } from '@/store/schemas/appData';
import type { Bookmark } from '@/store/schemas/bookmark';
import type { BookmarkCode } from '@/store/schemas/bookmarkCode';

const GS1_SEPARATOR = '\u001D';
/** ISO/IEC 15424 symbology identifiers, which some decoders prepend: "]C1" for GS1-128, "]d2" for GS1 DataMatrix. */
const SYMBOLOGY_PREFIX_PATTERN = /^(\s*\][A-Za-z]\d)+/;
const UPC_A_PATTERN = /^\d{12}$/;

/** Bookmark ids by code key. */
type CodeIndex = Map<string, string[]>;

// Collections are immutable, so an index is valid for as long as its array exists.
const codeIndexCache = new WeakMap<readonly BookmarkCode[], CodeIndex>();

/** Removes the characters that depend on the decoder and not on the label. */
export function normalizeCodeValue(value: string): string {
  return value.replaceAll(GS1_SEPARATOR, '').replace(SYMBOLOGY_PREFIX_PATTERN, '').trim().normalize();
}

/** Two values belong to the same label if their keys are equal. */
export function getCodeKey(value: string): string {
  const normalizedValue = normalizeCodeValue(value);
  // UPC-A is EAN-13 with a leading zero, which the decoders omit and a printed label can show.
  return UPC_A_PATTERN.test(normalizedValue) ? `0${normalizedValue}` : normalizedValue;
}

function createCodeIndex(codes: readonly BookmarkCode[]): CodeIndex {
  const index: CodeIndex = new Map();
  for (const { value, bookmarkId } of codes) {
    const key = getCodeKey(value);
    const bookmarkIds = index.get(key);
    if (bookmarkIds) bookmarkIds.push(bookmarkId);
    else index.set(key, [bookmarkId]);
  }
  return index;
}

export function findBookmarksByCode(
  { bookmarks, codes }: Pick<AppData, 'bookmarks' | 'codes'>,
  value: string,
): Bookmark[] {
  const index = codeIndexCache.get(codes) ?? createCodeIndex(codes);
  codeIndexCache.set(codes, index);

  const bookmarkIds = new Set(index.get(getCodeKey(value)));
  return bookmarks.filter(({ id }) => bookmarkIds.has(id));
}
