import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { sizes, spacing } from '@/constants/tokens';

import { readableColumn } from './readableColumn';

// The footer sits on the keyboard, and a field's error message is below the caret.
const CARET_TO_KEYBOARD_DISTANCE = sizes.button + 2 * spacing.md + sizes.row;

/** The scrolling body of a screen, at a readable width. It keeps the focused field above the keyboard. */
export function ScrollContent({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<KeyboardAwareScrollViewRef> }>): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={CARET_TO_KEYBOARD_DISTANCE}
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
