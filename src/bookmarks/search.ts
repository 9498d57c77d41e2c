import { formatBookmarkPath } from '@/scada/urls';
import type { AppData } from '@/store/schemas/appData';
import type { Bookmark } from '@/store/schemas/bookmark';
import { indexRecords } from '@/utils/records';

import { getCodeKey, normalizeCodeValue } from './codes';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

type SearchableData = Pick<AppData, 'bookmarks' | 'groups' | 'systems' | 'codes'>;

type SearchEntry = { bookmark: Bookmark; text: string };

/** Removes letter case and accents. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđı]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

function createSearchIndex({ bookmarks, groups, systems, codes }: SearchableData): SearchEntry[] {
  const groupsById = indexRecords(groups);
  const systemsById = indexRecords(systems);
  const codeTextByBookmarkId = new Map<string, string>();
  for (const { bookmarkId, value } of codes) {
    codeTextByBookmarkId.set(bookmarkId, `${codeTextByBookmarkId.get(bookmarkId) ?? ''} ${getCodeKey(value)}`);
  }

  return bookmarks.map((bookmark) => {
    const fields = new Set([
      bookmark.title,
      bookmark.path,
      formatBookmarkPath(bookmark.path),
      bookmark.groupId && groupsById.get(bookmark.groupId)?.name,
      systemsById.get(bookmark.systemId)?.name,
      codeTextByBookmarkId.get(bookmark.id),
    ]);
    return { bookmark, text: normalizeSearchText([...fields].join(' ')) };
  });
}

/**
 * Returns a function that finds the bookmarks whose title, path, group, system and codes together contain every
 * word of `query`. The first query that has a word builds the index, so that it does not delay the start of the app.
 */
export function createBookmarkSearch(data: SearchableData): (query: string) => Bookmark[] {
  let searchIndex: SearchEntry[] | undefined;

  return (query) => {
    // A keyboard-wedge scanner can type into the search field.
    const words = normalizeSearchText(normalizeCodeValue(query)).match(/\S+/g);
    if (!words) return data.bookmarks;

    searchIndex ??= createSearchIndex(data);
    let matches = searchIndex;
    for (const word of new Set(words)) matches = matches.filter(({ text }) => text.includes(word));
    return matches.map(({ bookmark }) => bookmark);
  };
}
