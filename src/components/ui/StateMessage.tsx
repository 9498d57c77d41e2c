import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type Tone, toneColors } from '@/constants/palettes';
import { radius, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Footer } from './Footer';
import { Icon } from './Icon';
import { readableColumn } from './readableColumn';
import { Spinner } from './Spinner';

const CIRCLE_SIZES = { regular: 104, compact: 64 };
const ICON_SIZES = { regular: 46, compact: 30 };

type StateMessageProps = PropsWithChildren<{
  icon: LucideIcon | 'spinner';
  tone?: Tone;
  title: string;
  message?: string;
  /** `compact` fits a pane or a sheet. */
  size?: 'regular' | 'compact';
  /** Buttons at the bottom that offer the next step. */
  actions?: ReactNode;
}>;

/** Fills its parent with an empty, progress, result or error state. `children` follow the message. */
export function StateMessage({
  icon,
  tone = 'accent',
  title,
  message,
  size = 'regular',
  actions,
  children,
}: StateMessageProps): ReactNode {
  const palette = usePalette();
  const { foreground, background } = toneColors[tone];
  const diameter = CIRCLE_SIZES[size];
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[readableColumn, styles.content]}>
        <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor: palette[background] }]}>
          {icon === 'spinner' ? (
            <Spinner color={foreground} size={size === 'regular' ? 'large' : 'small'} />
          ) : (
            <Icon icon={icon} color={foreground} size={ICON_SIZES[size]} />
          )}
        </View>
        <AppText
          role="heading"
          variant={size === 'regular' ? 'heading' : 'button'}
          style={[styles.text, size === 'regular' && styles.regularTitle]}
        >
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textMuted" style={styles.text}>
            {message}
          </AppText>
        )}
        {children && <View style={styles.details}>{children}</View>}
      </ScrollView>
      {actions && <Footer>{actions}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  circle: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  text: { textAlign: 'center', paddingHorizontal: spacing.lg },
  regularTitle: { marginTop: spacing.lg },
  details: { gap: spacing.md, marginTop: spacing.lg },
});
