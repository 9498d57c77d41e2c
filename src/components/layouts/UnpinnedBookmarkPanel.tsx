import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookmarkRow } from '@/components/bookmarks/BookmarkRow';
import { CardSegment } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { Icon } from '@/components/ui/Icon';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StateMessage } from '@/components/ui/StateMessage';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import type { Bookmark } from '@/store/schemas/bookmark';

type UnpinnedBookmarkPanelProps = {
  bookmarks: Bookmark[];
  selectedBookmarkId?: string;
  onSelect: (bookmark: Bookmark) => void;
  footer: ReactNode;
};

/** The side panel of the Layout Editor on a tablet and in landscape. */
export function UnpinnedBookmarkPanel({
  bookmarks,
  selectedBookmarkId,
  onSelect,
  footer,
}: UnpinnedBookmarkPanelProps): ReactNode {
  const { t } = useLocale();

  return (
    <View style={styles.panel}>
      {bookmarks.length === 0 ? (
        <StateMessage icon={MapPinPlus} tone="neutral" size="compact" title={t('layouts.editor.allPinned.title')} />
      ) : (
        <RecyclingList
          data={bookmarks}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={<SectionTitle title={t('layouts.editor.unpinned', { count: bookmarks.length })} />}
          ListHeaderComponentStyle={styles.header}
          renderItem={({ item, index }) => {
            const isSelected = item.id === selectedBookmarkId;
            return (
              <CardSegment isFirst={index === 0} isLast={index === bookmarks.length - 1}>
                <BookmarkRow
                  bookmark={item}
                  role="radio"
                  isChecked={isSelected}
                  titleColor={isSelected ? 'accent' : 'text'}
                  trailing={<Icon icon={MapPinPlus} color={isSelected ? 'accent' : 'textMuted'} />}
                  onPress={() => onSelect(item)}
                />
              </CardSegment>
            );
          }}
        />
      )}
      <Footer>{footer}</Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: '38%', maxWidth: 380 },
  header: { paddingBottom: spacing.sm },
});
