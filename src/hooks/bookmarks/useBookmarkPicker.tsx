import { useCallback } from 'react';

import { sortBookmarks } from '@/bookmarks/sortBookmarks';
import { SearchablePickerList, ShortPickerList } from '@/components/bookmarks/BookmarkPickerLists';
import { useOverlays } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import type { Bookmark } from '@/store/schemas/bookmark';

const MAX_SHORT_LIST_LENGTH = 8;

type BookmarkPickerOptions = {
  title: string;
  subtitle?: string;
  /** By default all bookmarks, in the order of the Home list. */
  bookmarks?: Bookmark[];
  onSelect: (bookmark: Bookmark) => void;
};

/** Returns `showBookmarkPicker`, which opens a sheet for choosing one bookmark. */
export function useBookmarkPicker(): (options: BookmarkPickerOptions) => void {
  const store = useStore();
  const { openOverlay } = useOverlays();

  return useCallback(
    ({ title, subtitle, bookmarks, onSelect }) => {
      const data = store.getData();
      const listedBookmarks = bookmarks ?? sortBookmarks(data.bookmarks, data.groups);
      const isShortList = listedBookmarks.length <= MAX_SHORT_LIST_LENGTH;
      const PickerList = isShortList ? ShortPickerList : SearchablePickerList;

      openOverlay({
        presentation: isShortList ? 'sheet' : 'fullSheet',
        title,
        subtitle,
        renderContent: (closeOverlay) => (
          <PickerList
            bookmarks={listedBookmarks}
            onSelect={(bookmark) => {
              closeOverlay();
              onSelect(bookmark);
            }}
          />
        ),
      });
    },
    [store, openOverlay],
  );
}
