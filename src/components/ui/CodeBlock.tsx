import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';

import { AppText } from './AppText';

/** An address or a code that the user reads in full. */
export function CodeBlock({ text }: { text: string }): ReactNode {
  const palette = usePalette();

  return (
    <View style={[styles.block, { backgroundColor: palette.fill }]}>
      <AppText selectable variant="monoCaption">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { padding: spacing.md, borderRadius: radius.input },
});
