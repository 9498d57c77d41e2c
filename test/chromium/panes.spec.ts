import { expect, test } from '@playwright/test';

import { createChromiumInstallation } from '../../dev/chromium/chromiumViewer';
import { OPERATOR_ACCOUNT } from '../../dev/fixtures/accounts';
import { startScadaServer } from '../../dev/scada-server/startScadaServer';

const PANE_SIZE = { width: 520, height: 310 };
const SCREEN_WIDTH = 960;
const PATHS = ['screens/boiler', 'screens/filler', 'kpi/shift', 'kpi/energy'];

test('four panes have four sessions on the server, and each page is fitted to its pane', async ({ browser }) => {
  const server = await startScadaServer();
  const address = { scheme: 'http', host: '127.0.0.1', port: Number(new URL(server.origin).port) } as const;
  const installation = await createChromiumInstallation(browser, address, OPERATOR_ACCOUNT);

  await Promise.all(
    PATHS.map(async (path) => {
      const viewer = await installation.openViewer(PANE_SIZE);
      viewer.openPath(path);
      await viewer.page.locator('.screen').waitFor();
      await expect.poll(viewer.getViewportWidth).toBe(SCREEN_WIDTH);
    }),
  );

  expect(server.getSessionCount()).toBe(4);
  await installation.closeViewers();
  await server.close();
});
