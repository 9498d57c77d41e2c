import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, use, useMemo } from 'react';

import { ColorSchemeContext, usePalette } from '@/contexts/ColorSchemeContext';

export function NavigationProvider({ children }: PropsWithChildren): ReactNode {
  const isDark = use(ColorSchemeContext) === 'dark';
  const palette = usePalette();

  const theme = useMemo<Theme>(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: palette.accent,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.border,
        notification: palette.danger,
      },
    }),
    [isDark, palette],
  );

  return (
    <NavigationContainer theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </NavigationContainer>
  );
}
