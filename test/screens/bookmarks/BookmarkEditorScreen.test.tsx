import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createBookmark, createCode, createGroup, createLayout, createSystem } from '../../../dev/fixtures/records';
import { pressBookmarkAction } from '../../utils/homeList';
import { fillField, pressControl } from '../../utils/interactions';
import { renderApp } from '../../utils/renderApp';

const PATH_LABEL = 'Screen path or link';
const plantA = createSystem();
const waterWorks = createSystem({ id: 'water-works', name: 'Water Works', host: 'ww-hmi.local', virtualFolder: 'hmi' });

async function startNewBookmark(systems = [plantA]) {
  const app = await renderApp({ data: { systems } });
  await pressControl('Add bookmark');
  await fillField('Title', 'Boiler 2');
  return app;
}

async function editBookmark(data) {
  const app = await renderApp({ data: { systems: [plantA], ...data } });
  await pressBookmarkAction('Boiler 2', 'Edit');
  return app;
}

describe('saving', () => {
  test('a saved bookmark is listed on Home', async () => {
    await startNewBookmark();

    await fillField(PATH_LABEL, 'screens/Kessel Süd');
    await pressControl('Save');

    expect(screen.getByText('Plant A · screens/Kessel Süd')).toBeOnTheScreen();
  });

  test('a double tap on Save adds one bookmark', async () => {
    const { getStoredData } = await startNewBookmark();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(getStoredData().bookmarks).toHaveLength(1);
  });

  test('a failed save keeps the input', async () => {
    const { services } = await startNewBookmark();
    services.storage.isWriteFailing = true;

    await pressControl('Save');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Boiler 2');
  });

  test('editing the title changes no other value', async () => {
    const location = { lat: -33.8567844, lng: 0, layoutId: 'ground-floor', pinX: 0, pinY: 0.25 };
    const bookmark = createBookmark({ path: 'scada/100%?a=%2B', groupId: 'service', sortIndex: 3, ...location });
    const codes = [createCode({ bookmarkId: bookmark.id, value: '4006381333931', format: 'ean13' })];
    const { getStoredData } = await editBookmark({
      groups: [createGroup({ id: 'service' })],
      layouts: [createLayout({ id: 'ground-floor' })],
      bookmarks: [bookmark],
      codes,
    });

    await fillField('Title', 'Boiler 3');
    await pressControl('Save');

    expect(getStoredData()).toMatchObject({
      bookmarks: [{ ...bookmark, title: 'Boiler 3', updatedAt: expect.any(String) }],
      codes,
    });
  });

  test('Save shows the error of every invalid field at once', async () => {
    await startNewBookmark();

    await fillField('Title', 'x'.repeat(81));
    await fillField(PATH_LABEL, '../admin');
    await fillField('Latitude', '91');
    await pressControl('Save');

    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      'Use at most 80 characters.',
      'This address is outside the system’s virtual folder “scada”.',
      'Enter a value from −90 to 90.',
      'Enter both values, or neither.',
    ]);
  });

  test('closing with unsaved changes asks for confirmation', async () => {
    await startNewBookmark();

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a confirmed deletion closes an editor that has unsaved changes', async () => {
    await editBookmark({ bookmarks: [createBookmark()] });
    await fillField('Title', 'Boiler 3');

    await pressControl('Delete bookmark');
    await pressControl('Delete');

    expect(screen.getByText('Bookmark your first screen')).toBeOnTheScreen();
  });
});

describe('address', () => {
  test('the preview shows the resolved URL', async () => {
    await startNewBookmark();

    await fillField(PATH_LABEL, '/scada/boiler?x=1#t');

    expect(screen.getByText('https://plant-a.local:443/scada/boiler?x=1#t')).toBeOnTheScreen();
  });

  test('a typed URL becomes a path when editing ends', async () => {
    await startNewBookmark();

    await userEvent.type(screen.getByLabelText(PATH_LABEL), 'plant-a.local/scada/boiler');

    expect(screen.getByLabelText(PATH_LABEL)).toHaveDisplayValue('boiler');
  });

  test('a pasted URL of another system is saved under that system', async () => {
    const { getStoredData } = await editBookmark({ systems: [plantA, waterWorks], bookmarks: [createBookmark()] });

    await fillField(PATH_LABEL, 'https://ww-hmi.local/hmi/pumps');
    await pressControl('Save');

    expect(getStoredData().bookmarks).toMatchObject([{ systemId: 'water-works', path: 'pumps' }]);
  });

  test('a system chosen after pasting a link replaces the system of the link', async () => {
    await startNewBookmark([plantA, waterWorks]);
    await fillField(PATH_LABEL, 'walkdown://open?system=water-works&path=pumps');

    await pressControl('System, Water Works');
    await pressControl('Plant A');

    expect(screen.getByText('https://plant-a.local:443/scada/pumps')).toBeOnTheScreen();
  });

  test('one of several systems must be chosen', async () => {
    await startNewBookmark([plantA, waterWorks]);

    await pressControl('Save');

    expect(screen.getByText('Choose the system that has this screen.')).toBeOnTheScreen();
  });

  test('correcting the path removes its error', async () => {
    await startNewBookmark();
    await fillField(PATH_LABEL, 'scada/boiler');
    await pressControl('Save');

    await fillField(PATH_LABEL, 'boiler');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

test('a group created in the editor is selected', async () => {
  await startNewBookmark();

  await pressControl('Group, Ungrouped');
  await pressControl('New group');
  await fillField('Name', 'Utilities');
  await pressControl('Create');

  expect(screen.getByRole('button', { name: 'Group, Utilities' })).toBeOnTheScreen();
});

test.each([
  ['pasted', (text) => fillField('Latitude', text)],
  ['typed', (text) => userEvent.type(screen.getByLabelText('Latitude'), text)],
])('a %s coordinate pair fills both fields', async (_description, enterText) => {
  await startNewBookmark();

  await enterText('48,137; 11,575');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('48,137');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('11,575');
});

test('coordinates are saved as numbers', async () => {
  const { getStoredData } = await startNewBookmark();

  await fillField('Latitude', '48,137');
  await fillField('Longitude', '11.575° W');
  await pressControl('Save');

  expect(getStoredData().bookmarks).toMatchObject([{ lat: 48.137, lng: -11.575 }]);
});
