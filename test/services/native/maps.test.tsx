import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createNativeMaps } from '@/services/native/maps';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker', UrlTile: 'UrlTile' }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const TILE_SOURCE = { urlTemplate: 'https://tiles.test/{z}/{x}/{y}', cachePath: '/tiles', isOffline: true };
const coordinate = { latitude: 49, longitude: 8 };

function renderMap(props) {
  const { MapView } = createNativeMaps();
  const onPress = jest.fn();
  const initialProps = { markers: [], markerColor: 'blue', colorScheme: 'light', tileSource: null, onPress, ...props };
  render(<MapView {...initialProps} />);
  return { onPress, updateProps: (changes) => screen.rerender(<MapView {...initialProps} {...changes} />) };
}

function createMarkers(...ids) {
  return ids.map((id) => ({ id, label: id, position: { lat: 49, lng: 8 } }));
}

test('without a Google Maps key, the map is available on iOS only', () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = false;

  expect(createNativeMaps().isAvailable).toBe(Platform.OS === 'ios');
});

test('with a Google Maps key, the map is available', () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = true;

  expect(createNativeMaps().isAvailable).toBe(true);
});

test('a tile source becomes a cached UrlTile', () => {
  renderMap({ tileSource: TILE_SOURCE });

  expect(screen.UNSAFE_getByType('UrlTile').props).toMatchObject({
    urlTemplate: TILE_SOURCE.urlTemplate,
    tileCachePath: '/tiles',
    offlineMode: true,
  });
});

test('a tile source replaces the base map', () => {
  renderMap({ tileSource: TILE_SOURCE });

  expect(screen.root).toHaveProp('mapType', Platform.select({ android: 'none', ios: 'standard' }));
  expect(screen.UNSAFE_getByType('UrlTile')).toHaveProp('shouldReplaceMapContent', true);
});

test.each([
  ['inserting a marker', { markers: createMarkers('filler', 'boiler', 'pump') }],
  ['removing a marker', { markers: createMarkers('boiler') }],
  ['adding a tile source', { tileSource: TILE_SOURCE }],
])('%s recreates the native view', (_description, changes) => {
  const { updateProps } = renderMap({ markers: createMarkers('boiler', 'pump') });
  const initialView = screen.root;

  updateProps(changes);

  expect(screen.root === initialView).toBe(false);
});

test('adding the first marker keeps the native view', () => {
  const { updateProps } = renderMap();
  const initialView = screen.root;

  updateProps({ markers: createMarkers('draft') });

  expect(screen.root === initialView).toBe(true);
});

test('moving a marker keeps the native view', () => {
  const [marker] = createMarkers('draft');
  const { updateProps } = renderMap({ markers: [marker] });
  const initialView = screen.root;

  updateProps({ markers: [{ ...marker, position: { lat: 50, lng: 9 } }] });

  expect(screen.root === initialView).toBe(true);
});

test('a press on the map reports its position', () => {
  const { onPress } = renderMap();

  screen.root.props.onPress({ nativeEvent: { coordinate } });

  expect(onPress).toHaveBeenCalledWith({ lat: 49, lng: 8 });
});

test('a marker press that bubbles to the map is ignored', () => {
  const { onPress } = renderMap();

  fireEvent.press(screen.root, { nativeEvent: { action: 'marker-press', coordinate } });

  expect(onPress).not.toHaveBeenCalled();
});
