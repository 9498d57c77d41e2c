import { getBaseUrl } from '@/scada/urls';
import type { Bookmark } from '@/store/schemas/bookmark';
import type { System, SystemAddress } from '@/store/schemas/system';
import { UNTESTED_STATE } from '@/store/systems';
import { createId } from '@/utils/createId';
import { indexRecords } from '@/utils/records';

import { getUniqueCodeKey, getUniqueGroupKey } from './consistency';
import type { SetupData } from './format';
import type { BookmarkEntry, SetupFile, SystemEntry } from './setupFileSchema';

/** The records of a file, after each layout has been given an image file name on this device. */
export type ImportedRecords = Pick<SetupFile, 'systems' | 'bookmarks'> & Omit<SetupData, 'systems' | 'bookmarks'>;

export function isSameAddress(first: SystemAddress, second: SystemAddress): boolean {
  return getBaseUrl(first) === getBaseUrl(second);
}

/** A password or a session must never reach an address that a file has supplied. */
function toSystem(entry: SystemEntry, localSystem: System | undefined): System {
  if (localSystem && isSameAddress(localSystem, entry)) return { ...localSystem, name: entry.name };
  return {
    ...entry,
    autoLogin: localSystem?.autoLogin ?? entry.autoLogin,
    username: localSystem?.username ?? '',
    secretRef: null,
    requiresBiometrics: false,
    ...UNTESTED_STATE,
    profileId: createId(),
    createdAt: localSystem?.createdAt ?? new Date().toISOString(),
  };
}

function toBookmark(entry: BookmarkEntry, localBookmark: Bookmark | undefined): Bookmark {
  return { ...entry, updatedAt: entry.updatedAt ?? localBookmark?.updatedAt ?? new Date().toISOString() };
}

/** Replaces records by id and appends the others. A record whose values stay the same keeps its identity. */
function mergeRecords<Item extends { id: string }, Entry extends { id: string }>(
  localRecords: Item[],
  entries: Entry[],
  toRecord: (entry: Entry, localRecord: Item | undefined) => Item,
): Item[] {
  const recordsById = indexRecords(localRecords);
  for (const entry of entries) {
    const localRecord = recordsById.get(entry.id);
    // Spreading localRecord first gives both records the same key order.
    const record = { ...localRecord, ...toRecord(entry, localRecord) };
    if (JSON.stringify(record) !== JSON.stringify(localRecord)) recordsById.set(entry.id, record);
  }
  return [...recordsById.values()];
}

/** Maps the id of each local record that the file holds under another id to that other id. */
function findReplacementIds<Item extends { id: string }>(
  localRecords: Item[],
  entries: Item[],
  getUniqueKey: (record: Item) => string,
): Map<string | null, string> {
  const entriesById = indexRecords(entries);
  const entryIdsByKey = new Map(entries.map((entry) => [getUniqueKey(entry), entry.id]));
  const replacementIds = new Map<string | null, string>();
  for (const record of localRecords.filter(({ id }) => !entriesById.has(id))) {
    const entryId = entryIdsByKey.get(getUniqueKey(record));
    if (entryId) replacementIds.set(record.id, entryId);
  }
  return replacementIds;
}

/** Each record of the file overwrites its local counterpart. Other local records are kept. */
export function mergeSetup(local: SetupData, imported: ImportedRecords): SetupData {
  const replacementGroupIds = findReplacementIds(local.groups, imported.groups, getUniqueGroupKey);
  const replacementCodeIds = findReplacementIds(local.codes, imported.codes, getUniqueCodeKey);
  const groups = local.groups.filter(({ id }) => !replacementGroupIds.has(id));
  const codes = local.codes.filter(({ id }) => !replacementCodeIds.has(id));
  const bookmarks = local.bookmarks.map((bookmark) => {
    const groupId = replacementGroupIds.get(bookmark.groupId);
    return groupId ? { ...bookmark, groupId } : bookmark;
  });

  return {
    systems: mergeRecords(local.systems, imported.systems, toSystem),
    groups: mergeRecords(groups, imported.groups, (entry) => entry),
    bookmarks: mergeRecords(bookmarks, imported.bookmarks, toBookmark),
    codes: mergeRecords(codes, imported.codes, (entry) => entry),
    layouts: mergeRecords(local.layouts, imported.layouts, (entry) => entry),
    paneSets: mergeRecords(local.paneSets, imported.paneSets, (entry) => entry),
  };
}
