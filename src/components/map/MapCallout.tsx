import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookmarkRow } from '@/components/bookmarks/BookmarkRow';
import { Card } from '@/components/ui/Card';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { readableColumn } from '@/components/ui/readableColumn';
import { getFloatingShadow } from '@/constants/palettes';
import { spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Bookmark } from '@/store/schemas/bookmark';

/** A card above the map, because Android clips custom native callouts and the default one is too small for a glove. */
export function MapCallout({ bookmark, onPress }: { bookmark: Bookmark; onPress: () => void }): ReactNode {
  const palette = usePalette();
  useAnnouncement(bookmark.title);

  return (
    <View style={styles.container}>
      <Card style={[readableColumn, { boxShadow: getFloatingShadow(palette) }]}>
        <BookmarkRow bookmark={bookmark} hasChevron onPress={onPress} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: FLOATING_BUTTON_CLEARANCE,
    pointerEvents: 'box-none',
  },
});
