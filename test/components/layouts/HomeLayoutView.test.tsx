import { fireEvent, screen } from '@testing-library/react-native';

import { createLayout } from '../../../dev/fixtures/records';
import { pressControl } from '../../utils/interactions';
import { createPinnedBookmark, LAYOUT, pickImage, renderLayoutView } from '../../utils/layoutApp';
import { layOutCanvas } from '../../utils/layoutCanvas';

const BOOKMARKS = [createPinnedBookmark({ title: 'Boiler 1' }), createPinnedBookmark({ title: 'Boiler 2' })];

test('a counted pin opens a chooser with its screens', async () => {
  await renderLayoutView({ bookmarks: [...BOOKMARKS, createPinnedBookmark({ title: 'Boiler 3', pinY: 0.1 })] });
  await layOutCanvas();

  await pressControl('2 screens here');

  expect(screen.getAllByText(/^Boiler/).map((text) => text.props.children)).toEqual(['Boiler 1', 'Boiler 2']);
});

test('the chosen layout is shown after a restart', async () => {
  const { restartApp } = await renderLayoutView({ layouts: [LAYOUT, createLayout({ name: 'Roof' })] });
  await pressControl('Switch layout, Ground floor');
  await pressControl('Roof');

  await restartApp();

  expect(screen.getByRole('button', { name: 'Switch layout, Roof' })).toBeOnTheScreen();
});

test('a layout without pins offers the editor', async () => {
  await renderLayoutView();

  await pressControl('Add pins');

  expect(screen.getByRole('heading', { name: 'Ground floor' })).toBeOnTheScreen();
});

test('a missing image shows the placeholder', async () => {
  await renderLayoutView({ hasImages: false });

  expect(screen.getByRole('heading', { name: 'The image is missing' })).toBeOnTheScreen();
});

test('an image that fails to load shows the placeholder', async () => {
  await renderLayoutView();
  await layOutCanvas();

  fireEvent(screen.getByRole('img'), 'error');

  expect(screen.getByRole('heading', { name: 'The image is missing' })).toBeOnTheScreen();
});

test('the pinned screens can be listed without the image', async () => {
  await renderLayoutView({ bookmarks: BOOKMARKS, hasImages: false });

  await pressControl('List pinned screens');

  expect(screen.getAllByRole('button', { name: /^Boiler/ })).toHaveLength(2);
});

test('importing a missing image again keeps the pins', async () => {
  const { services } = await renderLayoutView({ bookmarks: [createPinnedBookmark()], hasImages: false });

  await pressControl('Import image again');
  await pickImage(services);
  await layOutCanvas();

  expect(screen.getByRole('button', { name: 'Boiler 2' })).toBeOnTheScreen();
});
