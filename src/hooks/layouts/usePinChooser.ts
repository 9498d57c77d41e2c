import { useLocale } from '@/contexts/LocaleContext';
import { useBookmarkPicker } from '@/hooks/bookmarks/useBookmarkPicker';
import type { Bookmark } from '@/store/schemas/bookmark';

/** Returns the press handler of a pin. It calls `onSelect` directly, or after a chooser if the pin is shared. */
export function usePinChooser(onSelect: (bookmark: Bookmark) => void): (bookmarks: [Bookmark, ...Bookmark[]]) => void {
  const showBookmarkPicker = useBookmarkPicker();
  const { t } = useLocale();

  return (bookmarks) => {
    if (bookmarks.length === 1) onSelect(bookmarks[0]);
    else showBookmarkPicker({ title: t('layouts.cluster', { count: bookmarks.length }), bookmarks, onSelect });
  };
}
