import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';

type ProgressBarProps = {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
};

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radius.pill },
});
