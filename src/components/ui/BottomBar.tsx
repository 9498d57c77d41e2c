import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { usePalette } from '@/contexts/ColorSchemeContext';

import { readableColumn } from './readableColumn';

export function BottomBar({ role, children }: PropsWithChildren<{ role: 'tablist' | 'toolbar' }>): ReactNode {
  const palette = usePalette();

  return (
    <SafeAreaView
      edges={['bottom', 'left', 'right']}
      style={[styles.bar, { backgroundColor: palette.surface, borderColor: palette.border }]}
    >
      <View role={role} style={[readableColumn, styles.buttons]}>
        {children}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  buttons: { flexDirection: 'row' },
});
