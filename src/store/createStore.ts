import { observable, type ObservableReadable } from '@legendapp/state';

import type { Services } from '@/services/Services';

import { createIndexedSecureStore, type IndexedSecureStore } from './indexedSecureStore';
import { loadAppData, type LoadStatus, preserveUnreadableData, saveAppData } from './persistence';
import type { AppData } from './schemas/appData';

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
  };
}
