import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, toneColors } from '@/constants/palettes';
import { radius, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

const MIN_TEXT_WIDTH = 190;

type BannerProps = PropsWithChildren<{
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  /** An address or a code, in the monospace font. */
  detail?: string;
  /** `bar` spans the screen from edge to edge. */
  shape?: 'card' | 'bar';
}>;

/** A status message. `children` are its buttons, which move below the text if the line is too narrow. */
export function Banner({ tone, icon, title, message, detail, shape = 'card', children }: BannerProps): ReactNode {
  const palette = usePalette();
  const { foreground, background } = toneColors[tone];
  useAnnouncement(title);

  return (
    <View style={[styles.banner, shape === 'card' && styles.card, { backgroundColor: palette[background] }]}>
      <View accessible role="alert" style={styles.summary}>
        <Icon icon={icon} color={foreground} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText variant="caption" color={foreground}>
              {message}
            </AppText>
          )}
          {Boolean(detail) && (
            <AppText variant="monoCaption" color={foreground}>
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  card: { borderRadius: radius.card },
  summary: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.xs },
});
