import { applyPinChanges, NO_PIN, type PinChanges } from '@/layouts/pins';
import type { Files } from '@/services/Files';
import type { EncodedImage } from '@/services/ImageProcessor';
import { createId } from '@/utils/createId';
import { findRecord, patchRecord, upsertRecord } from '@/utils/records';

import type { Store } from './createStore';
import type { AppData } from './schemas/appData';
import type { Layout } from './schemas/layout';
import { StorageWriteError } from './StorageWriteError';

type LayoutInput = Pick<Layout, 'id' | 'name'> & { image: EncodedImage };

export function getSelectedLayout({ layouts, viewState }: AppData): Layout | undefined {
  return findRecord(layouts, viewState.selectedLayoutId) ?? layouts[0];
}

/** Adds a layout, or replaces the image of the layout with this `id`. Pins are fractions, so they stay valid. */
export async function saveLayout(store: Store, files: Files, { id, name, image }: LayoutInput): Promise<void> {
  // <Image> caches by URI, so each image gets a new file name.
  const imageUri = `${createId()}.${image.format}`;
  const layout = { id, name, imageUri, width: image.width, height: image.height };
  let replacedLayout: Layout | undefined;
  try {
    await files.writeImageBase64(imageUri, image.base64);
    replacedLayout = findRecord(store.getData().layouts, id);
    store.updateData(({ layouts }) => ({ layouts: upsertRecord(layouts, layout) }));
  } catch (error) {
    files.deleteImage(imageUri);
    throw new StorageWriteError(imageUri, error);
  }
  if (replacedLayout) files.deleteImage(replacedLayout.imageUri);
}

export function renameLayout(store: Store, layoutId: string, name: string): void {
  store.updateData(({ layouts }) => ({ layouts: patchRecord(layouts, layoutId, { name }) }));
}

export function savePinChanges(store: Store, changes: PinChanges): void {
  store.updateData(({ bookmarks }) => ({ bookmarks: applyPinChanges(bookmarks, changes) }));
}

/** The bookmarks of the layout stay and lose their pins. */
export function deleteLayout(store: Store, files: Files, layout: Layout): void {
  store.updateData(({ layouts, bookmarks }) => ({
    layouts: layouts.filter(({ id }) => id !== layout.id),
    bookmarks: bookmarks.map((bookmark) => (bookmark.layoutId === layout.id ? { ...bookmark, ...NO_PIN } : bookmark)),
  }));
  files.deleteImage(layout.imageUri);
}
