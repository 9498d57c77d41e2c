import { useStoreValue } from '@/contexts/StoreContext';
import { describeScreen, type ScreenDescription } from '@/scada/viewer/describeScreen';
import { findRecord } from '@/utils/records';

import type { ViewerModel } from './useViewerSession';

export function useScreenDescription(
  { state, display, system }: ViewerModel,
  bookmarkId: string | null,
): ScreenDescription {
  const bookmarks = useStoreValue((data) => data.bookmarks);
  // The pages that a login passes through are covered, so they do not change the title.
  const isCovered = display.type === 'progress' || display.type === 'error';
  return describeScreen(
    isCovered ? { ...state, page: null } : state,
    system,
    bookmarks,
    findRecord(bookmarks, bookmarkId),
  );
}
