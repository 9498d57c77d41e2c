import { AccessibilityInfo } from 'react-native';

import { useLocale } from '@/contexts/LocaleContext';
import { useTrySave } from '@/hooks/useTrySave';
import type { Store } from '@/store/createStore';
import { getIdsAfterMove, type SortableRecord } from '@/store/sortOrder';

/** Returns a function that moves one of `sortedRecords`, announces its position and resolves to true if it is saved. */
export function useMoveRecord(
  sortedRecords: SortableRecord[],
  saveOrder: (store: Store, orderedIds: string[]) => void,
): (fromIndex: number, toIndex: number) => Promise<boolean> {
  const { t } = useLocale();
  const trySave = useTrySave();

  return async (fromIndex, toIndex) => {
    const isSaved = await trySave((store) => saveOrder(store, getIdsAfterMove(sortedRecords, fromIndex, toIndex)));
    const announcement = t('bookmarks.reorder.position', { position: toIndex + 1, total: sortedRecords.length });
    if (isSaved) AccessibilityInfo.announceForAccessibility(announcement);
    return isSaved;
  };
}
