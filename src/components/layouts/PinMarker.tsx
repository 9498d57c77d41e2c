import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { opacity, radius, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';
import { PIN_BOUNDS } from '@/layouts/clusterPins';

export const MAX_PIN_FONT_SCALE = 1.4;
const CIRCLE_SIZE = 36;

type PinMarkerProps = {
  title: string;
  /** Above 1, the pin shows the count instead of the title. */
  count: number;
  isDimmed: boolean;
  /** Without it, the pin lets touches through. */
  onPress?: () => void;
};

export function PinMarker({ title, count, isDimmed, onPress }: PinMarkerProps): ReactNode {
  const palette = usePalette();
  const { t } = useLocale();
  const circleColors = {
    backgroundColor: isDimmed ? palette.switchTrack : palette.accent,
    borderColor: palette.surface,
    boxShadow: `0 2px 5px ${palette.shadow}`,
  };

  return (
    <Pressable
      role="button"
      aria-label={count === 1 ? title : t('layouts.cluster', { count })}
      disabled={!onPress}
      onPress={onPress}
      style={({ pressed }) => [styles.pin, pressed && { opacity: opacity.pressed }]}
    >
      <View style={[styles.circle, circleColors]}>
        {count === 1 ? (
          <Icon icon={BookmarkIcon} color="onAccent" size={sizes.smallIcon} />
        ) : (
          <AppText variant="section" color="onAccent" allowFontScaling={false}>
            {count}
          </AppText>
        )}
      </View>
      {count === 1 && (
        <View style={[styles.title, { backgroundColor: isDimmed ? palette.textMuted : palette.text }]}>
          <AppText variant="tab" color="surface" numberOfLines={1} maxFontSizeMultiplier={MAX_PIN_FONT_SCALE}>
            {title}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pin: {
    minWidth: PIN_BOUNDS.minWidth,
    maxWidth: PIN_BOUNDS.maxWidth,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    paddingTop: (sizes.touchTarget - CIRCLE_SIZE) / 2,
  },
  circle: {
    minWidth: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.pill,
  },
  title: {
    maxWidth: '100%',
    marginTop: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});
