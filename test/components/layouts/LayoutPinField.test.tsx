import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../utils/interactions';
import { LAYOUT, pickImage, renderLayoutView } from '../../utils/layoutApp';
import { getImagePointOnScreen, layOutCanvas, tapCanvas } from '../../utils/layoutCanvas';

async function openLayoutField(options) {
  const app = await renderLayoutView(options);
  await pressControl('Map');
  await pressControl('Add bookmark');
  await fillField('Title', 'Mixer');
  await pressControl('Layout, Not on a layout');
  return app;
}

test('the chosen layout and position are saved with the bookmark', async () => {
  const { getStoredData } = await openLayoutField();
  await pressControl('Ground floor');
  await layOutCanvas();

  await tapCanvas(getImagePointOnScreen({ pinX: 0.25, pinY: 0.75 }));
  await pressControl('Use this position');
  await pressControl('Save');

  expect(getStoredData().bookmarks).toMatchObject([
    { layoutId: LAYOUT.id, pinX: expect.closeTo(0.25, 6), pinY: expect.closeTo(0.75, 6) },
  ]);
});

test('Remove pin clears the field', async () => {
  await openLayoutField();
  await pressControl('Ground floor');
  await pressControl('Use this position');

  await pressControl('Remove pin');

  expect(screen.getByRole('button', { name: 'Layout, Not on a layout' })).toBeOnTheScreen();
});

test('the first layout can be imported from the field', async () => {
  const { services } = await openLayoutField({ layouts: [] });

  await pickImage(services);
  await pressControl('Save');
  await pressControl('Use this position');

  expect(screen.getByRole('button', { name: 'Layout, Boiler house' })).toBeOnTheScreen();
});
