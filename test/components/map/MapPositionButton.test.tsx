import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../utils/interactions';
import { LOCATED_BOOKMARK, renderMapView, tapMapCenter } from '../../utils/mapApp';

test('the position tapped on the map is saved with the bookmark', async () => {
  const { getStoredData } = await renderMapView();
  await pressControl('List');
  await pressControl('Add bookmark');
  await fillField('Title', 'Mixer');

  await pressControl('Choose on map');
  await tapMapCenter();
  await pressControl('Use this position');
  await pressControl('Save');

  const { lat, lng } = LOCATED_BOOKMARK;
  expect(getStoredData().bookmarks[1]).toMatchObject({ title: 'Mixer', lat, lng });
});

test('a build without a map offers no map in the Bookmark Editor', async () => {
  await renderMapView({ isAvailable: false });

  await pressControl('Add bookmark');

  expect(screen.queryByRole('button', { name: 'Choose on map' })).not.toBeOnTheScreen();
});
