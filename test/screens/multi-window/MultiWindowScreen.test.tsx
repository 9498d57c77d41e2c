import { act, screen } from '@testing-library/react-native';

import { createPaneSet, createSystem } from '../../../dev/fixtures/records';
import { fillField, pressControl } from '../../utils/interactions';
import { renderApp, setWindowSize, TABLET_SIZE } from '../../utils/renderApp';
import { advanceTime, BOOKMARKS } from '../../utils/viewerInteractions';

async function renderPanes({ password, ...systemFields } = {}) {
  const paneSets = [createPaneSet({ bookmarkIds: BOOKMARKS.map(({ id }) => id) })];
  const data = { systems: [createSystem(systemFields)], bookmarks: BOOKMARKS, paneSets };
  const app = await renderApp({ data, password, windowSize: TABLET_SIZE });
  await pressControl('Multi-Window', 'tab');
  await advanceTime(10_000);
  return app;
}

test.each([
  ['rotation', () => act(async () => setWindowSize({ width: 820, height: 1180 }))],
  ['a lower pane count', () => pressControl('2 panes')],
  ['maximizing a pane', () => pressControl('Maximize Filling line 1')],
])('%s reloads no pane', async (_change, applyChange) => {
  const { services } = await renderPanes();

  await applyChange();

  expect(services.site.requestedUrls).toHaveLength(4);
});

test('changing the bookmark of a pane loads only that pane', async () => {
  const { services } = await renderPanes();
  await pressControl('More actions for Boiler 2');
  await pressControl('Change screen');

  await pressControl('Shift output');

  expect(services.site.requestedUrls.slice(4)).toEqual(['https://plant-a.local:443/scada/kpi/shift']);
});

test('a failure in one pane leaves the others running', async () => {
  const { services } = await renderPanes();
  services.site.loadResult = 500;

  await pressControl('Reload Boiler 2');

  expect(screen.getByText('Server error')).toBeOnTheScreen();
  expect(screen.getAllByTestId('web-content')).toHaveLength(3);
});

test('four panes submit a wrong password once in total', async () => {
  const { services } = await renderPanes({ password: 'wrong' });

  expect(services.site.submissions).toHaveLength(1);
});

test('four panes prompt for a fingerprint once', async () => {
  const { services } = await renderPanes({ requiresBiometrics: true });

  expect(services.biometrics.promptCount).toBe(1);
  expect(screen.getAllByTestId('web-content')).toHaveLength(4);
});

test('a lower pane count keeps the assignments of the other panes', async () => {
  await renderPanes();
  await pressControl('1 pane');

  await pressControl('4 panes');

  expect(screen.getByRole('heading', { name: 'Energy per batch' })).toBeOnTheScreen();
});

test('a renamed set is stored', async () => {
  const { getStoredData } = await renderPanes();
  await pressControl('Sets');
  await pressControl('Rename set');
  await fillField('Name', ' Night shift ');

  await pressControl('Save');

  expect(getStoredData().paneSets[0].name).toBe('Night shift');
});

test('deleting the last set closes its sessions', async () => {
  const { services } = await renderPanes();
  await pressControl('Sets');
  await pressControl('Delete set');

  await pressControl('Delete');

  expect(services.site.pages).toEqual([]);
});
