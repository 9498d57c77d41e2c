import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, use } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/palettes';
import { opacity, radius, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';

import { AppText } from './AppText';
import { ButtonRowContext } from './ButtonRow';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'warning' | 'danger' | 'dangerSecondary';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentSubtle' },
  plain: { foreground: 'accent' },
  warning: { foreground: 'onAccent', background: 'warning' },
  danger: { foreground: 'onAccent', background: 'danger' },
  dangerSecondary: { foreground: 'danger', background: 'dangerSubtle' },
};

export type ButtonProps = {
  label: string;
  onPress: () => void;
  /** For a screen that has several buttons with the same `label`. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const isInRow = use(ButtonRowContext);
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        isInRow && styles.inRow,
        background && { backgroundColor: palette[background] },
        pressed && { opacity: opacity.pressed },
        isDisabled && { opacity: opacity.disabled },
        style,
      ]}
    >
      {isBusy && <Spinner color={foreground} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} size={sizes.mediumIcon + 2} />}
      <AppText variant={size === 'compact' ? 'bodyStrong' : 'button'} color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  inRow: { flex: 1 },
  regular: { minHeight: sizes.button },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1, textAlign: 'center' },
});
