import type { Bookmark } from '@/store/schemas/bookmark';
import type { Group } from '@/store/schemas/group';

import type { BookmarkSection } from './sortBookmarks';

export type HeaderItem = {
  type: 'header';
  key: string;
  group: Group | null;
  bookmarkCount: number;
  isCollapsed: boolean;
};

/** One line of the list, with a bookmark for each column. */
export type RowItem = { type: 'row'; key: string; bookmarks: Bookmark[]; isFirst: boolean; isLast: boolean };

export type HomeListItem = HeaderItem | RowItem;

/** Flattens `sections` for a recycling list. */
export function createHomeListItems(
  sections: BookmarkSection[],
  collapsedGroupIds: (string | null)[],
  columnCount: number,
): HomeListItem[] {
  const items: HomeListItem[] = [];

  for (const { group, bookmarks } of sections) {
    const groupId = group?.id ?? null;
    const isCollapsed = collapsedGroupIds.includes(groupId);
    items.push({ type: 'header', key: `header:${groupId}`, group, bookmarkCount: bookmarks.length, isCollapsed });
    if (isCollapsed) continue;

    for (let startIndex = 0; startIndex < bookmarks.length; startIndex += columnCount) {
      const endIndex = startIndex + columnCount;
      items.push({
        type: 'row',
        key: `row:${bookmarks[startIndex]?.id}`,
        bookmarks: bookmarks.slice(startIndex, endIndex),
        isFirst: startIndex === 0,
        isLast: endIndex >= bookmarks.length,
      });
    }
  }
  return items;
}
