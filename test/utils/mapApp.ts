import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DEFAULT_SETTINGS } from '@/store/schemas/settings';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createBookmark, createSystem } from '../../dev/fixtures/records';
import { renderApp } from './renderApp';

export const LOCATED_BOOKMARK = createBookmark({ id: 'boiler', lat: 49.48, lng: 8.45 });
export const TILE_URL_TEMPLATE = 'https://tiles.test/{z}/{x}/{y}.png';

/** Renders the app with Home showing its Map view. */
export async function renderMapView({
  bookmarks = [LOCATED_BOOKMARK],
  tileUrlTemplate = null,
  isAvailable = true,
} = {}) {
  const services = createFakeServices();
  services.maps.isAvailable = isAvailable;
  const settings = { ...DEFAULT_SETTINGS, defaultHome: 'map', tileUrlTemplate };
  return renderApp({ services, data: { systems: [createSystem()], bookmarks, settings } });
}

export async function tapMapCenter() {
  await act(async () => fireGestureHandler(getByGestureTestId('map-tap'), [{ x: 195, y: 300 }]));
}
