import { z } from 'zod';

import type { KeyValueStorage } from '@/services/KeyValueStorage';
import { parseJson } from '@/utils/parseJson';

import { type AppData, appDataSchema, createEmptyAppData } from './schemas/appData';
import { StorageWriteError } from './StorageWriteError';

export const DATA_KEY = 'data';
export const UNREADABLE_DATA_KEY_PREFIX = 'unreadable-data.';

const FORMAT_VERSION = 1;

const storedValueSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: appDataSchema });

export type LoadStatus = 'loaded' | 'first_run' | 'unreadable';

export function loadAppData(storage: KeyValueStorage): { loadStatus: LoadStatus; data: AppData } {
  const text = storage.getString(DATA_KEY);
  if (text === undefined) return { loadStatus: 'first_run', data: createEmptyAppData() };

  const storedValue = parseJson(text, storedValueSchema);
  return storedValue
    ? { loadStatus: 'loaded', data: storedValue.data }
    : { loadStatus: 'unreadable', data: createEmptyAppData() };
}

function writeValue(storage: KeyValueStorage, key: string, value: string): void {
  try {
    storage.setString(key, value);
  } catch (error) {
    throw new StorageWriteError(key, error);
  }
}

/** MMKV has no transactions, so one value holds all records. */
export function saveAppData(storage: KeyValueStorage, data: AppData): void {
  writeValue(storage, DATA_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION, data }));
}

/** Copies the stored value to a key that no later write replaces. */
export function preserveUnreadableData(storage: KeyValueStorage): void {
  const text = storage.getString(DATA_KEY);
  if (text !== undefined) writeValue(storage, `${UNREADABLE_DATA_KEY_PREFIX}${Date.now()}`, text);
}
