import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, toneColors } from '@/constants/palettes';
import { radius, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

type BadgeProps = { tone: Tone; icon: LucideIcon; label: string };

/** A status: always an icon and a word, so that color is never the only signal. */
export function Badge({ tone, icon, label }: BadgeProps): ReactNode {
  const palette = usePalette();
  const { foreground, background } = toneColors[tone];

  return (
    <View style={[styles.badge, { backgroundColor: palette[background] }]}>
      <Icon icon={icon} color={foreground} size={sizes.smallIcon - 1} />
      <AppText variant="label" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
