import { useCallback } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useStore } from '@/contexts/StoreContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { Store } from '@/store/createStore';
import { StorageWriteError } from '@/store/StorageWriteError';

type TrySave = (action: (store: Store) => unknown) => Promise<boolean>;

/** Runs a store action. If the device refuses the write, it tells the user and resolves to false. */
export function useTrySave(): TrySave {
  const store = useStore();
  const showToast = useShowToast();
  const { t } = useLocale();

  return useCallback(
    async (action) => {
      try {
        await action(store);
        return true;
      } catch (error) {
        if (!(error instanceof StorageWriteError)) throw error;
        showToast({ tone: 'danger', message: t('common.saveFailed') });
        return false;
      }
    },
    [store, showToast, t],
  );
}
