import type { AppData } from './schemas/appData';

/** Returns the changes that delete the bookmarks in `bookmarkIds` and every reference to them. */
export function omitBookmarks(data: AppData, bookmarkIds: ReadonlySet<string>): Partial<AppData> {
  return {
    bookmarks: data.bookmarks.filter(({ id }) => !bookmarkIds.has(id)),
    codes: data.codes.filter(({ bookmarkId }) => !bookmarkIds.has(bookmarkId)),
    paneSets: data.paneSets.map((paneSet) => ({
      ...paneSet,
      bookmarkIds: paneSet.bookmarkIds.map((id) => (id !== null && bookmarkIds.has(id) ? null : id)),
    })),
    viewState: {
      ...data.viewState,
      recentBookmarkIds: data.viewState.recentBookmarkIds.filter((id) => !bookmarkIds.has(id)),
    },
  };
}
