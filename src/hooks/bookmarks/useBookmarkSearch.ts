import { useMemo } from 'react';

import { createBookmarkSearch } from '@/bookmarks/search';
import { useStoreValue } from '@/contexts/StoreContext';
import type { Bookmark } from '@/store/schemas/bookmark';

/** Returns those of `bookmarks` that match `query`, in the same order. A blank query matches all. */
export function useBookmarkSearch(bookmarks: Bookmark[], query: string): Bookmark[] {
  const groups = useStoreValue((data) => data.groups);
  const systems = useStoreValue((data) => data.systems);
  const codes = useStoreValue((data) => data.codes);
  const searchBookmarks = useMemo(
    () => createBookmarkSearch({ bookmarks, groups, systems, codes }),
    [bookmarks, groups, systems, codes],
  );

  return useMemo(() => searchBookmarks(query), [searchBookmarks, query]);
}
