import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';
import type { SignalStrength } from '@/station/nearbyStations';

const BAR_HEIGHTS = [7, 12, 17];
const FILLED_BAR_COUNTS: Record<SignalStrength, number> = { weak: 1, medium: 2, strong: 3 };

export function SignalIndicator({ signalStrength }: { signalStrength: SignalStrength }): ReactNode {
  const palette = usePalette();
  const { t } = useLocale();

  return (
    // A flattened view would lose its label.
    <View collapsable={false} role="img" aria-label={t(`stations.signal.${signalStrength}`)} style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => {
        const backgroundColor = index < FILLED_BAR_COUNTS[signalStrength] ? palette.textMuted : palette.border;
        return <View key={height} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: radius.pill },
});
