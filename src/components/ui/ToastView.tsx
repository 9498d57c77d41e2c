import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getFloatingShadow } from '@/constants/palettes';
import { ANIMATION_DURATION_MS, radius, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

export type ToastViewProps = { tone: 'success' | 'danger'; message: string };

/** Floats at the top, where the keyboard cannot cover it, and lets touches through. */
export function ToastView({ tone, message }: ToastViewProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
      style={[
        styles.toast,
        { top: insets.top + spacing.xs, backgroundColor: palette.surface, borderColor: palette.border },
        { boxShadow: getFloatingShadow(palette) },
      ]}
    >
      <Icon icon={tone === 'success' ? CircleCheck : CircleAlert} color={tone} />
      <AppText style={styles.message}>{message}</AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '94%',
    maxWidth: sizes.readableWidth,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
