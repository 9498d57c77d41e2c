import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { radius, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useSystemName } from '@/hooks/systems/useSystemName';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Bookmark } from '@/store/schemas/bookmark';
import { findRecord } from '@/utils/records';

const MIN_CARD_WIDTH = 104;
const MAX_CARD_WIDTH = 220;

function RecentBookmarkCard({ bookmark }: { bookmark: Bookmark }): ReactNode {
  const { t } = useLocale();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { openBookmark } = useOpenScreen();
  const systemName = useSystemName(bookmark.systemId);

  return (
    <Pressable
      role="button"
      aria-label={t('home.recent.label', { title: bookmark.title, systemName })}
      onPress={() => openBookmark(bookmark)}
      style={({ pressed }) => [
        styles.card,
        { maxWidth: MAX_CARD_WIDTH * fontScale },
        { backgroundColor: pressed ? palette.fill : palette.surface, borderColor: palette.border },
      ]}
    >
      <View aria-hidden>
        {/* Titles in a plant often differ only in a trailing unit number. */}
        <AppText variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
          {bookmark.title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {systemName}
        </AppText>
      </View>
    </Pressable>
  );
}

export function RecentBookmarks(): ReactNode {
  const { t } = useLocale();
  const bookmarks = useStoreValue((data) => data.bookmarks);
  const recentIds = useStoreValue((data) => data.viewState.recentBookmarkIds);
  const recentBookmarks = recentIds.flatMap((id) => findRecord(bookmarks, id) ?? []);
  if (recentBookmarks.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('home.recent.title')} />
      {/* The key resets the scroll position when another bookmark becomes the first. */}
      <ScrollView
        key={recentIds[0]}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.fullWidth}
        contentContainerStyle={styles.cards}
      >
        {recentBookmarks.map((bookmark) => (
          <RecentBookmarkCard key={bookmark.id} bookmark={bookmark} />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm + 2 },
  card: {
    minWidth: MIN_CARD_WIDTH,
    minHeight: sizes.row,
    justifyContent: 'center',
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
