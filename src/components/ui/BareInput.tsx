import { type ReactNode, type Ref, use } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { sizes, spacing, typography } from '@/constants/tokens';
import { ColorSchemeContext, usePalette } from '@/contexts/ColorSchemeContext';

export type BareInputProps = Omit<TextInputProps, 'style'> & {
  ref?: Ref<TextInput>;
  /** `identifier` turns off autocorrection and capitalization. `code` also uses the monospace font. */
  kind?: 'text' | 'identifier' | 'code';
};

/** A themed TextInput without a frame. */
export function BareInput({ kind = 'text', ...props }: BareInputProps): ReactNode {
  const palette = usePalette();
  const colorScheme = use(ColorSchemeContext);
  // lineHeight is omitted: it misaligns the text of a single-line TextInput on iOS.
  const { fontFamily, fontSize } = kind === 'code' ? typography.monoBody : typography.body;
  const isProse = kind === 'text';

  return (
    <TextInput
      autoCapitalize={isProse ? 'sentences' : 'none'}
      autoCorrect={isProse}
      spellCheck={isProse}
      keyboardAppearance={colorScheme}
      placeholderTextColor={palette.textMuted}
      cursorColor={palette.accent}
      {...props}
      style={[styles.input, { fontFamily, fontSize, color: palette.text }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    // The enclosing frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
