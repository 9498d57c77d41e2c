import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_VIEW_STATE } from '@/store/schemas/viewState';

import { createBookmark, createPaneSet, createSystem } from '../../../dev/fixtures/records';
import { pressControl } from '../../utils/interactions';
import { renderApp } from '../../utils/renderApp';

const data = {
  systems: [createSystem()],
  bookmarks: [
    createBookmark({ id: 'boiler' }),
    createBookmark({ id: 'shift', title: 'Shift output', path: 'kpi/shift' }),
  ],
};

function expectRequestedUrl(services, url) {
  return waitFor(() => expect(new URL(services.site.requestedUrls[0]).href).toBe(url));
}

test('an opened bookmark becomes the first recent screen', async () => {
  const viewState = { ...DEFAULT_VIEW_STATE, recentBookmarkIds: ['boiler'] };
  const { restartApp } = await renderApp({ data: { ...data, viewState } });

  await pressControl('Shift output');
  await restartApp();

  expect(screen.getAllByRole('button', { name: /^Recent:/ })[0]).toHaveAccessibleName('Recent: Shift output, Plant A');
});

test('a recent screen opens with one press', async () => {
  const viewState = { ...DEFAULT_VIEW_STATE, recentBookmarkIds: ['shift'] };
  const { services } = await renderApp({ data: { ...data, viewState } });

  await pressControl('Recent: Shift output, Plant A');

  await expectRequestedUrl(services, 'https://plant-a.local/scada/kpi/shift');
});

test('a pane set on a phone opens its first pane and is not modified', async () => {
  const paneSets = [createPaneSet({ bookmarkIds: ['shift', 'boiler', null, null] })];
  const { services, getStoredData } = await renderApp({ data: { ...data, paneSets } });

  await pressControl('Steam round');

  await expectRequestedUrl(services, 'https://plant-a.local/scada/kpi/shift');
  expect(getStoredData().paneSets).toEqual(paneSets);
});

test('Browse screens opens the start page of the only system', async () => {
  const { services } = await renderApp({ data: { systems: data.systems } });

  await pressControl('Browse screens');

  await expectRequestedUrl(services, 'https://plant-a.local/scada/');
});

test('Browse screens asks which of several systems to open', async () => {
  const waterWorks = createSystem({ id: 'water-works', name: 'Water Works', host: 'ww-hmi.local' });
  const { services } = await renderApp({ data: { systems: [...data.systems, waterWorks] } });

  await pressControl('Browse screens');
  await pressControl('Water Works');

  await expectRequestedUrl(services, 'https://ww-hmi.local/scada/');
});
