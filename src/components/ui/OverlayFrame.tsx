import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, radius, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormFactor } from '@/hooks/useFormFactor';

import { DoubleTapGuard } from './DoubleTapGuard';
import { OverlayHeader } from './OverlayHeader';
import { readableColumn } from './readableColumn';

/** At the default font size. */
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
  const { fontScale } = useWindowDimensions();
  const isDialog = presentation === 'dialog';
  const isCentered = isDialog || isTablet;
  const header = <OverlayHeader title={title} subtitle={subtitle} isDialog={isDialog} onClose={onClose} />;
  useAnnouncement(title);

  return (
    // A flattened view would not receive VoiceOver's escape gesture.
    <View aria-hidden={!isTopmost} collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          style={[styles.fill, { backgroundColor: palette.scrim }]}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <View
          style={[
            styles.passThrough,
            { paddingTop: insets.top + spacing.lg, marginLeft: insets.left, marginRight: insets.right },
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
              isDialog && [styles.dialog, { maxWidth: MAX_DIALOG_WIDTH * fontScale }],
              presentation === 'fullSheet' && styles.fill,
              !isCentered && [styles.dockedPanel, { paddingBottom: insets.bottom }],
            ]}
          >
            {!isDialog && header}
            {presentation === 'fullSheet' ? (
              children
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
                {isDialog && header}
                <View style={styles.content}>{children}</View>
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
  dialog: { padding: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
