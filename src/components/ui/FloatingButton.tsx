import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getFloatingShadow } from '@/constants/palettes';
import { radius, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';

import { Button, type ButtonProps } from './Button';

/** Bottom padding that keeps the end of a list clear of a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = sizes.button + 2 * spacing.lg;

export function FloatingButton(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>): ReactNode {
  const palette = usePalette();
  return <Button {...props} style={[styles.button, { boxShadow: getFloatingShadow(palette) }]} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.pill,
  },
});
