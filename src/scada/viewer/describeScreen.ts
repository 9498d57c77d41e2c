import type { Bookmark } from '@/store/schemas/bookmark';
import type { System } from '@/store/schemas/system';

import { extractBookmarkPath, isSystemUrl, parseUrl } from '../urls';
import { classifyNavigation } from './classifyNavigation';
import { findBookmarkByUrl } from './findBookmarkByUrl';
import { isRequestedScreen } from './isRequestedScreen';
import type { ViewerState } from './viewerState';

export type ScreenDescription = {
  title: string;
  /** The bookmark of the displayed screen. */
  bookmark: Bookmark | undefined;
  /** The path for a new bookmark, or null if the page is outside the virtual folder. */
  path: string | null;
  /** The host of a page that does not belong to the system. */
  otherHost: string | null;
};

/** Names what is displayed, so that a bookmark's title never stands above another screen. */
export function describeScreen(
  { page, history }: ViewerState,
  system: System,
  bookmarks: readonly Bookmark[],
  openedBookmark: Bookmark | undefined,
): ScreenDescription {
  const requestedUrl = history.at(-1) ?? '';
  const isElsewhere = page !== null && !page.hasLoginForm && !isRequestedScreen(page.url, requestedUrl);
  const url = isElsewhere ? page.url : requestedUrl;
  const bookmark =
    findBookmarkByUrl(openedBookmark ? [openedBookmark] : [], system, url) ?? findBookmarkByUrl(bookmarks, system, url);
  const isOtherOrigin = page !== null && classifyNavigation(page.url) === 'web' && !isSystemUrl(system, page.url);

  return {
    title: bookmark?.title ?? (page?.title.trim() || system.name),
    bookmark,
    path: extractBookmarkPath(system, url),
    otherHost: isOtherOrigin ? (parseUrl(page.url)?.host ?? null) : null,
  };
}
