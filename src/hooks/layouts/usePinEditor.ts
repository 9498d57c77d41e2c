import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Move from 'lucide-react-native/icons/move';
import { useMemo, useState } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useBookmarkPicker } from '@/hooks/bookmarks/useBookmarkPicker';
import { useSortedBookmarks } from '@/hooks/bookmarks/useSortedBookmarks';
import { useDialogs } from '@/hooks/useDialogs';
import type { PinPosition } from '@/layouts/geometry';
import { applyPinChanges, getPinnedBookmarks, isPinned, type PinChanges, type PinnedBookmark } from '@/layouts/pins';
import type { Bookmark } from '@/store/schemas/bookmark';

type PinEditor = {
  changes: PinChanges;
  pinnedBookmarks: PinnedBookmark[];
  /** The bookmarks that have no pin on any layout. */
  unpinnedBookmarks: Bookmark[];
  /** The bookmark that the next tap on the image pins. */
  selectedBookmark: Bookmark | null;
  selectBookmark: (bookmark: Bookmark | null) => void;
  showUnpinnedBookmarks: () => void;
  showPinActions: (bookmark: Bookmark) => void;
  handleImageTap: (position: PinPosition) => void;
};

/** The unsaved pin changes of the Layout Editor, and the sheets that make them. */
export function usePinEditor(layoutId: string): PinEditor {
  const navigation = useNavigation();
  const { showActionSheet, showConfirmation } = useDialogs();
  const { t } = useLocale();
  const showBookmarkPicker = useBookmarkPicker();
  const storedBookmarks = useSortedBookmarks();
  const [changes, setChanges] = useState<PinChanges>(new Map());
  const [selectedBookmark, selectBookmark] = useState<Bookmark | null>(null);
  const bookmarks = useMemo(() => applyPinChanges(storedBookmarks, changes), [storedBookmarks, changes]);
  const pinnedBookmarks = useMemo(() => getPinnedBookmarks(bookmarks, layoutId), [bookmarks, layoutId]);
  const unpinnedBookmarks = useMemo(() => bookmarks.filter((bookmark) => !isPinned(bookmark)), [bookmarks]);

  function setPin(bookmark: Bookmark, position: PinPosition | null): void {
    setChanges((previousChanges) => new Map(previousChanges).set(bookmark.id, position && { layoutId, ...position }));
    selectBookmark(null);
  }

  async function chooseUnpinnedBookmark(title: string, onSelect: (bookmark: Bookmark) => void): Promise<void> {
    if (unpinnedBookmarks.length > 0) {
      showBookmarkPicker({ title, bookmarks: unpinnedBookmarks, onSelect });
      return;
    }
    const shouldAddBookmark = await showConfirmation({
      title: t('layouts.editor.allPinned.title'),
      message: t('layouts.editor.allPinned.message'),
      confirmLabel: t('home.addBookmark'),
    });
    if (shouldAddBookmark) navigation.navigate('BookmarkEditor', {});
  }

  return {
    changes,
    pinnedBookmarks,
    unpinnedBookmarks,
    selectedBookmark,
    selectBookmark,
    showUnpinnedBookmarks: () =>
      chooseUnpinnedBookmark(t('layouts.editor.unpinned', { count: unpinnedBookmarks.length }), selectBookmark),
    showPinActions: (bookmark) =>
      showActionSheet({
        title: bookmark.title,
        actions: [
          { label: t('layouts.editor.movePin'), icon: Move, onPress: () => selectBookmark(bookmark) },
          {
            label: t('layouts.editor.removePin'),
            icon: MapPinOff,
            isDestructive: true,
            onPress: () => setPin(bookmark, null),
          },
        ],
      }),
    handleImageTap: (position) => {
      if (selectedBookmark) setPin(selectedBookmark, position);
      else void chooseUnpinnedBookmark(t('layouts.editor.chooseBookmark'), (bookmark) => setPin(bookmark, position));
    },
  };
}
