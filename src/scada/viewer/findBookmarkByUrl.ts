import type { Bookmark } from '@/store/schemas/bookmark';
import type { System } from '@/store/schemas/system';

import { extractBookmarkPath } from '../urls';

export function findBookmarkByUrl(bookmarks: readonly Bookmark[], system: System, url: string): Bookmark | undefined {
  const path = extractBookmarkPath(system, url);
  return bookmarks.find((bookmark) => bookmark.systemId === system.id && bookmark.path === path);
}
