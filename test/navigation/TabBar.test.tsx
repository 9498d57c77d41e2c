import { screen } from '@testing-library/react-native';

import { pressControl } from '../utils/interactions';
import { renderApp, TABLET_SIZE } from '../utils/renderApp';

test('pressing a tab selects it', async () => {
  await renderApp();

  await pressControl('Systems', 'tab');

  expect(screen.getByRole('tab', { name: 'Systems' })).toBeSelected();
});

test('a tablet has the Multi-Window tab', async () => {
  await renderApp({ windowSize: TABLET_SIZE });

  expect(screen.getByRole('tab', { name: 'Multi-Window' })).toBeOnTheScreen();
});

test('a phone in landscape has no Multi-Window tab', async () => {
  await renderApp({ windowSize: { width: 932, height: 430 } });

  expect(screen.queryByRole('tab', { name: 'Multi-Window' })).not.toBeOnTheScreen();
});
