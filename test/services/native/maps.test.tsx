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
  render(
    <MapView markers={[]} markerColor="blue" colorScheme="light" tileSource={null} onPress={onPress} {...props} />,
  );
  return { onPress };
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
