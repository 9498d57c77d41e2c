import { z } from 'zod';

import type { KeyValueStorage } from '@/services/KeyValueStorage';
import { parseJson } from '@/utils/parseJson';

import { type AppData, appDataSchema, createEmptyAppData } from './schemas/appData';
import { DEFAULT_SETTINGS, type Settings } from './schemas/settings';
import { StorageWriteError } from './StorageWriteError';

export const DATA_KEY = 'data';

const UNREADABLE_DATA_KEY_PREFIX = 'unreadable-data.';
const FORMAT_VERSION = 1;

const storedValueSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: appDataSchema });

export type LoadStatus = 'loaded' | 'first_run' | 'unreadable';

/** Damage must not turn off the app lock or undo an opt-out: each is strict unless `unreadableText` shows otherwise. */
function recoverSettings(unreadableText: string): Settings {
  return {
    ...DEFAULT_SETTINGS,
    appLock: !unreadableText.includes('"appLock":false'),
    diagnosticsEnabled: unreadableText.includes('"diagnosticsEnabled":true'),
  };
}

export function loadAppData(storage: KeyValueStorage): { loadStatus: LoadStatus; data: AppData } {
  const text = storage.getString(DATA_KEY);
  if (text === undefined) return { loadStatus: 'first_run', data: createEmptyAppData() };

  const storedValue = parseJson(text, storedValueSchema);
  return storedValue
    ? { loadStatus: 'loaded', data: storedValue.data }
    : { loadStatus: 'unreadable', data: { ...createEmptyAppData(), settings: recoverSettings(text) } };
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

/** The most recent copy that `preserveUnreadableData` has made. */
export function readPreservedData(storage: KeyValueStorage): string | undefined {
  const keys = storage.getAllKeys().filter((key) => key.startsWith(UNREADABLE_DATA_KEY_PREFIX));
  const latestKey = keys.sort().at(-1);
  return latestKey === undefined ? undefined : storage.getString(latestKey);
}
