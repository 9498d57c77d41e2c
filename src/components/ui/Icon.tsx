import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/palettes';
import { sizes } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number };

/** Decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = sizes.icon }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} strokeWidth={size > sizes.icon ? 1.6 : 2} />
    </View>
  );
}
