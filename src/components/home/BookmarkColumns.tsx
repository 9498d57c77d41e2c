import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RowItem } from '@/bookmarks/homeListItems';
import { BookmarkRow } from '@/components/bookmarks/BookmarkRow';
import { Card, CardSegment } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import type { Bookmark } from '@/store/schemas/bookmark';

type BookmarkColumnsProps = {
  item: RowItem;
  columnCount: number;
  onOpen: (bookmark: Bookmark) => void;
  onShowActions: (bookmark: Bookmark) => void;
};

/** One line of the Home list: a segment of the group's card on a phone, and a card in each column on a tablet. */
export function BookmarkColumns({ item, columnCount, onOpen, onShowActions }: BookmarkColumnsProps): ReactNode {
  const { t } = useLocale();

  function renderBookmark(bookmark: Bookmark): ReactNode {
    const actionLabel = t('common.moreActions', { name: bookmark.title });
    return (
      <BookmarkRow
        bookmark={bookmark}
        onPress={() => onOpen(bookmark)}
        action={
          <IconButton icon={Ellipsis} variant="muted" label={actionLabel} onPress={() => onShowActions(bookmark)} />
        }
      />
    );
  }

  const cells = item.bookmarks.map(renderBookmark);
  if (columnCount === 1) {
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        {cells[0]}
      </CardSegment>
    );
  }

  return (
    <View style={[styles.columns, !item.isFirst && styles.followingLine]}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {cells[columnIndex] && <Card style={styles.card}>{cells[columnIndex]}</Card>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
  followingLine: { paddingTop: spacing.sm },
  column: { flex: 1 },
  card: { flexGrow: 1, justifyContent: 'center' },
});
