import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookmarkRow } from '@/components/bookmarks/BookmarkRow';
import { Banner } from '@/components/ui/Banner';
import { CardSegment } from '@/components/ui/Card';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { readableColumn } from '@/components/ui/readableColumn';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { LocatedBookmark } from '@/map/positions';

export function MapUnavailableList({ bookmarks }: { bookmarks: LocatedBookmark[] }): ReactNode {
  const { openBookmark } = useOpenScreen();
  const { t } = useLocale();

  return (
    <View style={[readableColumn, styles.container]}>
      <RecyclingList
        data={bookmarks}
        keyExtractor={({ id }) => id}
        paddingBottom={FLOATING_BUTTON_CLEARANCE}
        ListHeaderComponent={
          <Banner
            tone="neutral"
            icon={MapPinOff}
            title={t('map.unavailable.title')}
            message={t('map.unavailable.message')}
          />
        }
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === bookmarks.length - 1}>
            <BookmarkRow bookmark={item} hasChevron onPress={() => openBookmark(item)} />
          </CardSegment>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { paddingBottom: spacing.md },
});
