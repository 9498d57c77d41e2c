import type { ReactNode } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';

import { palettes } from '@/constants/palettes';
import { scaleSize } from '@/layouts/geometry';
import type { Size } from '@/services/ImageProcessor';
import type { Layout } from '@/store/schemas/layout';

type FullResolutionImageProps = { layout: Layout; uri: string; drawnSize: Size; onError: () => void };

/**
 * React Native decodes a local file at the layout size of its view, which blurs it when zoomed.
 * The image is therefore laid out at its own pixel size and scaled to `drawnSize` by a transform.
 */
export function FullResolutionImage({ layout, uri, drawnSize, onError }: FullResolutionImageProps): ReactNode {
  const decodedSize = scaleSize(layout, 1 / PixelRatio.get());
  const transform = [{ scale: drawnSize.width / decodedSize.width }];

  return (
    <View testID="layout-image" style={[styles.frame, drawnSize]}>
      <Image
        accessible
        role="img"
        aria-label={layout.name}
        source={{ uri }}
        // Turns off Android's downsampling of large bitmaps.
        resizeMethod="none"
        onError={onError}
        style={[styles.image, decodedSize, { transform }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // CAD programs export black lines on a transparent background.
  frame: { backgroundColor: palettes.light.surface },
  image: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
