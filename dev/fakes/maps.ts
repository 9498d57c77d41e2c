import { createElement } from 'react';

import type { Maps, MapViewProps } from '@/services/Maps';

import { FakeMapView } from './map/FakeMapView';

export type FakeMaps = Maps & {
  /** The props of the map that was rendered last. */
  lastProps: MapViewProps | null;
};

export function createFakeMaps(): FakeMaps {
  const cachedTileKeys = new Set<string>();
  const maps: FakeMaps = {
    isAvailable: true,
    lastProps: null,
    MapView: (props) => {
      if (!maps.isAvailable) throw new Error('MapView was mounted without a Google Maps API key');
      maps.lastProps = props;
      return createElement(FakeMapView, { ...props, cachedTileKeys });
    },
  };
  return maps;
}
