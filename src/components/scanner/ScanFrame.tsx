import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/contexts/ColorSchemeContext';

const CORNERS_PATH =
  'M4 60V32A28 28 0 0 1 32 4H60 M196 4H224A28 28 0 0 1 252 32V60 M252 196V224A28 28 0 0 1 224 252H196 M60 252H32A28 28 0 0 1 4 224V196';

/** An aiming aid above the area of the result panel. The decoder reads the whole image. */
export function ScanFrame(): ReactNode {
  const palette = usePalette();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 256 256" fill="none" strokeLinecap="round">
        <Path d={CORNERS_PATH} stroke={palette.shadow} strokeWidth={7} />
        <Path d={CORNERS_PATH} stroke={palette.text} strokeWidth={4} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: '20%', left: '17%', width: '66%', height: '38%' },
});
