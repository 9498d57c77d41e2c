import { findRecord } from '@/utils/records';

import type { Store } from './createStore';
import { omitBookmarks } from './omitBookmarks';
import type { AppData } from './schemas/appData';

export type SystemDependents = Pick<AppData, 'bookmarks' | 'codes' | 'deviceLinks'>;

function collectIds(records: { id: string }[]): Set<string> {
  return new Set(records.map(({ id }) => id));
}

/** The records that are deleted together with the system `systemId`. */
export function findSystemDependents(data: AppData, systemId: string): SystemDependents {
  const bookmarks = data.bookmarks.filter((bookmark) => bookmark.systemId === systemId);
  const bookmarkIds = collectIds(bookmarks);
  return {
    bookmarks,
    codes: data.codes.filter(({ bookmarkId }) => bookmarkIds.has(bookmarkId)),
    deviceLinks: data.deviceLinks.filter((link) => link.systemId === systemId),
  };
}

/** Deletes the secrets first, so that an interruption leaves none without a record. */
export async function deleteSystem(store: Store, systemId: string): Promise<void> {
  const { bookmarks, deviceLinks } = findSystemDependents(store.getData(), systemId);
  const system = findRecord(store.getData().systems, systemId);
  for (const secretRef of [system?.secretRef, ...deviceLinks.map(({ keyRef }) => keyRef)]) {
    if (secretRef) await store.secrets.deleteSecret(secretRef);
  }

  const linkIds = collectIds(deviceLinks);
  store.updateData((data) => ({
    ...omitBookmarks(data, collectIds(bookmarks)),
    systems: data.systems.filter(({ id }) => id !== systemId),
    deviceLinks: data.deviceLinks.filter(({ id }) => !linkIds.has(id)),
    loginAttempts: data.loginAttempts.filter(({ linkId }) => !linkIds.has(linkId)),
  }));
}
