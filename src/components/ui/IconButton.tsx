import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { opacity, radius, sizes } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';

import { Icon } from './Icon';

const ICON_COLORS = { plain: 'text', muted: 'textMuted', accent: 'accent' } as const;

type IconButtonProps = {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, variant = 'plain', isDisabled }: IconButtonProps): ReactNode {
  const palette = usePalette();

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variant === 'accent' && { backgroundColor: palette.accentSubtle },
        pressed && { backgroundColor: palette.border },
        isDisabled && { opacity: opacity.disabled },
      ]}
    >
      <Icon icon={icon} color={ICON_COLORS[variant]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
