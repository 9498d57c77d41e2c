import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { sizes } from '@/constants/tokens';
import { ColorSchemeContext } from '@/contexts/ColorSchemeContext';
import { clusterPins, type Pin, PIN_BOUNDS, type PinCluster } from '@/layouts/clusterPins';
import { getPinOffset, type Point, scaleSize } from '@/layouts/geometry';
import type { Size } from '@/services/ImageProcessor';

import { MAX_PIN_FONT_SCALE, PinMarker } from './PinMarker';

export type PinProps<Item extends Pin> = {
  pins: readonly Item[];
  /** This pin is not clustered, and the others are dimmed. */
  selectedPinId?: string;
  onClusterPress?: (cluster: PinCluster<Item>) => void;
};

type PinLayerProps<Item extends Pin> = PinProps<Item> & {
  imageOrigin: Point;
  imageSize: Size;
  /** The scale of the parent view in each frame. */
  scale: SharedValue<number>;
  /** The scale at the end of the last gesture. */
  clusterScale: number;
};

export function PinLayer<Item extends Pin>(props: PinLayerProps<Item>): ReactNode {
  const { pins, selectedPinId, onClusterPress, imageOrigin, imageSize, scale, clusterScale } = props;
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_PIN_FONT_SCALE);
  const inverseScaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 / scale.get() }] }));

  const clusters = useMemo(() => {
    const otherPins = pins.filter(({ id }) => id !== selectedPinId);
    const selectedPins = pins.filter(({ id }) => id === selectedPinId);
    // Larger titles overlap as they would on a smaller image.
    const drawnSize = scaleSize(imageSize, clusterScale / fontScale);
    return [...clusterPins(otherPins, drawnSize), ...clusterPins(selectedPins, drawnSize)];
  }, [pins, selectedPinId, imageSize, clusterScale, fontScale]);

  return (
    // The image keeps its colors in dark mode, so the pins on it do too.
    <ColorSchemeContext value="light">
      {clusters.map((cluster) => {
        const [pin] = cluster;
        const offset = getPinOffset(pin, imageSize);
        const position = { left: imageOrigin.x + offset.x, top: imageOrigin.y + offset.y };
        return (
          <Animated.View key={pin.id} testID={`pin-${pin.id}`} style={[styles.anchor, position, inverseScaleStyle]}>
            <PinMarker
              title={pin.title}
              count={cluster.length}
              isDimmed={selectedPinId !== undefined && pin.id !== selectedPinId}
              onPress={onClusterPress && (() => onClusterPress(cluster))}
            />
          </Animated.View>
        );
      })}
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  // Centered on the pin's position, which is therefore the origin of the inverse scale.
  anchor: {
    position: 'absolute',
    width: PIN_BOUNDS.maxWidth,
    height: 2 * PIN_BOUNDS.height,
    marginLeft: -PIN_BOUNDS.maxWidth / 2,
    marginTop: -PIN_BOUNDS.height,
    paddingTop: PIN_BOUNDS.height - sizes.touchTarget / 2,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
