import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ColorSchemeContext, usePalette } from '@/contexts/ColorSchemeContext';

/** The frame of a screen outside the navigator. It fills the window. */
export function StandaloneScreen({ children }: PropsWithChildren): ReactNode {
  const isDark = use(ColorSchemeContext) === 'dark';
  const palette = usePalette();

  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} hidden={false} />
      {children}
    </SafeAreaView>
  );
}
