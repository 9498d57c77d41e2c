import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, radius, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormFactor } from '@/hooks/useFormFactor';

import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { readableColumn } from './readableColumn';

const MAX_DIALOG_WIDTH = 420;

/**
 * `dialog` and `sheet` are as tall as their content, which is padded and scrolls.
 * `fullSheet` takes the available height and leaves padding and scrolling to its content: a list, a map, a camera.
 */
export type OverlayPresentation = 'dialog' | 'sheet' | 'fullSheet';

type OverlayFrameProps = PropsWithChildren<{
  presentation: OverlayPresentation;
  title: string;
  subtitle?: string;
  isTopmost: boolean;
  onClose: () => void;
}>;

export function OverlayFrame({
  presentation,
  title,
  subtitle,
  isTopmost,
  onClose,
  children,
}: OverlayFrameProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { isTablet } = useFormFactor();
  const { t } = useLocale();
  const isDialog = presentation === 'dialog';
  const isCentered = isDialog || isTablet;
  useAnnouncement(title);

  return (
    <View aria-hidden={!isTopmost} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={StyleSheet.absoluteFill}>
        <Pressable aria-hidden onPress={onClose} style={[styles.fill, { backgroundColor: palette.scrim }]} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <View
          style={[
            styles.passThrough,
            { paddingTop: insets.top + spacing.lg },
            isCentered ? [styles.center, { paddingBottom: insets.bottom + spacing.lg }] : styles.bottom,
          ]}
        >
          <Animated.View
            role="dialog"
            aria-label={title}
            entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
            style={[
              readableColumn,
              styles.panel,
              { backgroundColor: isDialog ? palette.surface : palette.background, borderColor: palette.border },
              isDialog && styles.dialog,
              presentation === 'fullSheet' && styles.fill,
              !isCentered && [styles.dockedPanel, { paddingBottom: insets.bottom }],
            ]}
          >
            <View style={styles.header}>
              <View style={styles.headerTexts}>
                <AppText role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </AppText>
                {Boolean(subtitle) && (
                  <AppText variant="caption" color="textMuted" numberOfLines={3}>
                    {subtitle}
                  </AppText>
                )}
              </View>
              {!isDialog && <IconButton icon={X} label={t('common.close')} variant="muted" onPress={onClose} />}
            </View>
            {presentation === 'fullSheet' ? (
              children
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" bounces={false} contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            )}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
  center: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  bottom: { justifyContent: 'flex-end' },
  panel: { flexShrink: 1, borderWidth: 1, borderRadius: radius.sheet, overflow: 'hidden' },
  dockedPanel: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  dialog: { maxWidth: MAX_DIALOG_WIDTH, padding: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: spacing.md, paddingRight: spacing.sm },
  headerTexts: { flex: 1, paddingLeft: spacing.lg, paddingTop: spacing.sm + 2, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
