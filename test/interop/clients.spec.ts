import { expect, test as baseTest } from '@playwright/test';

import {
  type ChromiumInstallation,
  type ChromiumViewer,
  createChromiumInstallation,
} from '../../dev/chromium/chromiumViewer';
import { expectLoginState, expectNotice, waitForIdlePage } from '../chromium/support/viewerTest';
import type { InteropClient } from './servers/InteropClient';
import { startInteropClients } from './servers/startInteropClients';

/** By client name, the element that scrolls if the screen is not fitted. */
const CONTENT_SELECTORS = {
  'FUXA (login on start)': '#home',
  'FUXA (guest mode)': '#home',
  'Node-RED editor': 'html',
  'Node-RED Dashboard 2': 'html',
  'Node-RED Dashboard 1': 'md-content',
};

type Fixtures = {
  clientName: string;
  client: InteropClient;
  logIn: (path: string, password?: string) => Promise<{ viewer: ChromiumViewer; installation: ChromiumInstallation }>;
};

const test = baseTest.extend<Fixtures, { clients: InteropClient[] }>({
  clientName: ['', { option: true }],
  clients: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      const { clients, close } = await startInteropClients();
      await provideFixture(clients);
      await close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  client: ({ clients, clientName }, provideFixture) => provideFixture(clients.find(({ name }) => name === clientName)),
  logIn: async ({ browser, client }, provideFixture) => {
    let installation;
    await provideFixture(async (path, password = client.account.password) => {
      installation = await createChromiumInstallation(browser, client.address, { ...client.account, password });
      const viewer = await installation.openViewer();
      viewer.openPath(path);
      if (client.openLoginDialog) {
        await client.openLoginDialog(viewer.page);
        await expectNotice(viewer, 'confirmation_required');
        viewer.session.confirmLogin();
      }
      return { viewer, installation };
    });
    await installation?.closeViewers();
  },
});

async function expectLoggedInScreen(client: InteropClient, viewer: ChromiumViewer, { readyText }) {
  await expect(async () => expect(await client.isLoggedIn(viewer.page)).toBe(true)).toPass();
  // The Node-RED editor repeats a label in an off-screen element, after the canvas, to measure its width.
  await expect(viewer.page.getByText(readyText, { exact: true }).first()).toBeVisible();
  await expectNotice(viewer, null);
}

for (const [clientName, contentSelector] of Object.entries(CONTENT_SELECTORS)) {
  test.describe(clientName, () => {
    test.use({ clientName });

    test('the bookmarked screen opens logged in', async ({ client, logIn }) => {
      const { viewer, installation } = await logIn(client.screens[0].path);

      await expectLoggedInScreen(client, viewer, client.screens[0]);
      await expectLoginState(installation, 'ready');
    });

    test('the full width of the screen is visible', async ({ client, logIn }) => {
      const { viewer } = await logIn(client.screens[0].path);
      await expectLoggedInScreen(client, viewer, client.screens[0]);

      const content = viewer.page.locator(contentSelector).first();
      await expect
        .poll(() =>
          content.evaluate(
            (element) => element.getBoundingClientRect().left + element.scrollWidth - visualViewport.width,
          ),
        )
        .toBeLessThan(2);
      if (client.isResponsive) expect(await viewer.getViewportWidth()).toBe(390);
    });

    test('the next screen opens without a new login', async ({ client, logIn }) => {
      const { viewer } = await logIn(client.screens[0].path);
      await expectLoggedInScreen(client, viewer, client.screens[0]);
      const submissionCount = client.getSubmissionCount();

      viewer.openPath(client.screens[1].path);

      await expectLoggedInScreen(client, viewer, client.screens[1]);
      expect(client.getSubmissionCount()).toBe(submissionCount);
    });

    test('a wrong password is submitted once, also across a reload', async ({ client, logIn }) => {
      const submissionCount = client.getSubmissionCount();
      const { viewer, installation } = await logIn(client.screens[0].path, 'wrong');
      await expectLoginState(installation, 'rejected');

      viewer.session.reloadPage();
      await waitForIdlePage(viewer);

      if (!client.openLoginDialog) await expect.poll(() => JSON.stringify(viewer.getDisplay())).toContain('rejected');
      expect(client.getSubmissionCount()).toBe(submissionCount + 1);
    });
  });
}

for (const clientName of ['FUXA (login on start)', 'Node-RED editor', 'Node-RED Dashboard 2']) {
  test.describe(`${clientName} with a form for other credentials`, () => {
    test.use({ clientName });

    test('the form is neither filled nor offered as a login', async ({ client, logIn }) => {
      const { path, open, passwordSelector } = client.neverFillForm;
      const { viewer } = await logIn(client.screens[0].path);
      await expectLoggedInScreen(client, viewer, client.screens[0]);

      viewer.openPath(path);
      await open(viewer.page);
      await waitForIdlePage(viewer);

      await expect(viewer.page.locator(passwordSelector)).toBeEmpty();
      await expectNotice(viewer, null);
    });
  });
}
