import { act, screen } from '@testing-library/react-native';

import { createDeepLink } from '@/bookmarks/deepLinks';

import { createBookmark, createSystem } from '../../../dev/fixtures/records';
import { completeProgressTask } from '../../utils/completeProgressTask';
import { fillField, pressControl } from '../../utils/interactions';
import { renderApp } from '../../utils/renderApp';
import { createPickedFile, createSetupText } from '../../utils/setupFiles';

const boiler = createBookmark();
const teamData = { systems: [createSystem()], bookmarks: [boiler] };
const httpSystems = [createSystem({ scheme: 'http', port: 80 })];

async function pressAndComplete(name) {
  await pressControl(name);
  await completeProgressTask();
}

/** With `text` null, the user cancels the picker. */
async function chooseFile(text, localData = {}) {
  const app = await renderApp({ data: localData });
  app.services.pickers.pickedFile = text && createPickedFile(app.services.files, text);
  await pressControl('Settings');
  await pressControl('Import setup');
  await pressAndComplete('Choose file');
  return app;
}

test('a link from the exporting app opens the same screen in a fresh app after the import', async () => {
  const firstApp = await renderApp({ data: teamData });
  await pressControl('Settings');
  await pressControl('Share setup');
  await pressAndComplete('Share file');
  screen.unmount();
  const secondApp = await chooseFile(firstApp.services.sharing.sharedFiles[0].content);
  await pressAndComplete('Import');

  await act(async () => secondApp.services.links.emitUrl(createDeepLink(boiler)));

  expect(secondApp.services.site.requestedUrls).toContain('https://plant-a.local:443/scada/screens/boiler');
});

test('an import that starts above the Viewer leaves no Viewer to go back to', async () => {
  const { services } = await renderApp({ data: teamData });
  services.pickers.pickedFile = createPickedFile(services.files, await createSetupText(teamData));
  await act(async () => services.links.emitUrl(createDeepLink(boiler)));
  await act(async () => services.links.emitUrl(createDeepLink({ systemId: 'unknown', path: '' })));
  await pressControl('Import setup file');
  await pressAndComplete('Choose file');

  await pressControl('Done');

  expect(screen.queryByTestId('web-content', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('the preview saves nothing', async () => {
  const { getStoredData } = await chooseFile(await createSetupText(teamData));

  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
  expect(getStoredData().systems).toEqual([]);
});

test('the preview counts new and changed records', async () => {
  const bookmarks = [{ ...boiler, title: 'Boiler 3' }, createBookmark(), createBookmark()];

  await chooseFile(await createSetupText({ ...teamData, bookmarks }), teamData);

  expect(screen.getByRole('button', { name: 'Bookmarks' })).toHaveTextContent(/2 new · 1 changed/);
});

test('a row of the preview lists its records', async () => {
  await chooseFile(await createSetupText(teamData));

  await pressControl('Bookmarks');

  expect(screen.getByText('Boiler 2')).toBeOnTheScreen();
});

test('the preview warns of an address change, with both addresses', async () => {
  await chooseFile(await createSetupText({ systems: [createSystem({ host: 'other.local' })] }), teamData);

  expect(screen.getByRole('alert')).toHaveTextContent(/“Plant A” gets a new address.*password will be deleted/);
  expect(screen.getByText('https://plant-a.local:443/scada')).toBeOnTheScreen();
  expect(screen.getByText('https://other.local:443/scada')).toBeOnTheScreen();
});

test.each([
  ['Use http', 1],
  ['Cancel', 0],
])('answering the http warning with "%s" imports %i systems', async (answer, expectedSystemCount) => {
  const { getStoredData } = await chooseFile(await createSetupText({ systems: httpSystems }));

  await pressControl('Import');
  await pressAndComplete(answer);

  expect(getStoredData().systems).toHaveLength(expectedSystemCount);
});

test('an http system that the device already has needs no warning', async () => {
  await chooseFile(await createSetupText({ systems: httpSystems, bookmarks: [boiler] }), { systems: httpSystems });

  await pressAndComplete('Import');

  expect(screen.getByText('Setup imported')).toBeOnTheScreen();
});

test('a system is marked as saved after its login has been entered', async () => {
  await chooseFile(await createSetupText(teamData));
  await pressAndComplete('Import');

  await pressControl('Login needed');
  await fillField('Username', 'operator1');
  await fillField('Password', 'secret');
  await pressControl('Save');

  expect(await screen.findByText('Login saved')).toBeOnTheScreen();
});

test('a file without changes is reported as up to date', async () => {
  await chooseFile(await createSetupText(teamData), teamData);

  expect(screen.getByText('Already up to date')).toBeOnTheScreen();
});

test('a failed write is reported, and the preview stays', async () => {
  const { services } = await chooseFile(await createSetupText(teamData));
  services.storage.isWriteFailing = true;

  await pressAndComplete('Import');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
});

test('an invalid record is named with its cause and its location', async () => {
  await chooseFile(await createSetupText({ bookmarks: [boiler] }));

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Bookmark “Boiler 2”.*isn’t in the file.*bookmarks\[0\]\.systemId/,
  );
});

test('canceling the picker keeps the first step', async () => {
  await chooseFile(null);

  expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
});
