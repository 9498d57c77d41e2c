import Constants from 'expo-constants';
import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type LatLng, type MapPressEvent, Marker, type Region, UrlTile } from 'react-native-maps';

import type { MapMarker, MapPosition, MapRegion, Maps, MapViewProps } from '../Maps';

// An older tile is still drawn, and is refreshed in the background.
const TILE_CACHE_MAX_AGE_SECONDS = 30 * 24 * 60 * 60;

function toLatLng({ lat, lng }: MapPosition): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latSpan, longitudeDelta: region.lngSpan };
}

/** Increments when a marker is added, removed or reordered, unless the map had no marker before. */
function useMarkerRevision(markers: MapMarker[]): number {
  const markerIds = markers.map(({ id }) => id).join('\n');
  const [previous, setPrevious] = useState({ markerIds, revision: 0 });
  if (markerIds !== previous.markerIds) {
    setPrevious({ markerIds, revision: previous.markerIds === '' ? previous.revision : previous.revision + 1 });
  }
  return previous.revision;
}

function NativeMapView(props: MapViewProps): ReactNode {
  const { ref, initialRegion, markers, markerColor, colorScheme, tileSource, onPress } = props;
  const mapRef = useRef<MapView>(null);
  const markerRevision = useMarkerRevision(markers);

  useImperativeHandle(ref, () => ({ showRegion: (region) => mapRef.current?.animateToRegion(toRegion(region)) }));

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    // The press event of a marker bubbles to the map.
    if (action !== 'marker-press') onPress({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      // Android reads userInterfaceStyle only when it creates the view. It also overwrites the child at the index
      // of an inserted one, and ignores a removal while another screen covers the map, which leaves wrong pins.
      key={`${colorScheme}/${markerRevision}/${tileSource?.urlTemplate}`}
      ref={mapRef}
      userInterfaceStyle={colorScheme}
      initialRegion={initialRegion && toRegion(initialRegion)}
      // iOS has no map type "none", and hides its base map through shouldReplaceMapContent.
      mapType={tileSource && Platform.OS === 'android' ? 'none' : 'standard'}
      toolbarEnabled={false}
      poiClickEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    >
      {tileSource && (
        <UrlTile
          urlTemplate={tileSource.urlTemplate}
          tileCachePath={tileSource.cachePath}
          tileCacheMaxAge={TILE_CACHE_MAX_AGE_SECONDS}
          offlineMode={tileSource.isOffline}
          shouldReplaceMapContent
        />
      )}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          accessibilityLabel={marker.label}
          coordinate={toLatLng(marker.position)}
          pinColor={markerColor}
          opacity={marker.opacity}
          onPress={marker.onPress}
        />
      ))}
    </MapView>
  );
}

export function createNativeMaps(): Maps {
  return {
    isAvailable: Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
    MapView: NativeMapView,
  };
}
