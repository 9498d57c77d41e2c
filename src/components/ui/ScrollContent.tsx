import { createContext, type PropsWithChildren, type ReactNode, type Ref, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { sizes, spacing } from '@/constants/tokens';

import { readableColumn } from './readableColumn';

/** Room for the lower edge of a field and its error message. */
const CARET_BOTTOM_MARGIN = sizes.button;

/** The height of the footer that sits on the keyboard. */
export const StickyFooterHeightContext = createContext(0);

/** The scrolling body of a screen, at a readable width. It keeps the focused field above the keyboard. */
export function ScrollContent({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<KeyboardAwareScrollViewRef> }>): ReactNode {
  const stickyFooterHeight = use(StickyFooterHeightContext);

  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={stickyFooterHeight + CARET_BOTTOM_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={[readableColumn, styles.content]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
