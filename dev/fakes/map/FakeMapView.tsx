import { type ReactNode, useEffect, useImperativeHandle, useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import { palettes } from '@/constants/palettes';
import { useViewSize } from '@/hooks/layouts/useViewSize';
import type { MapViewProps } from '@/services/Maps';

import { fitCamera, getVisibleTiles, panCamera, type TileCoordinates, toMapPosition, toViewPoint } from './projection';
import { getFakeTileUri } from './tileSource';

const DEFAULT_REGION = { lat: 49.4824, lng: 8.4595, latSpan: 0.014, lngSpan: 0.014 };
// Jest reports no layout.
const DEFAULT_VIEW_SIZE = { width: 390, height: 600 };
const MARKER_SIZE = 48;

function getTileKey({ z, x, y }: TileCoordinates): string {
  return `${z}/${x}/${y}`;
}

/** Like react-native-maps, it caches the tiles of a tile source only, and draws no others in offline mode. */
export function FakeMapView(props: MapViewProps & { cachedTileKeys: Set<string> }): ReactNode {
  const { ref, markers, markerColor, colorScheme, tileSource, cachedTileKeys, onPress } = props;
  const { viewSize: measuredSize, handleLayout } = useViewSize();
  const [region, setRegion] = useState(props.initialRegion ?? DEFAULT_REGION);
  const [panOffset, setPanOffset] = useState({ x: 0, y: 0 });
  const viewSize = measuredSize ?? DEFAULT_VIEW_SIZE;
  const camera = panCamera(fitCamera(region, viewSize), panOffset);
  const tiles = getVisibleTiles(camera, viewSize).filter(
    (tile) => !tileSource?.isOffline || cachedTileKeys.has(getTileKey(tile)),
  );

  useEffect(() => {
    if (tileSource) for (const tile of tiles) cachedTileKeys.add(getTileKey(tile));
  });

  useImperativeHandle(ref, () => ({
    showRegion: (newRegion) => {
      setRegion(newRegion);
      setPanOffset({ x: 0, y: 0 });
    },
  }));

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => setPanOffset(({ x, y }) => ({ x: x + changeX, y: y + changeY })));
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .onEnd((event) => onPress(toMapPosition(event, camera, viewSize)));

  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {tiles.map((tile) => (
        <Image
          key={getTileKey(tile)}
          testID="map-tile"
          source={{ uri: getFakeTileUri(tile, colorScheme) }}
          style={[styles.tile, tile.frame]}
        />
      ))}
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <View testID="map" style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {markers.map((marker) => {
        const { x, y } = toViewPoint(marker.position, camera, viewSize);
        return (
          <Pressable
            key={marker.id}
            role="button"
            aria-label={marker.label}
            onPress={marker.onPress}
            style={[styles.marker, { left: x, top: y, opacity: marker.opacity }]}
          >
            <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
              <Path
                d="M24 47C21 37 10 31 10 20a14 14 0 0 1 28 0c0 11-11 17-14 27z"
                fill={markerColor}
                stroke={palettes.light.surface}
                strokeWidth={1.5}
              />
              <Circle cx={24} cy={20} r={5} fill={palettes.light.surface} />
            </Svg>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
  marker: { position: 'absolute', marginLeft: -MARKER_SIZE / 2, marginTop: -MARKER_SIZE },
});
