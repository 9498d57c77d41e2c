import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { OPERATOR_ACCOUNT } from '../../../dev/fixtures/accounts';
import { fillField, pressControl } from '../../utils/interactions';
import { setWindowSize } from '../../utils/renderApp';
import { advanceTime, FILLER, openFromHome, renderViewer } from '../../utils/viewerInteractions';

async function followLink(services, url) {
  await act(async () => services.site.pages[0].followLink(url));
}

test('the next screen within 5 minutes reuses the session', async () => {
  const { services } = await renderViewer();
  await pressControl('Close');
  await advanceTime(299_000);

  await openFromHome(FILLER);

  expect(screen.getByTestId('web-content')).toBeOnTheScreen();
  expect(services.site.submissions).toHaveLength(1);
});

test('the web view is unmounted 5 minutes after the Viewer closes', async () => {
  const { services } = await renderViewer();
  await pressControl('Close');

  await advanceTime(300_000);

  expect(services.site.pages).toEqual([]);
});

test('rotation does not reload the page', async () => {
  const { services } = await renderViewer();

  await act(async () => setWindowSize({ width: 844, height: 390 }));

  expect(services.site.requestedUrls).toHaveLength(1);
});

test('a stale page has the offline banner', async () => {
  const { services } = await renderViewer();

  await act(async () => services.network.setOnline(false));

  expect(screen.getByRole('alert', { name: /Last contact \d/ })).toBeOnTheScreen();
});

test('a stale page receives no touches', async () => {
  const { services } = await renderViewer();

  await act(async () => services.network.setOnline(false));

  expect(screen.getByTestId('web-content', { includeHiddenElements: true })).toHaveStyle({ pointerEvents: 'none' });
});

test('a corrected password logs in with a new session', async () => {
  const { services } = await renderViewer({ password: 'wrong' });
  await pressControl('Edit system');
  await fillField('Password', OPERATOR_ACCOUNT.password);

  await pressControl('Save');

  expect(await screen.findByText('Plant A · operator1')).toBeOnTheScreen();
  expect(services.site.pages[0].profileId).not.toBe('profile-plant-a');
});

test('an HTTP login can be typed by hand', async () => {
  const services = createFakeServices();
  services.site.login = 'http';
  await renderViewer({ services, password: 'wrong' });
  await pressControl('Log in by hand');
  await fillField('Password', OPERATOR_ACCOUNT.password);

  await pressControl('Log in');

  expect(await screen.findByTestId('web-content')).toBeOnTheScreen();
});

test('the title follows a link to another bookmarked screen', async () => {
  const { services } = await renderViewer();

  await followLink(services, 'https://plant-a.local/scada/screens/filler');

  expect(screen.getByRole('heading', { name: 'Filling line 1' })).toBeOnTheScreen();
});

test('Bookmark stores the current page relative to the virtual folder', async () => {
  const { services, getStoredData } = await renderViewer();
  await followLink(services, 'https://plant-a.local/scada/boiler?x=1#t');
  await pressControl('Bookmark');

  await pressControl('Save');

  expect(getStoredData().bookmarks.at(-1)).toMatchObject({ title: 'Process screen', path: 'boiler?x=1#t' });
});

test('a page of another origin is marked', async () => {
  const { services } = await renderViewer();

  await followLink(services, 'https://manuals.example.com/boiler');

  expect(screen.getByRole('alert', { name: 'manuals.example.com' })).toBeOnTheScreen();
});

test('a link to another app opens only after a confirmation', async () => {
  const { services } = await renderViewer();
  await followLink(services, 'mailto:maintenance@example.com');
  expect(services.links.openedUrls).toEqual([]);

  await pressControl('Open link');

  expect(services.links.openedUrls).toEqual(['mailto:maintenance@example.com']);
});

test('the screen switcher opens the selected bookmark', async () => {
  const { services } = await renderViewer();
  await pressControl('Screens');

  await pressControl('Filling line 1');

  expect(services.site.requestedUrls.at(-1)).toBe('https://plant-a.local:443/scada/screens/filler');
});

test('the screen and the system are named while the bars are hidden', async () => {
  await renderViewer();
  await pressControl('More actions for Boiler 2');

  await pressControl('Hide bars');

  expect(screen.getAllByRole('button')).toEqual([screen.getByLabelText('Show bars, Boiler 2 · Plant A')]);
});

test('opening a screen sends one timing event', async () => {
  const { services } = await renderViewer();

  expect(services.diagnostics.sentEvents.filter(({ operation }) => operation === 'screen_open')).toHaveLength(1);
});

test('a bookmark that is corrected after "Screen not found" opens its new path', async () => {
  const services = createFakeServices();
  Object.assign(services.site, { login: 'none', loadResult: 404 });
  await renderViewer({ services });
  await pressControl('Edit bookmark');
  await fillField('Screen path or link', 'screens/boiler-2');

  await pressControl('Save');

  expect(services.site.requestedUrls.at(-1)).toBe('https://plant-a.local:443/scada/screens/boiler-2');
});
