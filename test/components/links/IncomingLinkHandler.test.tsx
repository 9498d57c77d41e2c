import { act, screen } from '@testing-library/react-native';

import { createDeepLink } from '@/bookmarks/deepLinks';
import { DEFAULT_SETTINGS } from '@/store/schemas/settings';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createBookmark, createSystem } from '../../../dev/fixtures/records';
import { fillField, pressControl } from '../../utils/interactions';
import { renderApp } from '../../utils/renderApp';

const bookmark = createBookmark({ id: 'boiler' });
const data = { systems: [createSystem()], bookmarks: [bookmark] };

const BOILER_URL = 'https://plant-a.local:443/scada/screens/boiler';
const BOOKMARKED_LINK = createDeepLink(bookmark);
const COMMAND_LINK = createDeepLink({ systemId: 'plant-a', path: 'valves/v204?command=open' });

async function emitUrl({ links }, url) {
  await act(async () => links.emitUrl(url));
}

async function setLifecycleState({ lifecycle }, state) {
  await act(async () => lifecycle.setState(state));
}

async function renderAndEmitUrl(url) {
  const { services } = await renderApp({ data });
  await emitUrl(services, url);
  return services;
}

test('a bookmarked link opens on a cold start', async () => {
  const services = createFakeServices();
  services.links.initialUrl = BOOKMARKED_LINK;

  await renderApp({ data, services });

  expect(services.site.requestedUrls).toEqual([BOILER_URL]);
});

test('a bookmarked link opens while the app is running', async () => {
  const services = await renderAndEmitUrl(BOOKMARKED_LINK);

  expect(services.site.requestedUrls).toEqual([BOILER_URL]);
});

test('the same link opens twice in a row', async () => {
  const services = await renderAndEmitUrl(BOOKMARKED_LINK);

  await emitUrl(services, BOOKMARKED_LINK);

  expect(services.site.requestedUrls).toEqual([BOILER_URL, BOILER_URL]);
});

test('a handled link does not open again on return to the foreground', async () => {
  const services = await renderAndEmitUrl(BOOKMARKED_LINK);

  await setLifecycleState(services, 'background');
  await setLifecycleState(services, 'active');

  expect(services.site.requestedUrls).toEqual([BOILER_URL]);
});

test('the launch link does not open again after a crash recovery', async () => {
  const services = createFakeServices();
  services.links.initialUrl = BOOKMARKED_LINK;
  services.WebView = () => {
    throw new Error('WebView failed to render');
  };
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ data, services });
  consoleError.mockRestore();

  await pressControl('Restart Walkdown');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a path without a bookmark shows the system and the path before it opens', async () => {
  const services = await renderAndEmitUrl(COMMAND_LINK);

  expect(screen.getByText('Plant A')).toBeOnTheScreen();
  expect(screen.getByText('valves/v204?command=open')).toBeOnTheScreen();
  expect(services.site.requestedUrls).toEqual([]);
});

test('a confirmed path opens', async () => {
  const services = await renderAndEmitUrl(COMMAND_LINK);

  await pressControl('Open screen');

  expect(services.site.requestedUrls).toEqual(['https://plant-a.local:443/scada/valves/v204?command=open']);
});

test('a canceled path does not open', async () => {
  const services = await renderAndEmitUrl(COMMAND_LINK);

  await pressControl('Cancel');

  expect(services.site.requestedUrls).toEqual([]);
});

test('a link closes an open dialog', async () => {
  const services = await renderAndEmitUrl(COMMAND_LINK);

  await emitUrl(services, BOOKMARKED_LINK);

  expect(screen.queryByText('Open this screen?')).not.toBeOnTheScreen();
});

test('a link asks before it discards the input of an editor', async () => {
  const { services } = await renderApp({ data });
  await pressControl('More actions for Boiler 2');
  await pressControl('Edit');
  await fillField('Title', 'Steam boiler');

  await emitUrl(services, BOOKMARKED_LINK);

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  expect(services.site.requestedUrls).toEqual([]);
});

test.each([
  ['an unknown system', 'walkdown://open?system=plant-z&path=screens/boiler', /a system that isn’t on this device/],
  ['a missing path', 'walkdown://open?system=plant-a', /incomplete or damaged/],
  ['a path outside the virtual folder', 'walkdown://open?system=plant-a&path=../admin', /points outside/],
])('a link with %s shows an error', async (_description, url, expectedMessage) => {
  await renderAndEmitUrl(url);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the launch URL of a development build is ignored', async () => {
  await renderAndEmitUrl('walkdown://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a link that arrives in the background is held until the app is active', async () => {
  const { services } = await renderApp({ data });
  await setLifecycleState(services, 'background');
  await emitUrl(services, BOOKMARKED_LINK);
  expect(services.site.requestedUrls).toEqual([]);

  await setLifecycleState(services, 'active');

  expect(services.site.requestedUrls).toEqual([BOILER_URL]);
});

describe('with the app lock', () => {
  const lockedData = { ...data, settings: { ...DEFAULT_SETTINGS, appLock: true } };

  test('a link that arrives just before the return to the foreground is held until the unlock', async () => {
    const { services } = await renderApp({ data: lockedData });
    services.biometrics.promptResult = 'pending';
    await setLifecycleState(services, 'background');
    await emitUrl(services, BOOKMARKED_LINK);
    await setLifecycleState(services, 'active');
    expect(services.site.requestedUrls).toEqual([]);

    await act(async () => services.biometrics.resolvePrompt('success'));

    expect(services.site.requestedUrls).toEqual([BOILER_URL]);
  });

  test('a link on a cold start is held until the unlock', async () => {
    const services = createFakeServices();
    services.links.initialUrl = BOOKMARKED_LINK;
    services.biometrics.promptResult = 'pending';
    await renderApp({ data: lockedData, services });
    expect(services.site.requestedUrls).toEqual([]);

    await act(async () => services.biometrics.resolvePrompt('success'));

    expect(services.site.requestedUrls).toEqual([BOILER_URL]);
  });
});
