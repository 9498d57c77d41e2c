import type { Browser, Page, ViewportSize } from '@playwright/test';

import { createSystemLogins } from '@/scada/login/systemLogins';
import { resolveBookmarkUrl } from '@/scada/urls';
import type { Credentials } from '@/scada/viewer/pageProtocol';
import { getViewerDisplay, type ViewerDisplay } from '@/scada/viewer/viewerDisplay';
import { createViewerSession, type ViewerSession } from '@/scada/viewer/viewerSession';
import type { Store } from '@/store/createStore';
import type { System } from '@/store/schemas/system';
import { createId } from '@/utils/createId';
import { getRecord } from '@/utils/records';

import { createFakeNetworkMonitor } from '../fakes/networkMonitor';
import { createStoreFakes } from '../fakes/storeFakes';
import { installData } from '../fixtures/installData';
import { createSystem } from '../fixtures/records';
import { openChromiumWebView } from './chromiumWebView';
import { createNodeHttpClient } from './nodeHttpClient';

/** The app's Viewer logic on a Chromium page. */
export type ChromiumViewer = {
  page: Page;
  session: ViewerSession;
  externalUrls: string[];
  openPath: (path: string) => void;
  getDisplay: () => ViewerDisplay;
  /** The visible width in CSS pixels. */
  getViewportWidth: () => Promise<number>;
};

/** An installation with one system. Its viewers share the login state, as panes do. */
export type ChromiumInstallation = {
  store: Store;
  getSystem: () => System;
  openViewer: (viewport?: ViewportSize) => Promise<ChromiumViewer>;
  closeViewers: () => Promise<void>;
};

export async function createChromiumInstallation(
  browser: Browser,
  systemFields: Partial<System>,
  { username, password }: Credentials,
): Promise<ChromiumInstallation> {
  const system = createSystem({ ...systemFields, username });
  const store = await installData(createStoreFakes(), { systems: [system] }, password);
  const logins = createSystemLogins(store);
  const viewers: ChromiumViewer[] = [];

  async function openViewer(viewport?: ViewportSize): Promise<ChromiumViewer> {
    const externalUrls: string[] = [];
    const session = createViewerSession({
      store,
      login: logins.acquireLogin(system, system.name),
      http: createNodeHttpClient(),
      network: createFakeNetworkMonitor(),
    });
    session.subscribeToExternalUrls((url) => externalUrls.push(url));
    const { page, driver } = await openChromiumWebView(
      browser,
      { pageScript: session.pageScript, delegate: session },
      viewport,
    );
    session.attachDriver(driver);

    const viewer: ChromiumViewer = {
      page,
      session,
      externalUrls,
      openPath: (path) => session.openUrl(resolveBookmarkUrl(system, path), createId()),
      getDisplay: () => getViewerDisplay(session.state$.peek()),
      getViewportWidth: () => page.evaluate(() => Math.round(visualViewport?.width ?? 0)),
    };
    viewers.push(viewer);
    return viewer;
  }

  return {
    store,
    openViewer,
    getSystem: () => getRecord(store.getData().systems, system.id),
    closeViewers: async () => {
      for (const { session, page } of viewers.splice(0)) {
        session.disposeSession();
        await page.context().close();
      }
    },
  };
}
