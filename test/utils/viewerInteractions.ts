import { act } from '@testing-library/react-native';

import { createBookmark, createSystem } from '../../dev/fixtures/records';
import { pressControl } from './interactions';
import { renderApp } from './renderApp';

export const BOILER = createBookmark({ id: 'boiler' });
export const FILLER = createBookmark({ id: 'filler', title: 'Filling line 1', path: 'screens/filler' });
const SHIFT = createBookmark({ id: 'shift', title: 'Shift output', path: 'kpi/shift' });
const ENERGY = createBookmark({ id: 'energy', title: 'Energy per batch', path: 'kpi/energy' });
export const BOOKMARKS = [BOILER, FILLER, SHIFT, ENERGY];

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the bookmark's row on Home, which is the control that shows its path. */
export async function openFromHome({ path }) {
  await pressControl(new RegExp(path));
}

/** Renders the app and opens Boiler 2. */
export async function renderViewer({ password, services, ...systemFields } = {}) {
  const app = await renderApp({
    data: { systems: [createSystem(systemFields)], bookmarks: BOOKMARKS },
    password,
    services,
  });
  await openFromHome(BOILER);
  await advanceTime(2000);
  return app;
}
