import { setTimeout as waitForTimeout } from 'node:timers/promises';

import type { Browser } from '@playwright/test';

import { INCOMPLETE_PAGE_DELAY_MS } from '@/scada/login/verdictDebouncer';
import { DEFAULT_PORTS } from '@/scada/urls';
import type { Credentials } from '@/scada/viewer/pageProtocol';
import type { ViewerDisplay } from '@/scada/viewer/viewerDisplay';
import type { System } from '@/store/schemas/system';

import { type ChromiumViewer, createChromiumInstallation } from './chromiumViewer';

/** Long enough to see a login form that is rendered late. */
const STABLE_DURATION_MS = 4000;
/** Longer than the Viewer waits before it trusts an outcome. */
const UNCONFIRMED_DURATION_MS = INCOMPLETE_PAGE_DELAY_MS + 1000;
const POLL_INTERVAL_MS = 20;
const CHECK_TIMEOUT_MS = 60_000;

type LoginStatus = 'logged_in' | 'login_not_required' | 'confirmation_required' | 'auth_failed' | 'unreachable';

/** The order of the keys is part of the command's output format. */
type LoginCheckResult = {
  loginStatus: LoginStatus;
  finalUrl: string;
  submissionCount: number;
  viewportWidth: number;
  durationMs: number;
};

type LoginCheckOptions = { url: URL; credentials: Credentials; screenshotPath?: string };

// The title is left out, because some screens show a clock or an alarm count in it.
function getProgressKey(viewer: ChromiumViewer): string {
  return JSON.stringify([viewer.getDisplay(), viewer.session.state$.peek().page?.url]);
}

/** Resolves to the time of the last change, once the display and the URL have stopped changing. */
async function waitUntilStable(viewer: ChromiumViewer, getSystem: () => System): Promise<number> {
  const deadline = Date.now() + CHECK_TIMEOUT_MS;
  let changeTime = Date.now();
  let progressKey = getProgressKey(viewer);
  const unsubscribe = viewer.session.state$.onChange(() => {
    if (getProgressKey(viewer) !== progressKey) changeTime = Date.now();
    progressKey = getProgressKey(viewer);
  });

  function isStable(): boolean {
    const requiredMs = getSystem().loginState === 'submitted' ? UNCONFIRMED_DURATION_MS : STABLE_DURATION_MS;
    return viewer.getDisplay().type !== 'progress' && Date.now() - changeTime >= requiredMs;
  }

  while (!isStable() && Date.now() < deadline) await waitForTimeout(POLL_INTERVAL_MS);
  unsubscribe();
  return changeTime;
}

function getLoginStatus(display: ViewerDisplay, system: System, submissionCount: number): LoginStatus {
  if (system.loginState === 'rejected') return 'auth_failed';
  if (display.type === 'error' && display.error.startsWith('http_login')) return 'confirmation_required';
  if (display.type !== 'page') return 'unreachable';
  if (display.loginNotice || system.loginState === 'submitted') return 'confirmation_required';
  return submissionCount > 0 ? 'logged_in' : 'login_not_required';
}

/** Opens `url` as the app would open a bookmark of a new system. `display` is what the app would show. */
export async function runLoginCheck(
  browser: Browser,
  { url, credentials, screenshotPath }: LoginCheckOptions,
): Promise<{ result: LoginCheckResult; display: ViewerDisplay }> {
  const scheme = url.protocol === 'https:' ? 'https' : 'http';
  const address = {
    scheme,
    host: url.hostname,
    port: Number(url.port || DEFAULT_PORTS[scheme]),
    virtualFolder: '',
  } as const;
  const installation = await createChromiumInstallation(browser, address, credentials);
  const viewer = await installation.openViewer();

  const startTime = Date.now();
  viewer.openPath(url.pathname + url.search + url.hash);
  const endTime = await waitUntilStable(viewer, installation.getSystem);

  const display = viewer.getDisplay();
  const submissionCount = viewer.getSubmissionCount();
  const finalUrl = viewer.session.state$.peek().page?.url ?? url.href;
  viewer.session.disposeSession();
  await viewer.stopLoading();
  const result = {
    loginStatus: getLoginStatus(display, installation.getSystem(), submissionCount),
    finalUrl,
    submissionCount,
    viewportWidth: await viewer.getViewportWidth(),
    durationMs: endTime - startTime,
  };
  if (screenshotPath) await viewer.page.screenshot({ path: screenshotPath });
  await installation.closeViewers();
  return { result, display };
}
