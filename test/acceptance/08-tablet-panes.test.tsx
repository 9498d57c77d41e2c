import { screen } from '@testing-library/react-native';

import { createSystem } from '../../dev/fixtures/records';
import { pressControl } from '../utils/interactions';
import { renderApp, TABLET_SIZE } from '../utils/renderApp';
import { advanceTime, BOOKMARKS } from '../utils/viewerInteractions';

// test/chromium/panes.spec.ts checks that each page is scaled to its pane.
test('four assigned bookmarks are shown in four independent sessions', async () => {
  const { services } = await renderApp({
    data: { systems: [createSystem()], bookmarks: BOOKMARKS },
    windowSize: TABLET_SIZE,
  });
  await pressControl('Multi-Window', 'tab');
  await pressControl('New set');
  await pressControl('Save');

  for (const [index, { title }] of BOOKMARKS.entries()) {
    await pressControl(`Choose a screen for pane ${index + 1}`);
    await pressControl(title);
  }
  await advanceTime(10_000);

  expect(screen.getAllByTestId('web-content')).toHaveLength(4);
  expect(new Set(services.site.pages.map(({ profileId }) => profileId)).size).toBe(4);
  expect(services.site.requestedUrls).toEqual(BOOKMARKS.map(({ path }) => `https://plant-a.local:443/scada/${path}`));
});
