import type { Bookmark } from '@/store/schemas/bookmark';

import type { PinPosition } from './geometry';

export type LayoutPin = PinPosition & { layoutId: string };

export type PinnedBookmark = Bookmark & LayoutPin;

/** New pins by bookmark id. null removes the pin. */
export type PinChanges = ReadonlyMap<string, LayoutPin | null>;

export const NO_PIN = { layoutId: null, pinX: null, pinY: null };

export function isPinned(bookmark: Bookmark): bookmark is PinnedBookmark {
  return bookmark.layoutId !== null && bookmark.pinX !== null && bookmark.pinY !== null;
}

export function getPinnedBookmarks(bookmarks: readonly Bookmark[], layoutId: string): PinnedBookmark[] {
  return bookmarks.filter(isPinned).filter((bookmark) => bookmark.layoutId === layoutId);
}

export function applyPinChanges(bookmarks: readonly Bookmark[], changes: PinChanges): Bookmark[] {
  const updatedAt = new Date().toISOString();
  return bookmarks.map((bookmark) =>
    changes.has(bookmark.id) ? { ...bookmark, ...(changes.get(bookmark.id) ?? NO_PIN), updatedAt } : bookmark,
  );
}
