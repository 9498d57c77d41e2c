import type { Bookmark } from '@/store/schemas/bookmark';
import type { Group } from '@/store/schemas/group';
import { sortRecords } from '@/store/sortOrder';

/** `group` is null for "Ungrouped". */
export type BookmarkSection = { group: Group | null; bookmarks: Bookmark[] };

/** The groups that have bookmarks, in the user's order, with "Ungrouped" last. */
export function groupBookmarks(bookmarks: readonly Bookmark[], groups: readonly Group[]): BookmarkSection[] {
  const ungroupedSection: BookmarkSection = { group: null, bookmarks: [] };
  const sectionsByGroupId = new Map<string | null, BookmarkSection>(
    sortRecords(groups).map((group) => [group.id, { group, bookmarks: [] }]),
  );

  for (const bookmark of sortRecords(bookmarks)) {
    const section = sectionsByGroupId.get(bookmark.groupId) ?? ungroupedSection;
    section.bookmarks.push(bookmark);
  }
  return [...sectionsByGroupId.values(), ungroupedSection].filter((section) => section.bookmarks.length > 0);
}

/** Returns `bookmarks` in the order of the Home list. */
export function sortBookmarks(bookmarks: readonly Bookmark[], groups: readonly Group[]): Bookmark[] {
  return groupBookmarks(bookmarks, groups).flatMap((section) => section.bookmarks);
}
