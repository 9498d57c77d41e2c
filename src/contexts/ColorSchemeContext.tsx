import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';

import { type ColorScheme, type Palette, palettes } from '@/constants/palettes';

import { useStoreValue } from './StoreContext';

/** A screen that is always dark wraps its content in <ColorSchemeContext value="dark">. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function ColorSchemeProvider({ children }: PropsWithChildren): ReactNode {
  const appearance = useStoreValue((data) => data.settings.appearance);
  const deviceColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? deviceColorScheme : appearance;

  return <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>;
}

export function usePalette(): Palette {
  return palettes[use(ColorSchemeContext)];
}
