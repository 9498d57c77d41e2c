import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/tokens';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.4;

/** True for a Button that shares its row with others. */
export const ButtonRowContext = createContext(false);

/** Buttons side by side, in equal sizes. With a large font they are stacked, so that no word is split. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const isSideBySide = useWindowDimensions().fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;

  return (
    <View style={isSideBySide ? styles.row : styles.column}>
      <ButtonRowContext value={isSideBySide}>{children}</ButtonRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.sm },
});
