import { useMemo } from 'react';

import { createHomeListItems, type HomeListItem } from '@/bookmarks/homeListItems';
import { groupBookmarks } from '@/bookmarks/sortBookmarks';
import { useStoreValue } from '@/contexts/StoreContext';

import { useBookmarkSearch } from './useBookmarkSearch';

/** A search expands every group, so that no match is hidden. */
export function useHomeListItems(query: string, columnCount: number): { items: HomeListItem[]; isSearching: boolean } {
  const bookmarks = useStoreValue((data) => data.bookmarks);
  const groups = useStoreValue((data) => data.groups);
  const collapsedGroupIds = useStoreValue((data) => data.viewState.collapsedGroupIds);
  const matches = useBookmarkSearch(bookmarks, query);
  const isSearching = query.trim() !== '';

  const items = useMemo(
    () => createHomeListItems(groupBookmarks(matches, groups), isSearching ? [] : collapsedGroupIds, columnCount),
    [matches, groups, isSearching, collapsedGroupIds, columnCount],
  );
  return { items, isSearching };
}
