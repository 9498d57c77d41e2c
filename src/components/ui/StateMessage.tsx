import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Tone, toneColors } from '@/constants/palettes';
import { radius, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormFactor } from '@/hooks/useFormFactor';

import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { Footer } from './Footer';
import { Icon } from './Icon';
import { readableColumn } from './readableColumn';
import { Spinner } from './Spinner';

const MIN_REGULAR_WINDOW_HEIGHT = 600;
const CIRCLE_SIZES = { regular: 104, compact: 64 };
const ICON_SIZES = { regular: 46, compact: 30 };

type StateMessageProps = PropsWithChildren<{
  icon: LucideIcon | 'spinner';
  tone?: Tone;
  title: string;
  message?: string;
  /** `compact` fits a pane or a sheet. A short window and a small phone always use it. */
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
  size: preferredSize = 'regular',
  actions,
  children,
}: StateMessageProps): ReactNode {
  const palette = usePalette();
  const { isShortWindow, isLandscape } = useFormFactor();
  const { height } = useWindowDimensions();
  const size = isShortWindow || height < MIN_REGULAR_WINDOW_HEIGHT ? 'compact' : preferredSize;
  const { foreground, background } = toneColors[tone];
  const diameter = CIRCLE_SIZES[size];
  const hasButtonRow = isShortWindow && isLandscape && preferredSize === 'regular';
  const footer = actions && <Footer>{hasButtonRow ? <ButtonRow isReversed>{actions}</ButtonRow> : actions}</Footer>;
  // A fixed column of buttons would leave a short window no room for the message.
  const isFooterFixed = !isShortWindow || hasButtonRow;
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
        <View style={[readableColumn, styles.content]}>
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
        </View>
        {!isFooterFixed && footer}
      </ScrollView>
      {isFooterFixed && footer}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  circle: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  text: { textAlign: 'center', paddingHorizontal: spacing.lg },
  regularTitle: { marginTop: spacing.lg },
  details: { gap: spacing.md, marginTop: spacing.lg },
});
