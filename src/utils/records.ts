type Identifiable = { id: string };

export function findRecord<Item extends Identifiable>(
  records: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  return records.find((record) => record.id === id);
}

export function getRecord<Item extends Identifiable>(records: readonly Item[], id: string): Item {
  const record = findRecord(records, id);
  if (!record) throw new RangeError(`No record has id ${id}`);
  return record;
}

export function patchRecord<Item extends Identifiable>(
  records: readonly Item[],
  id: string,
  changes: Partial<NoInfer<Item>>,
): Item[] {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

/** Replaces the record that has the same id, or appends `newRecord`. */
export function upsertRecord<Item extends Identifiable>(records: readonly Item[], newRecord: Item): Item[] {
  return findRecord(records, newRecord.id) ? patchRecord(records, newRecord.id, newRecord) : [...records, newRecord];
}

export function indexRecords<Item extends Identifiable>(records: readonly Item[]): Map<string, Item> {
  return new Map(records.map((record) => [record.id, record]));
}
