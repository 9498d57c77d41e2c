import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop, Text } from 'react-native-svg';
import { encode } from 'uqr';

import { fontFamilies } from '@/constants/tokens';

const COLORS = { lit: '#7C8892', unlit: '#46515B', edge: '#1C2329', paper: '#E9E9E4', ink: '#111111' };
const QR_CODE_SIZE = 112;
const MAX_CAPTION_LENGTH = 16;

function createQrCodePath(value: string): { path: string; moduleCount: number } {
  const { data, size } = encode(value, { border: 0 });
  const modules = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return { path: modules.join(''), moduleCount: size };
}

/** A label on a steel cabinet. */
export function FakeCameraImage({ labelValue, isTorchOn }: { labelValue: string; isTorchOn: boolean }): ReactNode {
  const caption = labelValue.slice(0, MAX_CAPTION_LENGTH);
  const { path, moduleCount } = useMemo(() => createQrCodePath(caption), [caption]);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="lighting" cy="36%" fy="36%" r="75%">
            <Stop offset={0} stopColor={isTorchOn ? COLORS.lit : COLORS.unlit} />
            <Stop offset={1} stopColor={COLORS.edge} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#lighting)" />
      </Svg>
      <Svg width="50%" height="29%" viewBox="-90 -90 180 180" style={styles.label}>
        <Rect x={-70} y={-80} width={140} height={160} rx={8} fill={COLORS.paper} />
        <Path d={path} fill={COLORS.ink} transform={`translate(-56 -66) scale(${QR_CODE_SIZE / moduleCount})`} />
        <Text y={66} fill={COLORS.ink} fontFamily={fontFamilies.monoMedium} fontSize={12} textAnchor="middle">
          {caption}
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: '24.5%', left: '25%', transform: [{ rotate: '-4deg' }] },
});
