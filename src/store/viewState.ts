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
