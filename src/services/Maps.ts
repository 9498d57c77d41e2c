import type { ComponentType, Ref } from 'react';

import type { ColorScheme } from '@/constants/palettes';

export type MapPosition = { lat: number; lng: number };

/** A center and the spans around it, in degrees. */
export type MapRegion = MapPosition & { latSpan: number; lngSpan: number };

export type MapMarker = {
  id: string;
  position: MapPosition;
  /** The accessibility label. Native markers do not reliably expose it, so a map also needs a list of its pins. */
  label: string;
  opacity?: number;
  onPress?: () => void;
};

type TileSource = {
  urlTemplate: string;
  /** Viewed tiles are stored here as z/x/y, whichever server they came from. */
  cachePath: string;
  /** Draws cached tiles only. */
  isOffline: boolean;
};

export type MapViewHandle = { showRegion: (region: MapRegion) => void };

export type MapViewProps = {
  ref?: Ref<MapViewHandle>;
  /** Read on mount, and when a change of the marker ids, color scheme or tile server recreates the native view. */
  initialRegion?: MapRegion;
  markers: MapMarker[];
  markerColor: string;
  colorScheme: ColorScheme;
  /** null selects the device's default map. */
  tileSource: TileSource | null;
  /** Not called for a press on a marker. */
  onPress: (position: MapPosition) => void;
};

export type Maps = {
  /** False in an Android build without a Google Maps key, where mounting `MapView` crashes the app. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
};
