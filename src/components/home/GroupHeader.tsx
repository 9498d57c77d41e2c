import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { HeaderItem } from '@/bookmarks/homeListItems';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { opacity, sizes, spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';

type GroupHeaderProps = {
  item: HeaderItem;
  /** Without it, the group cannot be collapsed. */
  onToggle?: (groupId: string | null) => void;
};

export function GroupHeader({ item: { group, bookmarkCount, isCollapsed }, onToggle }: GroupHeaderProps): ReactNode {
  const { t } = useLocale();
  const name = group?.name ?? t('groups.ungrouped');
  const label = `${name}, ${t('bookmarks.count', { count: bookmarkCount })}`;
  const texts = (
    <View style={styles.texts}>
      <AppText variant="section" color="textMuted" numberOfLines={2} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {bookmarkCount}
      </AppText>
    </View>
  );

  if (!onToggle) {
    return (
      <View accessible role="heading" aria-label={label} style={styles.header}>
        {texts}
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={!isCollapsed}
      onPress={() => onToggle(group?.id ?? null)}
      style={({ pressed }) => [styles.header, pressed && { opacity: opacity.pressed }]}
    >
      {texts}
      <Icon icon={isCollapsed ? ChevronRight : ChevronDown} color="textMuted" size={sizes.mediumIcon} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  texts: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
