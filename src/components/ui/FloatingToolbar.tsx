import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';

/** The bottom right corner is reserved for a FloatingButton. */
type FloatingToolbarProps = PropsWithChildren<{ corner: 'topLeft' | 'topRight' | 'bottomLeft' }>;

/** A row of controls above a map or an image. */
export function FloatingToolbar({ corner, children }: FloatingToolbarProps): ReactNode {
  const palette = usePalette();
  const colors = {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    boxShadow: `0 1px 4px ${palette.shadow}`,
  };

  return <View style={[styles.toolbar, styles[corner], colors]}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', maxWidth: '70%', flexDirection: 'row', borderWidth: 1, borderRadius: radius.pill },
  topLeft: { top: spacing.md, left: spacing.lg },
  topRight: { top: spacing.md, right: spacing.lg },
  bottomLeft: { bottom: spacing.lg + 3, left: spacing.lg },
});
