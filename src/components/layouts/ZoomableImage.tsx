import { type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  ResumableZoom,
  type ResumableZoomRefType,
  type TapGestureEvent,
  useTransformationState,
} from 'react-native-zoom-toolkit';

import type { Pin, PinCluster } from '@/layouts/clusterPins';
import {
  fitImageSize,
  getImageMargin,
  getPinPosition,
  MAX_SCALE,
  MIN_SCALE,
  type PinPosition,
} from '@/layouts/geometry';
import type { Size } from '@/services/ImageProcessor';
import type { Layout } from '@/store/schemas/layout';

import { FullResolutionImage } from './FullResolutionImage';
import { PinLayer, type PinProps } from './PinLayer';
import { ZoomControls } from './ZoomControls';

// The library's long press cannot be disabled, and would cancel a slow press on a pin.
const LONG_PRESS_DURATION_MS = 60_000;

export type LayoutImageProps<Item extends Pin> = PinProps<Item> & {
  layout: Layout;
  onImageTap?: (position: PinPosition) => void;
};

type ZoomableImageProps<Item extends Pin> = LayoutImageProps<Item> & {
  uri: string;
  viewSize: Size;
  onError: () => void;
};

/** Gestures transform the image on the UI thread. React renders once a zoom has ended, to cluster the pins again. */
export function ZoomableImage<Item extends Pin>(props: ZoomableImageProps<Item>): ReactNode {
  const { layout, uri, viewSize, pins, selectedPinId, onClusterPress, onImageTap, onError } = props;
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const wasPinPressed = useRef(false);
  const { state: transform, onUpdate } = useTransformationState('common');
  const [clusterScale, setClusterScale] = useState(MIN_SCALE);
  const imageSize = useMemo(() => fitImageSize(layout, viewSize), [layout, viewSize]);
  const margin = getImageMargin(viewSize);

  function handleZoomEnd(): void {
    if (zoomRef.current) setClusterScale(zoomRef.current.getState().scale);
  }

  function handleScaleChange(scale: number): void {
    zoomRef.current?.zoom(scale);
    setClusterScale(scale);
  }

  function handleTouchStart(): boolean {
    wasPinPressed.current = false;
    return false;
  }

  function handleClusterPress(cluster: PinCluster<Item>): void {
    wasPinPressed.current = true;
    onClusterPress?.(cluster);
  }

  function handleTap(event: TapGestureEvent): void {
    const position = getPinPosition(event, imageSize, viewSize);
    // The tap gesture also reports a touch that a pin has handled.
    if (position && !wasPinPressed.current) onImageTap?.(position);
  }

  return (
    <>
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        maxScale={MAX_SCALE}
        // The default mode, "bounce", sets React state when a pinch starts.
        scaleMode="clamp"
        longPressDuration={LONG_PRESS_DURATION_MS}
        onUpdate={onUpdate}
        onPinchEnd={handleZoomEnd}
        onDoubleTapEnd={handleZoomEnd}
        onTap={handleTap}
      >
        <View
          testID="layout-content"
          onStartShouldSetResponderCapture={handleTouchStart}
          style={{ paddingHorizontal: margin.x, paddingVertical: margin.y }}
        >
          <FullResolutionImage layout={layout} uri={uri} drawnSize={imageSize} onError={onError} />
          <PinLayer
            pins={pins}
            selectedPinId={selectedPinId}
            onClusterPress={onClusterPress && handleClusterPress}
            imageOrigin={margin}
            imageSize={imageSize}
            scale={transform.scale}
            clusterScale={clusterScale}
          />
        </View>
      </ResumableZoom>
      <ZoomControls scale={clusterScale} onChange={handleScaleChange} />
    </>
  );
}
