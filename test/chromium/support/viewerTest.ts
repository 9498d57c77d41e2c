import { expect, test as baseTest } from '@playwright/test';

import {
  type ChromiumInstallation,
  type ChromiumViewer,
  createChromiumInstallation,
} from '../../../dev/chromium/chromiumViewer';
import { ACCOUNT, SCREEN_PATH, startFixtureSite } from './fixtureSite';

type FixtureSite = Awaited<ReturnType<typeof startFixtureSite>>;

type Fixtures = {
  site: FixtureSite;
  /** A second origin on the same host. */
  otherSite: FixtureSite;
  storedPassword: string;
  autoLogin: boolean;
  installation: ChromiumInstallation;
  viewer: ChromiumViewer;
};

async function provideSite(provideFixture) {
  const site = await startFixtureSite();
  await provideFixture(site);
  site.stopServer();
}

/* oxlint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its destructuring pattern. */
export const test = baseTest.extend<Fixtures>({
  storedPassword: [ACCOUNT.password, { option: true }],
  autoLogin: [true, { option: true }],
  site: ({}, provideFixture) => provideSite(provideFixture),
  otherSite: ({}, provideFixture) => provideSite(provideFixture),
  installation: async ({ browser, site, storedPassword, autoLogin }, provideFixture) => {
    const system = { scheme: 'http', host: '127.0.0.1', port: site.port, autoLogin } as const;
    const installation = await createChromiumInstallation(browser, system, { ...ACCOUNT, password: storedPassword });
    await provideFixture(installation);
    await installation.closeViewers();
  },
  viewer: async ({ installation }, provideFixture) => provideFixture(await installation.openViewer()),
});

export async function expectNotice(viewer: ChromiumViewer, loginNotice) {
  await expect.poll(viewer.getDisplay).toEqual({ type: 'page', loginNotice });
}

export async function expectError(viewer: ChromiumViewer, error) {
  await expect.poll(viewer.getDisplay).toEqual({ type: 'error', error });
}

export async function expectScreen(viewer: ChromiumViewer, path = SCREEN_PATH) {
  await expect(viewer.page.locator('output')).toHaveText(`/scada/${path}`);
  await expectNotice(viewer, null);
}

export async function expectLoginState(installation: ChromiumInstallation, loginState) {
  await expect.poll(() => installation.getSystem().loginState).toBe(loginState);
}

/** Gives the page script time to do something that it must not do. */
export async function waitForIdlePage(viewer: ChromiumViewer) {
  await expect.poll(() => viewer.getDisplay().type).not.toBe('progress');
  await viewer.page.waitForTimeout(800);
}
