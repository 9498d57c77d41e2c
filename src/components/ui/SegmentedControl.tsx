import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { opacity, radius, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

const MAX_FONT_SCALE = 1.4;

type Segment<Value> = { value: Value; label: string; accessibilityLabel?: string; icon?: LucideIcon };

type SegmentedControlProps<Value> = {
  /** Read by screen readers. */
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const palette = usePalette();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: palette.fill }]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Pressable
            key={segment.value}
            role="radio"
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={({ pressed }) => [styles.segment, pressed && { opacity: opacity.pressed }]}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: palette.segmentThumb }]}>
              {segment.icon && <Icon icon={segment.icon} color={color} size={sizes.smallIcon + 2} />}
              <AppText
                variant="section"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.label}
              >
                {segment.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.input },
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  thumb: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
  },
  label: { flexShrink: 1 },
});
