import { createId } from '@/utils/createId';
import { findRecord, patchRecord, upsertRecord } from '@/utils/records';

import type { Store } from './createStore';
import { omitBookmarks } from './omitBookmarks';
import type { Bookmark } from './schemas/bookmark';
import type { BookmarkCode, CodeInput } from './schemas/bookmarkCode';
import { applySortOrder, getNextSortIndex } from './sortOrder';

export type BookmarkInput = Omit<Bookmark, 'id' | 'sortIndex' | 'updatedAt'> & { codes: CodeInput[] };

/** A bookmark keeps its position while it stays in its group, and is appended to any other group. */
function getSortIndex(bookmarks: Bookmark[], bookmarkId: string, groupId: string | null): number {
  const bookmark = findRecord(bookmarks, bookmarkId);
  return bookmark?.groupId === groupId ? bookmark.sortIndex : getNextSortIndex(bookmarks);
}

function replaceCodes(codes: BookmarkCode[], bookmarkId: string, inputs: CodeInput[]): BookmarkCode[] {
  const previousCodes = codes.filter((code) => code.bookmarkId === bookmarkId);
  const nextCodes = inputs.map(({ value, format }) => {
    const id = previousCodes.find((code) => code.value === value)?.id ?? createId();
    return { id, bookmarkId, value, format };
  });
  return [...codes.filter((code) => code.bookmarkId !== bookmarkId), ...nextCodes];
}

/** Creates or replaces the bookmark and its codes in one write. A code whose value is unchanged keeps its id. */
export function saveBookmark(store: Store, bookmarkId: string, { codes, ...fields }: BookmarkInput): void {
  store.updateData((data) => ({
    bookmarks: upsertRecord(data.bookmarks, {
      ...fields,
      id: bookmarkId,
      sortIndex: getSortIndex(data.bookmarks, bookmarkId, fields.groupId),
      updatedAt: new Date().toISOString(),
    }),
    codes: replaceCodes(data.codes, bookmarkId, codes),
  }));
}

export function moveBookmarkToGroup(store: Store, bookmarkId: string, groupId: string | null): void {
  store.updateData(({ bookmarks }) => ({
    bookmarks: patchRecord(bookmarks, bookmarkId, {
      groupId,
      sortIndex: getSortIndex(bookmarks, bookmarkId, groupId),
      updatedAt: new Date().toISOString(),
    }),
  }));
}

/** `orderedIds` lists all bookmarks of one group. */
export function reorderBookmarks(store: Store, orderedIds: string[]): void {
  store.updateData(({ bookmarks }) => ({ bookmarks: applySortOrder(bookmarks, orderedIds) }));
}

export function deleteBookmark(store: Store, bookmarkId: string): void {
  store.updateData((data) => omitBookmarks(data, new Set([bookmarkId])));
}
