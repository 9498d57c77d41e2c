import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/palettes';
import { type TextVariant, typography } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';

type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorName };

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps): ReactNode {
  const palette = usePalette();
  return <Text {...props} style={[typography[variant], { color: palette[color] }, style]} />;
}
