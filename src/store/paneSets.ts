import { createId } from '@/utils/createId';
import { patchRecord } from '@/utils/records';

import type { Store } from './createStore';
import { MAX_PANE_COUNT, type PaneSet } from './schemas/paneSet';

/** The new set is empty and selected. */
export function addPaneSet(store: Store, name: string): void {
  const bookmarkIds = Array.from({ length: MAX_PANE_COUNT }, () => null);
  const paneSet: PaneSet = { id: createId(), name, mode: MAX_PANE_COUNT, bookmarkIds };
  store.updateData(({ paneSets, viewState }) => ({
    paneSets: [...paneSets, paneSet],
    viewState: { ...viewState, selectedPaneSetId: paneSet.id },
  }));
}

export function updatePaneSet(store: Store, paneSetId: string, changes: Partial<Pick<PaneSet, 'name' | 'mode'>>): void {
  store.updateData(({ paneSets }) => ({ paneSets: patchRecord(paneSets, paneSetId, changes) }));
}

export function assignPane(store: Store, paneSetId: string, paneIndex: number, bookmarkId: string | null): void {
  store.updateData(({ paneSets }) => ({
    paneSets: paneSets.map((paneSet) => {
      if (paneSet.id !== paneSetId) return paneSet;
      return {
        ...paneSet,
        bookmarkIds: paneSet.bookmarkIds.map((id, index) => (index === paneIndex ? bookmarkId : id)),
      };
    }),
  }));
}

export function deletePaneSet(store: Store, paneSetId: string): void {
  store.updateData(({ paneSets }) => ({ paneSets: paneSets.filter(({ id }) => id !== paneSetId) }));
}
