import type { Files } from '@/services/Files';
import type { Layout } from '@/store/schemas/layout';
import { createId } from '@/utils/createId';
import type { ReportProgress } from '@/utils/progress';
import { findRecord } from '@/utils/records';

import { getImageExtension, readLayoutImage } from './images';
import type { LayoutEntry } from './setupFileSchema';

/** `newImage` is the base64 content to write to `layout.imageUri`, or null if there is nothing to write. */
type ResolvedLayout = { layout: Layout; newImage: string | null };

async function resolveLayout(
  entry: LayoutEntry,
  localLayout: Layout | undefined,
  files: Files,
): Promise<ResolvedLayout> {
  const { image, ...fields } = entry;
  if (localLayout && (image === null || image === (await readLayoutImage(files, localLayout)))) {
    const { width, height } = image === null ? localLayout : entry;
    return { layout: { ...localLayout, name: entry.name, width, height }, newImage: null };
  }
  // A generated name overwrites no file, and contains nothing from the setup file.
  const imageUri = image === null ? createId() : `${createId()}.${getImageExtension(image)}`;
  return { layout: { ...fields, imageUri }, newImage: image };
}

/** Decides for each entry whether it keeps the image on this device or gets a new file. */
export async function resolveLayouts(
  entries: LayoutEntry[],
  localLayouts: Layout[],
  files: Files,
  reportProgress: ReportProgress,
): Promise<ResolvedLayout[]> {
  const resolvedLayouts: ResolvedLayout[] = [];
  for (const [index, entry] of entries.entries()) {
    await reportProgress(index / entries.length);
    resolvedLayouts.push(await resolveLayout(entry, findRecord(localLayouts, entry.id), files));
  }
  return resolvedLayouts;
}
