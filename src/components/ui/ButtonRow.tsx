import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '@/constants/tokens';

/** At the default font size. */
const SIDE_BY_SIDE_MIN_WIDTH = 275;

/** True for a Button that shares its row with others. */
export const ButtonRowContext = createContext(false);

type ButtonRowProps = PropsWithChildren<{
  /** For `children` in a Footer's order, so that the primary action is on the right, or at the top when stacked. */
  isReversed?: boolean;
}>;

/** Buttons side by side, in equal sizes. With a large font they are stacked, so that no word is split. */
export function ButtonRow({ isReversed, children }: ButtonRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = Math.min(width, sizes.readableWidth) >= SIDE_BY_SIDE_MIN_WIDTH * fontScale;

  return (
    <View style={isSideBySide ? [styles.row, isReversed && styles.reversed] : styles.column}>
      <ButtonRowContext value={isSideBySide}>{children}</ButtonRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  reversed: { flexDirection: 'row-reverse' },
  column: { gap: spacing.sm },
});
