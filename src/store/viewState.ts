import type { Store } from './createStore';
import type { ViewState } from './schemas/viewState';

const MAX_RECENT_BOOKMARK_COUNT = 8;

export function updateViewState(store: Store, changes: Partial<ViewState>): void {
  store.updateData(({ viewState }) => ({ viewState: { ...viewState, ...changes } }));
}

export function recordRecentBookmark(store: Store, bookmarkId: string): void {
  const otherIds = store.getData().viewState.recentBookmarkIds.filter((id) => id !== bookmarkId);
  updateViewState(store, { recentBookmarkIds: [bookmarkId, ...otherIds].slice(0, MAX_RECENT_BOOKMARK_COUNT) });
}

/** A `groupId` of null stands for "Ungrouped". */
export function toggleGroupCollapsed(store: Store, groupId: string | null): void {
  const { collapsedGroupIds } = store.getData().viewState;
  updateViewState(store, {
    collapsedGroupIds: collapsedGroupIds.includes(groupId)
      ? collapsedGroupIds.filter((id) => id !== groupId)
      : [...collapsedGroupIds, groupId],
  });
}
