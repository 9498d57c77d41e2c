import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/palettes';
import { usePalette } from '@/contexts/ColorSchemeContext';

type SpinnerProps = { color?: ColorName; size?: 'small' | 'large' };

export function Spinner({ color = 'accent', size = 'small' }: SpinnerProps): ReactNode {
  const palette = usePalette();
  return <ActivityIndicator aria-hidden color={palette[color]} size={size} />;
}
