import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, radius } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'isDisabled'> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

/** The whole row is the switch, for a gloved hand. The thumb moves only when `value` changes. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) }],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? palette.accent : palette.switchTrack }]}>
          <Animated.View style={[styles.thumb, { backgroundColor: palette.switchThumb }, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING, padding: TRACK_PADDING, borderRadius: radius.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
});
