import { screen } from '@testing-library/react-native';

import { createBookmark } from '../../dev/fixtures/records';
import { pressControl } from '../utils/interactions';
import { pickImage, renderLayoutView } from '../utils/layoutApp';
import {
  CANVAS_CENTER,
  getCanvasTransform,
  getImagePointOnScreen,
  getPinOnScreen,
  layOutCanvas,
  matchPoint,
  pinchCanvas,
  tapCanvas,
} from '../utils/layoutCanvas';

const IMAGE_CENTER = { pinX: 0.5, pinY: 0.5 };
// Off center, so that the pinch moves the pin on screen.
const FOCAL_POINT = { x: 165, y: 290 };

async function pinAtCenterAndZoom() {
  const app = await renderLayoutView({ layouts: [], bookmarks: [createBookmark({ id: 'boiler' })] });
  await pressControl('Import a layout');
  await pickImage(app.services);
  await pressControl('Save');

  await layOutCanvas();
  await tapCanvas(CANVAS_CENTER);
  await pressControl('Boiler 2');
  await pressControl('Save');

  await layOutCanvas();
  await pinchCanvas(3, FOCAL_POINT);
  return app;
}

test('a pin at the center of an imported layout is stored as fractions', async () => {
  const { getStoredData } = await pinAtCenterAndZoom();

  expect(getStoredData().bookmarks).toMatchObject([{ layoutId: getStoredData().layouts[0].id, ...IMAGE_CENTER }]);
});

test('the pin stays at the same image point at 3× zoom', async () => {
  await pinAtCenterAndZoom();

  expect(getCanvasTransform().scale).toBe(3);
  expect(getImagePointOnScreen(IMAGE_CENTER)).toEqual(matchPoint({ x: 255, y: 320 }));
  expect(getPinOnScreen('boiler')).toEqual(matchPoint({ x: 255, y: 320 }));
});

test('tapping the pin at 3× zoom opens the Viewer', async () => {
  const { services } = await pinAtCenterAndZoom();

  await pressControl('Boiler 2');

  expect(screen.getByRole('heading', { name: 'Boiler 2' })).toBeOnTheScreen();
  expect(services.site.requestedUrls).toEqual(['https://plant-a.local:443/scada/screens/boiler']);
});
