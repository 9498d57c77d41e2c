import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { SortableList } from '@/components/ui/SortableList';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useMoveRecord } from '@/hooks/bookmarks/useMoveRecord';
import { reorderBookmarks } from '@/store/bookmarks';
import type { Bookmark } from '@/store/schemas/bookmark';
import { sortRecords } from '@/store/sortOrder';

import { BookmarkRow } from './BookmarkRow';

/** SortableList mounts every row, so a larger group shows only the range around the chosen bookmark. */
const MAX_ROW_COUNT = 60;

type BookmarkOrderSheetProps = { bookmarkId: string; groupId: string | null; onClose: () => void };

export function BookmarkOrderSheet({ bookmarkId, groupId, onClose }: BookmarkOrderSheetProps): ReactNode {
  const { t } = useLocale();
  const allBookmarks = useStoreValue((data) => data.bookmarks);
  const bookmarks = sortRecords(allBookmarks.filter((bookmark) => bookmark.groupId === groupId));
  const moveBookmark = useMoveRecord(bookmarks, reorderBookmarks);
  const [initialIndex] = useState(() => bookmarks.findIndex(({ id }) => id === bookmarkId));
  const startIndex = Math.max(0, Math.min(initialIndex - MAX_ROW_COUNT / 2, bookmarks.length - MAX_ROW_COUNT));
  const endIndex = Math.min(startIndex + MAX_ROW_COUNT, bookmarks.length);

  function renderRow(bookmark: Bookmark, rowIndex: number): ReactNode {
    const index = startIndex + rowIndex;
    return (
      <BookmarkRow
        bookmark={bookmark}
        titleColor={bookmark.id === bookmarkId ? 'accent' : 'text'}
        leading={null}
        action={
          <>
            <IconButton
              icon={ArrowUp}
              label={t('bookmarks.reorder.moveUp', { title: bookmark.title })}
              isDisabled={rowIndex === 0}
              onPress={() => moveBookmark(index, index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t('bookmarks.reorder.moveDown', { title: bookmark.title })}
              isDisabled={index === endIndex - 1}
              onPress={() => moveBookmark(index, index + 1)}
            />
          </>
        }
      />
    );
  }

  return (
    <>
      <SortableList
        items={bookmarks.slice(startIndex, endIndex)}
        initialIndex={initialIndex - startIndex}
        renderRow={renderRow}
        onMove={(fromIndex, toIndex) => moveBookmark(startIndex + fromIndex, startIndex + toIndex)}
      />
      <Footer>
        {bookmarks.length > MAX_ROW_COUNT && (
          <AppText variant="caption" color="textMuted">
            {t('bookmarks.reorder.range', { first: startIndex + 1, last: endIndex, total: bookmarks.length })}
          </AppText>
        )}
        <Button label={t('common.done')} onPress={onClose} />
      </Footer>
    </>
  );
}
