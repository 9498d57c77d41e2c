import Minimize from 'lucide-react-native/icons/minimize';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { getFloatingShadow } from '@/constants/palettes';
import { radius, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';

/** Names the screen while the bars are hidden, and brings them back. */
export function ShowBarsButton({ title, onPress }: { title: string; onPress: () => void }): ReactNode {
  const palette = usePalette();
  const { t } = useLocale();

  return (
    <Pressable
      role="button"
      aria-label={`${t('viewer.showBars')}, ${title}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? palette.fill : palette.surface, boxShadow: getFloatingShadow(palette) },
      ]}
    >
      <AppText variant="label" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <Icon icon={Minimize} size={sizes.mediumIcon} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    maxWidth: '70%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  title: { flexShrink: 1 },
});
