import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../utils/interactions';
import { renderMapView, TILE_URL_TEMPLATE } from '../../utils/mapApp';

async function submitAddress(address) {
  await pressControl('Settings', 'tab');
  await pressControl('Map tile server');
  await fillField('Tile address', address);
  await pressControl('Save');
}

test('the map uses the saved address', async () => {
  const { services } = await renderMapView();

  await submitAddress(TILE_URL_TEMPLATE);

  expect(services.maps.lastProps.tileSource.urlTemplate).toBe(TILE_URL_TEMPLATE);
});

test('an empty address selects the default map', async () => {
  const { getStoredData } = await renderMapView({ tileUrlTemplate: TILE_URL_TEMPLATE });

  await submitAddress('');

  expect(getStoredData().settings.tileUrlTemplate).toBeNull();
});

test('an invalid address gets its error at the field', async () => {
  await renderMapView();

  await submitAddress('https://tiles.test');

  expect(screen.getByRole('alert')).toHaveTextContent('The address must contain {z}, {x} and {y}.');
});
