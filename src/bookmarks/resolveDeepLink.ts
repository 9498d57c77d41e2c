import { normalizeBookmarkPath } from '@/scada/urls';
import type { AppData } from '@/store/schemas/appData';
import type { Bookmark } from '@/store/schemas/bookmark';
import type { System } from '@/store/schemas/system';
import { findRecord } from '@/utils/records';

import { parseDeepLink } from './deepLinks';

/** `path` is normalized, like the path of a stored bookmark. */
export type LinkTarget = { system: System; path: string };

export type LinkError = 'malformed' | 'unknown_system' | 'outside_system';

export type LinkResolution =
  | { type: 'bookmarked'; bookmark: Bookmark }
  | { type: 'not_bookmarked'; target: LinkTarget }
  /** A URL of several systems that have the same address. */
  | { type: 'multiple_systems'; targets: LinkTarget[] }
  | { type: 'invalid_link'; error: LinkError };

export function findTargetBookmark({ bookmarks }: AppData, { system, path }: LinkTarget): Bookmark | undefined {
  return bookmarks.find((bookmark) => bookmark.systemId === system.id && bookmark.path === path);
}

export function resolveDeepLink(data: AppData, text: string): LinkResolution {
  const link = parseDeepLink(text);
  if (!link) return { type: 'invalid_link', error: 'malformed' };

  const system = findRecord(data.systems, link.systemId);
  if (!system) return { type: 'invalid_link', error: 'unknown_system' };

  const path = normalizeBookmarkPath(system, link.path);
  if (path === null) return { type: 'invalid_link', error: 'outside_system' };

  const target = { system, path };
  const bookmark = findTargetBookmark(data, target);
  return bookmark ? { type: 'bookmarked', bookmark } : { type: 'not_bookmarked', target };
}
