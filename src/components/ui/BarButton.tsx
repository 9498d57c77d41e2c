import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { opacity, radius, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

// Five labels must fit side by side on a 320 dp screen.
const MAX_FONT_SCALE = 1.2;

type BarButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  role?: 'button' | 'tab';
  variant?: 'bar' | 'rail';
  isSelected?: boolean;
  isDisabled?: boolean;
};

/** An icon above a label, in a bottom bar or in the side rail. */
export function BarButton({
  icon,
  label,
  onPress,
  role = 'button',
  variant = 'bar',
  isSelected,
  isDisabled,
}: BarButtonProps): ReactNode {
  const palette = usePalette();
  const color = isSelected ? 'accent' : 'textMuted';

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variant === 'bar' && styles.barButton,
        pressed && { backgroundColor: palette.fill },
        isDisabled && { opacity: opacity.disabled },
      ]}
    >
      <View style={variant === 'rail' && [styles.indicator, isSelected && { backgroundColor: palette.accentSubtle }]}>
        <Icon icon={icon} color={role === 'button' ? 'text' : color} />
      </View>
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
  barButton: { flex: 1 },
  indicator: { width: 60, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 18 },
});
