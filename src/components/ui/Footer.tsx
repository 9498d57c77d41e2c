import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';

import { readableColumn } from './readableColumn';

/** A column of buttons at the bottom of a screen, with the primary action first. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  return <View style={[readableColumn, styles.footer]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
