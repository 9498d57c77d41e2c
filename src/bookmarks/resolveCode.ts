import { extractBookmarkPath } from '@/scada/urls';
import type { AppData } from '@/store/schemas/appData';
import type { Bookmark } from '@/store/schemas/bookmark';

import { findBookmarksByCode } from './codes';
import { isDeepLink } from './deepLinks';
import { findTargetBookmark, type LinkResolution, type LinkTarget, resolveDeepLink } from './resolveDeepLink';
import { sortBookmarks } from './sortBookmarks';

type CodeResolution = LinkResolution | { type: 'multiple_bookmarks'; bookmarks: Bookmark[] } | { type: 'unknown_code' };

/** Systems can share an origin, so a URL can belong to several. */
function findUrlTargets({ systems }: AppData, url: string): LinkTarget[] {
  return systems.flatMap((system) => {
    const path = extractBookmarkPath(system, url);
    return path === null ? [] : { system, path };
  });
}

/** A link can also be assigned as a code, and then matches both the assigned bookmarks and `linkedBookmarks`. */
function resolveBookmarks(data: AppData, value: string, linkedBookmarks: Bookmark[]): CodeResolution | null {
  const bookmarks = [...new Set([...findBookmarksByCode(data, value), ...linkedBookmarks])];
  if (bookmarks.length > 1) return { type: 'multiple_bookmarks', bookmarks: sortBookmarks(bookmarks, data.groups) };
  return bookmarks[0] ? { type: 'bookmarked', bookmark: bookmarks[0] } : null;
}

/** With nested virtual folders, a URL belongs to the innermost one. */
function resolveUrlTargets(candidates: LinkTarget[]): CodeResolution {
  const maxLength = Math.max(...candidates.map(({ system }) => system.virtualFolder.length));
  const targets = candidates.filter(({ system }) => system.virtualFolder.length === maxLength);
  if (targets.length > 1) return { type: 'multiple_systems', targets };
  return targets[0] ? { type: 'not_bookmarked', target: targets[0] } : { type: 'unknown_code' };
}

export function resolveCode(data: AppData, value: string): CodeResolution {
  if (isDeepLink(value)) {
    const resolution = resolveDeepLink(data, value);
    return resolveBookmarks(data, value, resolution.type === 'bookmarked' ? [resolution.bookmark] : []) ?? resolution;
  }

  const targets = findUrlTargets(data, value);
  const linkedBookmarks = targets.flatMap((target) => findTargetBookmark(data, target) ?? []);
  return resolveBookmarks(data, value, linkedBookmarks) ?? resolveUrlTargets(targets);
}
