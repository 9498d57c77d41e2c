import { screen } from '@testing-library/react-native';

import { OPERATOR_ACCOUNT } from '../../dev/fixtures/accounts';
import { createSystem } from '../../dev/fixtures/records';
import { fillField, pressControl } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { openFromHome } from '../utils/viewerInteractions';

test('a new bookmark opens its resolved URL, logged in without a prompt', async () => {
  const { services } = await renderApp({ data: { systems: [createSystem()] } });
  await pressControl('Add bookmark');
  await fillField('Title', 'Boiler 2');
  await fillField('Screen path or link', 'screens/boiler');
  await pressControl('Save');

  await openFromHome({ path: 'screens/boiler' });

  expect(await screen.findByText('Plant A · operator1')).toBeOnTheScreen();
  expect(services.site.requestedUrls).toEqual(['https://plant-a.local:443/scada/screens/boiler']);
  expect(services.site.submissions).toEqual([OPERATOR_ACCOUNT]);
  expect(services.biometrics.promptCount).toBe(0);
});
