export type SortableRecord = { id: string; sortIndex: number };

export function sortRecords<Item extends SortableRecord>(records: readonly Item[]): Item[] {
  return [...records].sort((first, second) => first.sortIndex - second.sortIndex);
}

/** The sortIndex that puts a record after all of `records`. */
export function getNextSortIndex(records: readonly SortableRecord[]): number {
  return records.reduce((nextIndex, { sortIndex }) => Math.max(nextIndex, sortIndex + 1), 0);
}

/** Numbers the records in `orderedIds` from 0. Other records are unchanged. */
export function applySortOrder<Item extends SortableRecord>(
  records: readonly Item[],
  orderedIds: readonly string[],
): Item[] {
  const sortIndexById = new Map(orderedIds.map((id, index) => [id, index]));
  return records.map((record) => {
    const sortIndex = sortIndexById.get(record.id);
    return sortIndex === undefined ? record : { ...record, sortIndex };
  });
}

/** The ids of `records` after the record at `fromIndex` has moved to `toIndex`. */
export function getIdsAfterMove(records: readonly SortableRecord[], fromIndex: number, toIndex: number): string[] {
  const ids = records.map(({ id }) => id);
  const movedIds = ids.splice(fromIndex, 1);
  ids.splice(toIndex, 0, ...movedIds);
  return ids;
}
