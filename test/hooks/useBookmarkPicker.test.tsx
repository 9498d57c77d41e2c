import { screen } from '@testing-library/react-native';

import { createSystem } from '../../dev/fixtures/records';
import { createPumpBookmarks, getVisibleTexts } from '../utils/homeList';
import { fillField, pressControl } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';

async function openScreenSwitcher(bookmarks) {
  await renderApp({ data: { systems: [createSystem()], bookmarks } });
  await pressControl('Pump 0');
  await pressControl('Screens');
}

test('the picker lists the bookmarks in the order of Home', async () => {
  await openScreenSwitcher(createPumpBookmarks(3).reverse());

  expect(getVisibleTexts(/^Pump/)).toEqual(['Pump 0', 'Pump 1', 'Pump 2']);
});

test('a bookmark at the end of a long list can be selected through the search field', async () => {
  await openScreenSwitcher(createPumpBookmarks(200));

  await fillField('Search screens and codes', '199');
  await pressControl('Pump 199');

  expect(screen.getByRole('heading', { name: 'Pump 199' })).toBeOnTheScreen();
});
