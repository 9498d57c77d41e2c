import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StackScreen } from '@/components/ui/StackScreen';
import { radius, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useFormFactor } from '@/hooks/useFormFactor';

// The title and the step share one line.
const MAX_STEP_FONT_SCALE = 1.2;

export type LinkingProgress = { stepNumber: number; stepCount: number };

type LinkingFrameProps = PropsWithChildren<{ progress?: LinkingProgress; footer?: ReactNode }>;

export function LinkingFrame({ progress, footer, children }: LinkingFrameProps): ReactNode {
  const palette = usePalette();
  const { isTablet } = useFormFactor();
  const { t } = useLocale();

  return (
    <StackScreen
      title={t(isTablet ? 'linking.title.tablet' : 'linking.title.phone')}
      dismissal="close"
      footer={footer}
      actions={
        progress && (
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_STEP_FONT_SCALE} style={styles.step}>
            {t('linking.step', progress)}
          </AppText>
        )
      }
    >
      {progress && (
        <View aria-hidden style={styles.segments}>
          {Array.from({ length: progress.stepCount }, (_, index) => {
            const backgroundColor = index < progress.stepNumber ? palette.accent : palette.border;
            return <View key={index} style={[styles.segment, { backgroundColor }]} />;
          })}
        </View>
      )}
      {children}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  step: { paddingHorizontal: spacing.md },
  segments: { flexDirection: 'row', gap: spacing.xs + 2, paddingHorizontal: spacing.lg },
  segment: { flex: 1, height: spacing.xs, borderRadius: radius.pill },
});
