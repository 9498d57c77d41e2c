import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Tone, toneColors } from '@/constants/palettes';
import { radius, sizes } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { getInitials } from '@/utils/text';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** Above this scale the tile is omitted, because the text beside it needs the width. */
const MAX_FONT_SCALE = 1.5;

type TileProps = { tone?: Tone } & ({ icon: LucideIcon } | { name: string });

/** The square at the start of a row. It shows `icon`, or the initials of `name`. */
export function Tile(props: TileProps): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = toneColors[props.tone ?? 'neutral'];
  if (fontScale > MAX_FONT_SCALE) return null;

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: palette[background] }]}>
      {'icon' in props ? (
        <Icon icon={props.icon} color={foreground} size={sizes.mediumIcon} />
      ) : (
        <AppText variant="section" color={foreground} allowFontScaling={false}>
          {getInitials(props.name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
