import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createBookmark } from '../../../dev/fixtures/records';
import { pressControl } from '../../utils/interactions';
import { LOCATED_BOOKMARK, renderMapView, tapMapCenter, TILE_URL_TEMPLATE } from '../../utils/mapApp';

const CALLOUT_TEXT = 'Plant A · screens/boiler';

test('without located bookmarks, the message leads to the editor of a bookmark', async () => {
  await renderMapView({ bookmarks: [createBookmark()] });

  await pressControl('Choose a bookmark');
  await pressControl('Boiler 2');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Boiler 2');
});

test('the map starts fitted to the pins', async () => {
  const { services } = await renderMapView({
    bookmarks: [createBookmark({ lat: 40, lng: 0 }), createBookmark({ lat: 50, lng: 20 })],
  });

  expect(services.maps.lastProps.initialRegion).toEqual({ lat: 45, lng: 10, latSpan: 20, lngSpan: 40 });
});

test('Show all pins fits a panned map to the pins again', async () => {
  await renderMapView();
  act(() =>
    fireGestureHandler(
      getByGestureTestId('map-pan'),
      [0, 0, 500].map((translationX) => ({ translationX })),
    ),
  );
  const pin = screen.getByRole('button', { name: 'Boiler 2' });
  expect(pin).not.toHaveStyle({ left: 195 });

  await pressControl('Show all pins');

  expect(pin).toHaveStyle({ left: 195 });
});

test('the callout of a pin opens the Viewer', async () => {
  await renderMapView();

  await pressControl('Boiler 2');
  await pressControl(CALLOUT_TEXT);

  expect(screen.getByRole('heading', { name: /Boiler 2/ })).toBeOnTheScreen();
});

test('a tap on the map closes the callout', async () => {
  await renderMapView();
  await pressControl('Boiler 2');

  await tapMapCenter();

  expect(screen.queryByText(CALLOUT_TEXT)).not.toBeOnTheScreen();
});

test('bookmarks at one position share a pin and a chooser', async () => {
  await renderMapView({ bookmarks: [LOCATED_BOOKMARK, { ...LOCATED_BOOKMARK, id: 'other', title: 'Boiler 1' }] });

  await pressControl('2 screens here');

  expect(screen.getAllByRole('button', { name: /^Boiler/ })).toHaveLength(2);
});

test('the list button offers the located bookmarks only', async () => {
  await renderMapView({ bookmarks: [LOCATED_BOOKMARK, createBookmark({ title: 'Boiler 1' })] });

  await pressControl('Screens on the map');

  expect(screen.getByText(/^Boiler/)).toHaveTextContent('Boiler 2');
});

test('pins work offline', async () => {
  const { services } = await renderMapView();
  act(() => services.network.setOnline(false));

  await pressControl('Boiler 2');

  expect(screen.getByText(CALLOUT_TEXT)).toBeOnTheScreen();
});

test('offline, the map reads the tiles of the tile server from the cache', async () => {
  const { services } = await renderMapView({ tileUrlTemplate: TILE_URL_TEMPLATE });
  const viewedTileCount = screen.getAllByTestId('map-tile').length;

  act(() => services.network.setOnline(false));

  expect(services.maps.lastProps.tileSource).toEqual({
    urlTemplate: TILE_URL_TEMPLATE,
    cachePath: '/tiles',
    isOffline: true,
  });
  expect(screen.getAllByTestId('map-tile')).toHaveLength(viewedTileCount);
});

test('a build without a map says so and lists the located bookmarks', async () => {
  await renderMapView({ isAvailable: false });

  expect(screen.getByText('The map isn’t set up')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Boiler 2' })).toBeOnTheScreen();
});
