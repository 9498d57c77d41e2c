import { findRecord, patchRecord } from '@/utils/records';

import type { Store } from './createStore';
import type { Group } from './schemas/group';
import { applySortOrder, getNextSortIndex, sortRecords } from './sortOrder';

/** Appends each of `newGroups` whose id does not exist yet. */
export function addGroups(store: Store, newGroups: Omit<Group, 'sortIndex'>[]): void {
  store.updateData(({ groups }) => {
    const firstSortIndex = getNextSortIndex(groups);
    const addedGroups = newGroups
      .filter(({ id }) => !findRecord(groups, id))
      .map((group, index) => ({ ...group, sortIndex: firstSortIndex + index }));
    return { groups: [...groups, ...addedGroups] };
  });
}

export function renameGroup(store: Store, groupId: string, name: string): void {
  store.updateData(({ groups }) => ({ groups: patchRecord(groups, groupId, { name }) }));
}

export function reorderGroups(store: Store, orderedIds: string[]): void {
  store.updateData(({ groups }) => ({ groups: applySortOrder(groups, orderedIds) }));
}

/** The group's bookmarks move to the end of "Ungrouped", in their current order. */
export function deleteGroup(store: Store, groupId: string): void {
  store.updateData(({ groups, bookmarks, viewState }) => {
    const ungroupedIds = [null, groupId]
      .flatMap((id) => sortRecords(bookmarks.filter((bookmark) => bookmark.groupId === id)))
      .map(({ id }) => id);

    return {
      groups: groups.filter(({ id }) => id !== groupId),
      bookmarks: applySortOrder(bookmarks, ungroupedIds).map((bookmark) =>
        bookmark.groupId === groupId ? { ...bookmark, groupId: null } : bookmark,
      ),
      viewState: { ...viewState, collapsedGroupIds: viewState.collapsedGroupIds.filter((id) => id !== groupId) },
    };
  });
}
