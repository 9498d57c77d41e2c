import { act, screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/store/schemas/settings';
import { DEFAULT_VIEW_STATE } from '@/store/schemas/viewState';

import { createBookmark, createGroup, createPaneSet, createSystem } from '../../../dev/fixtures/records';
import { createPumpBookmarks, getVisibleTexts } from '../../utils/homeList';
import { fillField, pressControl } from '../../utils/interactions';
import { renderApp, TABLET_SIZE } from '../../utils/renderApp';

const SEARCH_LABEL = 'Search screens and codes';
const TITLE_PATTERN = /^(Boiler 2|Shift output)$/;

const data = {
  systems: [createSystem()],
  groups: [createGroup({ id: 'kpis', name: 'KPIs' })],
  bookmarks: [
    createBookmark({ id: 'boiler', title: 'Boiler 2' }),
    createBookmark({ id: 'shift', title: 'Shift output', path: 'kpi/shift', groupId: 'kpis' }),
  ],
};

test('a fresh install asks for the first system', async () => {
  await renderApp();

  expect(screen.getByText('Add your first system')).toBeOnTheScreen();
});

test('Home starts in the default view', async () => {
  await renderApp({ data: { ...data, settings: { ...DEFAULT_SETTINGS, defaultHome: 'map' } } });

  expect(screen.getByRole('radio', { name: 'Map' })).toBeChecked();
});

test('Home follows a change of the default view', async () => {
  await renderApp({ data });
  await pressControl('Map');

  await pressControl('Settings', 'tab');
  await pressControl('Default Home');
  await pressControl('Layout');
  await pressControl('Home', 'tab');

  expect(screen.getByRole('radio', { name: 'Layout' })).toBeChecked();
});

test('a collapsed group stays collapsed after a restart', async () => {
  const { restartApp } = await renderApp({ data });

  await pressControl('KPIs, 1 bookmark');
  await restartApp();

  expect(screen.getByRole('button', { name: 'KPIs, 1 bookmark' })).toBeCollapsed();
  expect(getVisibleTexts(TITLE_PATTERN)).toEqual(['Boiler 2']);
});

test('a second press expands a collapsed group', async () => {
  await renderApp({ data });
  await pressControl('Ungrouped, 1 bookmark');

  await pressControl('Ungrouped, 1 bookmark');

  expect(screen.getByText('Boiler 2')).toBeOnTheScreen();
});

test('a search lists the matches of a collapsed group', async () => {
  await renderApp({ data: { ...data, viewState: { ...DEFAULT_VIEW_STATE, collapsedGroupIds: ['kpis'] } } });

  await fillField(SEARCH_LABEL, 'output');

  expect(getVisibleTexts(TITLE_PATTERN)).toEqual(['Shift output']);
});

test('a search without a match shows a message', async () => {
  await renderApp({ data });

  await fillField(SEARCH_LABEL, 'turbine');

  expect(screen.getByText('No screens found')).toBeOnTheScreen();
});

test('the list stays available offline, below a banner', async () => {
  const { services } = await renderApp({ data });

  await act(async () => services.network.setOnline(false));

  expect(getVisibleTexts(/offline|Boiler 2/)).toEqual(['You’re offline', 'Boiler 2']);
});

test('Home mounts only the visible rows of 5,000 bookmarks', async () => {
  await renderApp({ data: { ...data, bookmarks: createPumpBookmarks(5000) } });

  // The window has space for 13 rows, and the list renders a few more ahead of the scroll position.
  const rowCount = getVisibleTexts(/^Pump \d+$/).length;
  expect(rowCount).toBeGreaterThanOrEqual(12);
  expect(rowCount).toBeLessThanOrEqual(30);
});

test('a pane set with an empty first pane explains why it does not open', async () => {
  await renderApp({ data: { ...data, paneSets: [createPaneSet({ bookmarkIds: [null, 'boiler', null, null] })] } });

  await pressControl('Steam round');

  expect(screen.getByText(/A phone shows only the first pane of “Steam round”/)).toBeOnTheScreen();
});

test('a tablet does not list pane sets on Home', async () => {
  await renderApp({ data: { ...data, paneSets: [createPaneSet()] }, windowSize: TABLET_SIZE });

  expect(getVisibleTexts(/Steam round|Boiler 2/)).toEqual(['Boiler 2']);
});
