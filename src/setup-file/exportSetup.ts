import type { Files } from '@/services/Files';
import type { Bookmark } from '@/store/schemas/bookmark';
import type { System } from '@/store/schemas/system';
import type { ReportProgress } from '@/utils/progress';

import {
  ABSOLUTE_PATH_PATTERN,
  FORMAT_NAME,
  FORMAT_VERSION,
  MAX_FILE_SIZE_BYTES,
  REPLACEMENT_CHARACTER,
  type SetupData,
} from './format';
import { readLayoutImage } from './images';
import type { BookmarkEntry, LayoutEntry, SetupFile, SystemEntry } from './setupFileSchema';

type ExportResult = { status: 'exported'; text: string } | { status: 'too_large' };

// The fields are listed, so that neither the login nor a field added later reaches the file.
function toSystemEntry({ id, name, scheme, host, port, virtualFolder, autoLogin }: System): SystemEntry {
  return { id, name, scheme, host, port, virtualFolder, autoLogin };
}

// A relative path can start like a URL, for example behind a proxy. An import removes the dot segment again.
function toBookmarkEntry(bookmark: Bookmark): BookmarkEntry {
  return ABSOLUTE_PATH_PATTERN.test(bookmark.path) ? { ...bookmark, path: `./${bookmark.path}` } : bookmark;
}

/** Refuses to create a file that an import would refuse for its size. */
export async function exportSetup(
  data: SetupData,
  files: Files,
  reportProgress: ReportProgress,
): Promise<ExportResult> {
  const stepCount = data.layouts.length + 1;
  const layouts: LayoutEntry[] = [];
  let imageByteCount = 0;

  await reportProgress(0);
  for (const layout of data.layouts) {
    const { id, name, width, height } = layout;
    const image = await readLayoutImage(files, layout);
    imageByteCount += image?.length ?? 0;
    // Stops before the images exhaust the memory.
    if (imageByteCount > MAX_FILE_SIZE_BYTES) return { status: 'too_large' };
    layouts.push({ id, name, width, height, image });
    await reportProgress(layouts.length / stepCount);
  }

  const file: SetupFile = {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    systems: data.systems.map(toSystemEntry),
    groups: data.groups,
    bookmarks: data.bookmarks.map(toBookmarkEntry),
    codes: data.codes,
    paneSets: data.paneSets,
    layouts,
  };
  // A scanned code can contain U+FFFD. Unescaped, an import would take it for a wrong encoding.
  const text = JSON.stringify(file, null, 2).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
  return new TextEncoder().encode(text).length > MAX_FILE_SIZE_BYTES
    ? { status: 'too_large' }
    : { status: 'exported', text };
}
