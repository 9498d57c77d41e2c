import { useMemo } from 'react';

import { sortBookmarks } from '@/bookmarks/sortBookmarks';
import { useStoreValue } from '@/contexts/StoreContext';
import type { Bookmark } from '@/store/schemas/bookmark';

/** All bookmarks, in the order of the Home list. */
export function useSortedBookmarks(): Bookmark[] {
  const bookmarks = useStoreValue((data) => data.bookmarks);
  const groups = useStoreValue((data) => data.groups);
  return useMemo(() => sortBookmarks(bookmarks, groups), [bookmarks, groups]);
}
