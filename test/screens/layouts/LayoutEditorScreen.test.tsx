import { screen } from '@testing-library/react-native';

import { createBookmark } from '../../../dev/fixtures/records';
import { fillField, pressControl } from '../../utils/interactions';
import { createPinnedBookmark, LAYOUT, renderLayoutView } from '../../utils/layoutApp';
import { getImagePointOnScreen, layOutCanvas, pinchCanvas, tapCanvas } from '../../utils/layoutCanvas';
import { TABLET_SIZE } from '../../utils/renderApp';

const POSITION = { pinX: 0.3, pinY: 0.4 };
const EXPECTED_PIN = { layoutId: LAYOUT.id, pinX: expect.closeTo(0.3, 6), pinY: expect.closeTo(0.4, 6) };

async function openEditor(options = {}) {
  const bookmarks = [createPinnedBookmark({ pinY: 0.9 }), createBookmark({ title: 'Filler' })];
  const app = await renderLayoutView({ bookmarks, ...options });
  await pressControl('Edit layout');
  await layOutCanvas();
  return app;
}

async function pinFiller() {
  await tapCanvas(getImagePointOnScreen(POSITION));
  await pressControl('Filler');
}

test('a tap on the zoomed image pins the chosen bookmark at that image point', async () => {
  const { getStoredData } = await openEditor();
  await pinchCanvas(4, { x: 120, y: 250 });

  await pinFiller();
  await pressControl('Save');

  expect(getStoredData().bookmarks[1]).toMatchObject(EXPECTED_PIN);
});

test('the list of unpinned bookmarks omits pinned ones', async () => {
  await openEditor();

  await pressControl('Not pinned (1)');

  expect(screen.getByRole('button', { name: 'Filler' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Boiler 2' })).not.toBeOnTheScreen();
});

test('a bookmark selected in the side panel of a tablet is pinned by the next tap', async () => {
  const { getStoredData } = await openEditor({ windowSize: TABLET_SIZE });

  await pressControl('Filler');
  await tapCanvas(getImagePointOnScreen(POSITION));
  await pressControl('Save');

  expect(getStoredData().bookmarks[1]).toMatchObject(EXPECTED_PIN);
});

test('Move pin moves the pin to the next tap', async () => {
  const { getStoredData } = await openEditor();

  await pressControl('Boiler 2');
  await pressControl('Move pin');
  await tapCanvas(getImagePointOnScreen(POSITION));
  await pressControl('Save');

  expect(getStoredData().bookmarks[0]).toMatchObject(EXPECTED_PIN);
});

test('Remove pin keeps the bookmark', async () => {
  const { getStoredData } = await openEditor();

  await pressControl('Boiler 2');
  await pressControl('Remove pin');
  await pressControl('Save');

  expect(getStoredData().bookmarks[0]).toMatchObject({ title: 'Boiler 2', layoutId: null, pinX: null, pinY: null });
});

test('a tap offers a new bookmark when every bookmark is pinned', async () => {
  await openEditor({ bookmarks: [createPinnedBookmark({ pinY: 0.9 })] });

  await tapCanvas();

  expect(screen.getByRole('button', { name: 'Add bookmark' })).toBeOnTheScreen();
});

test('discarding the changes stores no pin', async () => {
  const { getStoredData } = await openEditor();
  await pinFiller();

  await pressControl('Close');
  await pressControl('Discard');

  expect(getStoredData().bookmarks[1].layoutId).toBeNull();
});

test('a failed save keeps the changes for the next save', async () => {
  const { services, getStoredData } = await openEditor();
  await pinFiller();
  services.storage.isWriteFailing = true;
  await pressControl('Save');
  services.storage.isWriteFailing = false;

  await pressControl('Save');

  expect(getStoredData().bookmarks[1]).toMatchObject(EXPECTED_PIN);
});

test('Rename changes the name of the layout', async () => {
  const { getStoredData } = await openEditor();

  await pressControl('More actions for Ground floor');
  await pressControl('Rename');
  await fillField('Name', 'Level 0');
  await pressControl('Save');

  expect(getStoredData().layouts).toEqual([{ ...LAYOUT, name: 'Level 0' }]);
});

test('deleting the layout closes the editor, even with unsaved pins', async () => {
  await openEditor();
  await pinFiller();

  await pressControl('More actions for Ground floor');
  await pressControl('Delete');
  await pressControl('Delete');

  expect(screen.getByRole('button', { name: 'Import a layout' })).toBeOnTheScreen();
});
