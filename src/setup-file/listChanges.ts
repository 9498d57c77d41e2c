import type { System, SystemAddress } from '@/store/schemas/system';
import { findRecord, indexRecords } from '@/utils/records';

import { COLLECTION_NAMES, type CollectionName, type SetupData } from './format';
import { isSameAddress } from './mergeSetup';
import { getRecordName } from './recordIssue';

export type RecordChange = { id: string; name: string; type: 'added' | 'changed' };

export type CollectionChange = { collectionName: CollectionName; recordChanges: RecordChange[] };

/** `previousAddress` is undefined for a new system. */
export type AddressChange = { system: System; previousAddress: SystemAddress | undefined };

function listRecordChanges(localRecords: { id: string }[], mergedRecords: { id: string }[]): RecordChange[] {
  const localRecordsById = indexRecords(localRecords);
  return mergedRecords
    .filter((record) => record !== localRecordsById.get(record.id))
    .map((record) => ({
      id: record.id,
      name: getRecordName(record),
      type: localRecordsById.has(record.id) ? 'changed' : 'added',
    }));
}

/** `merged` is a result of `mergeSetup`. Collections without a change are omitted. */
export function listCollectionChanges(local: SetupData, merged: SetupData): CollectionChange[] {
  return COLLECTION_NAMES.map((collectionName) => ({
    collectionName,
    recordChanges: listRecordChanges(local[collectionName], merged[collectionName]),
  })).filter(({ recordChanges }) => recordChanges.length > 0);
}

export function listAddressChanges(local: SetupData, merged: SetupData): AddressChange[] {
  return merged.systems
    .map((system) => ({ system, previousAddress: findRecord(local.systems, system.id) }))
    .filter(({ system, previousAddress }) => !previousAddress || !isSameAddress(system, previousAddress));
}
