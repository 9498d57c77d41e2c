import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';

import { App } from '@/App';
import { createDeepLink } from '@/bookmarks/deepLinks';
import { SYSTEM_UI_TIMEOUT_MS } from '@/lock/createAppExitMonitor';
import { DEFAULT_SETTINGS } from '@/store/schemas/settings';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createBookmark, createSystem } from '../../../dev/fixtures/records';
import { fillField, pressControl } from '../../utils/interactions';
import { flushUpdates, renderApp } from '../../utils/renderApp';

const LOCK_TITLE = 'Walkdown is locked';
const data = { systems: [createSystem()], settings: { ...DEFAULT_SETTINGS, appLock: true } };

function renderLockedApp(biometricsState = {}) {
  const services = createFakeServices();
  Object.assign(services.biometrics, { promptResult: 'canceled', ...biometricsState });
  return renderApp({ data, services });
}

async function setLifecycleStates({ lifecycle }, ...states) {
  for (const state of states) await act(async () => lifecycle.setState(state));
}

async function leaveAndReturnLocked(services) {
  services.biometrics.promptResult = 'canceled';
  await setLifecycleStates(services, 'background', 'active');
}

async function unlockApp({ biometrics }) {
  biometrics.promptResult = 'success';
  await pressControl('Unlock');
}

afterEach(() => jest.restoreAllMocks());

test('the first render after a restart hides the content', async () => {
  const { services } = await renderApp({ data });
  screen.unmount();

  render(<App services={services} />);

  expect(screen.getByLabelText('Settings', { hidden: true })).not.toBeVisible();
  await flushUpdates();
});

test('one successful prompt at start shows the content', async () => {
  const { services } = await renderApp({ data });

  expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(services.biometrics.promptCount).toBe(1);
});

test('the lock screen offers the only accessible control', async () => {
  await renderLockedApp();

  expect(screen.getByRole(/button|tab/)).toHaveAccessibleName('Unlock');
});

test('a canceled prompt is not repeated', async () => {
  const { services } = await renderLockedApp();

  await setLifecycleStates(services, 'inactive', 'active');

  expect(services.biometrics.promptCount).toBe(1);
});

test('a canceled passcode prompt that reported background is not repeated', async () => {
  const { services } = await renderLockedApp({ promptResult: 'pending' });

  await setLifecycleStates(services, 'background');
  await act(async () => services.biometrics.resolvePrompt('canceled'));
  await setLifecycleStates(services, 'active');

  expect(services.biometrics.promptCount).toBe(1);
});

test.each([
  ['failed', /couldn’t confirm/],
  ['lockout', /Too many tries/],
])('the lock screen explains the prompt result %s', async (promptResult, expectedText) => {
  await renderLockedApp({ promptResult });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('the lock screen names Face ID on a device that has it', async () => {
  await renderLockedApp({ kind: 'face' });

  expect(screen.getByText('Use Face ID or the device passcode.')).toBeVisible();
});

test('the user can continue after the device’s screen lock was removed', async () => {
  await renderLockedApp({ hasScreenLock: false });

  await pressControl('Continue without lock');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a return from the background shows the lock screen', async () => {
  const { services } = await renderApp({ data });

  await leaveAndReturnLocked(services);

  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
});

test('no prompt opens while the app is in the background', async () => {
  const { services } = await renderApp({ data });

  await setLifecycleStates(services, 'background');

  expect(services.biometrics.promptCount).toBe(1);
});

test('a return from the background does not lock while the setting is off', async () => {
  const { services } = await renderApp();

  await leaveAndReturnLocked(services);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
});

describe('with an open sheet', () => {
  async function lockAboveSheet() {
    const { services } = await renderApp({ data });
    await pressControl('Settings', 'tab');
    await pressControl('Appearance');
    await leaveAndReturnLocked(services);
    return services;
  }

  test('the lock hides the sheet', async () => {
    await lockAboveSheet();

    expect(screen.getByText('Dark', { hidden: true })).not.toBeVisible();
  });

  test('the sheet is still open after unlocking', async () => {
    const services = await lockAboveSheet();

    await unlockApp(services);

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeVisible();
  });

  test('Android back does not close the sheet below the lock', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const services = await lockAboveSheet();
    const handlersByPriority = addEventListener.mock.calls.map(([, handler]) => handler).reverse();

    await act(async () => handlersByPriority.some((handler) => handler()));

    await unlockApp(services);
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeVisible();
  });
});

test('unsaved input survives the lock', async () => {
  const { services } = await renderApp({ data });
  await pressControl('Settings', 'tab');
  await pressControl('Map tile server');
  await fillField('Tile address', 'tiles.plant-a');
  await leaveAndReturnLocked(services);

  await unlockApp(services);

  expect(screen.getByLabelText('Tile address')).toHaveDisplayValue('tiles.plant-a');
});

test('the web view stays mounted below the lock', async () => {
  const { services } = await renderApp({ data: { ...data, bookmarks: [createBookmark({ title: 'Boiler 2' })] } });
  await pressControl('Boiler 2');
  const [page] = services.site.pages;

  await leaveAndReturnLocked(services);

  expect(services.site.pages).toContain(page);
});

test('a deep link shows nothing above the lock', async () => {
  const { services } = await renderLockedApp();

  await act(async () => services.links.emitUrl(createDeepLink({ systemId: 'plant-a', path: 'screens/filler' })));

  expect(screen.getByRole('heading')).toHaveTextContent(LOCK_TITLE);
});

test('locking dismisses the keyboard', async () => {
  const { services } = await renderApp({ data });
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await leaveAndReturnLocked(services);

  expect(dismiss).toHaveBeenCalled();
});

describe('with a share sheet that reports background', () => {
  async function openShareSheet() {
    const { services } = await renderApp({ data });
    services.biometrics.promptResult = 'canceled';
    services.sharing.shareTextFile = () => new Promise(() => {});
    await pressControl('Settings', 'tab');
    await pressControl('Diagnostics log');
    await pressControl('Share log');
    await setLifecycleStates(services, 'background');
    return services;
  }

  test('the content is hidden until the app returns', async () => {
    await openShareSheet();

    expect(screen.getByText('Share log', { hidden: true })).not.toBeVisible();
  });

  test('an immediate return does not lock', async () => {
    const services = await openShareSheet();

    await setLifecycleStates(services, 'active');

    expect(screen.getByText('Share log')).toBeVisible();
  });

  test('a return after the timeout locks', async () => {
    const services = await openShareSheet();
    jest.setSystemTime(Date.now() + SYSTEM_UI_TIMEOUT_MS + 1);

    await setLifecycleStates(services, 'active');

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });
});
