import { observable, type ObservableReadable } from '@legendapp/state';

import type { Services } from '@/services/Services';

import { createIndexedSecureStore, type IndexedSecureStore } from './indexedSecureStore';
import {
  DATA_KEY,
  loadAppData,
  type LoadStatus,
  preserveUnreadableData,
  readPreservedData,
  saveAppData,
} from './persistence';
import { type AppData, createEmptyAppData } from './schemas/appData';

export type Store = {
  loadStatus: LoadStatus;
  data$: ObservableReadable<AppData>;
  secrets: IndexedSecureStore;
  getData: () => AppData;
  /**
   * Replaces the collections that `getChanges` returns, in one write. Records are immutable.
   * Throws StorageWriteError and changes nothing if the write fails.
   */
  updateData: (getChanges: (data: AppData) => Partial<AppData>) => void;
  /** The last stored value that could not be read, at this start or an earlier one. */
  getUnreadableText: () => string | undefined;
  /** Removes every key from the storage, and resets the data to that of a first run. Secrets are not affected. */
  resetData: () => void;
};

export function createStore({ storage, secureStore }: Pick<Services, 'storage' | 'secureStore'>): Store {
  const { loadStatus, data } = loadAppData(storage);
  const data$ = observable(data);
  let holdsUnreadableValue = loadStatus === 'unreadable';

  return {
    loadStatus,
    data$,
    secrets: createIndexedSecureStore(secureStore),
    getData: () => data$.peek(),
    updateData: (getChanges) => {
      const nextData = { ...data$.peek(), ...getChanges(data$.peek()) };
      if (holdsUnreadableValue) preserveUnreadableData(storage);
      holdsUnreadableValue = false;
      saveAppData(storage, nextData);
      data$.set(nextData);
    },
    getUnreadableText: () => (holdsUnreadableValue ? storage.getString(DATA_KEY) : readPreservedData(storage)),
    resetData: () => {
      for (const key of storage.getAllKeys()) storage.removeKey(key);
      holdsUnreadableValue = false;
      data$.set(createEmptyAppData());
    },
  };
}
