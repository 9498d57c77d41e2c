import type { Browser, ViewportSize } from '@playwright/test';

import { createSystemLogins, type SystemLogin } from '@/scada/login/systemLogins';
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
import { type ChromiumWebView, openChromiumWebView } from './chromiumWebView';
import { createNodeHttpClient } from './nodeHttpClient';

/** The app's Viewer logic on a Chromium page. */
export type ChromiumViewer = ChromiumWebView & {
  session: ViewerSession;
  externalUrls: string[];
  openPath: (path: string) => void;
  getDisplay: () => ViewerDisplay;
  /** How often this viewer has submitted the stored password. */
  getSubmissionCount: () => number;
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

function countSubmissions(login: SystemLogin): SystemLogin & { getSubmissionCount: () => number } {
  let submissionCount = 0;
  return {
    ...login,
    getSubmissionCount: () => submissionCount,
    requestPermit: async (isConfirmed, signal) => {
      const permit = await login.requestPermit(isConfirmed, signal);
      if (typeof permit === 'string') return permit;
      submissionCount += 1;
      return {
        ...permit,
        recordOutcome: (outcome) => {
          if (outcome === 'not_submitted') submissionCount -= 1;
          permit.recordOutcome(outcome);
        },
      };
    },
  };
}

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
    const login = countSubmissions(logins.acquireLogin(system, system.name));
    const session = createViewerSession({
      store,
      login,
      http: createNodeHttpClient(),
      network: createFakeNetworkMonitor(),
    });
    session.subscribeToExternalUrls((url) => externalUrls.push(url));
    const webView = await openChromiumWebView(browser, { pageScript: session.pageScript, delegate: session }, viewport);
    session.attachDriver(webView.driver);

    const viewer: ChromiumViewer = {
      ...webView,
      session,
      externalUrls,
      openPath: (path) => session.openUrl(resolveBookmarkUrl(system, path), createId()),
      getDisplay: () => getViewerDisplay(session.state$.peek()),
      getSubmissionCount: login.getSubmissionCount,
      getViewportWidth: () => webView.page.evaluate(() => Math.round(visualViewport?.width ?? 0)),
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
