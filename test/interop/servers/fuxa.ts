import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { resolveBookmarkUrl } from '@/scada/urls';
import type { SystemAddress } from '@/store/schemas/system';

import type { InteropClient } from './InteropClient';
import { SERVER_HOST, type ServerProcess, startServerProcess, toSettingsModule } from './startServerProcess';
import { submitLoginForm } from './submitLoginForm';

/** FUXA creates this administrator in a new user directory. */
const ACCOUNT = { username: 'admin', password: '123456' };
const VIRTUAL_FOLDER = 'scada';
// A benchmark run exceeds FUXA's default limits of 100 logins and 1000 requests in 5 minutes.
const MAX_REQUEST_COUNT = 100_000;

const LOGIN_ICON_NAME = 'account_circle';
const LOGIN_SELECTORS = {
  username: 'app-login input[type=text]',
  password: 'app-login input[type=password]',
  submit: 'app-login button[color=primary]',
};

type LoginMode = 'login_on_start' | 'guest';

export function startFuxa(): ServerProcess {
  const settings = {
    ...(require('@frangoteam/fuxa/settings.default.js') as object),
    secureEnabled: true,
    secretCode: randomUUID(),
    tokenExpiresIn: '1h',
    daqEnabled: false,
    nodeRedEnabled: false,
    logApiLevel: 'none',
    apiRateLimitMax: MAX_REQUEST_COUNT,
    authRateLimitMax: MAX_REQUEST_COUNT,
  };
  return startServerProcess({
    modulePath: require.resolve('@frangoteam/fuxa/main.js'),
    environment: { BASE_PATH: `/${VIRTUAL_FOLDER}` },
    files: { '_appdata/settings.js': toSettingsModule(settings) },
  });
}

async function postJson(url: string, body: object, headers?: Record<string, string>): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
  return response;
}

async function uploadDemoProject(address: SystemAddress, loginMode: LoginMode): Promise<void> {
  // TextDecoder removes the file's byte order mark.
  const projectText = new TextDecoder().decode(readFileSync(require.resolve('@frangoteam/fuxa/project.demo.fuxap')));
  const project = JSON.parse(projectText);
  // The demo devices have non-loopback addresses, which FUXA would connect to.
  project.devices = {};
  project.hmi.layout.loginonstart = loginMode === 'login_on_start';
  // A lost deep link must not end on one of the screens under test.
  project.hmi.layout.start = project.hmi.views.find((view: { name: string }) => view.name === 'PlantView').id;

  const { data: session } = await (await postJson(resolveBookmarkUrl(address, 'api/signin'), ACCOUNT)).json();
  await postJson(resolveBookmarkUrl(address, 'api/project'), project, { 'x-access-token': session.token });
}

/** Runs in the page. */
function hasSession(username: string): boolean {
  return JSON.parse(sessionStorage.getItem('currentUser') ?? '{}').username === username;
}

/** Runs in the page. Returns false until the icon is rendered. */
function tryClickIcon(iconName: string): boolean {
  const button = [...document.querySelectorAll('button')].find(({ textContent }) => textContent.includes(iconName));
  button?.click();
  return button !== undefined;
}

function openLoginDialog(page: Page): Promise<void> {
  return page.locator('button', { hasText: LOGIN_ICON_NAME }).click();
}

export async function createFuxaClient(server: ServerProcess, loginMode: LoginMode): Promise<InteropClient> {
  const port = await server.waitForPort();
  const address: SystemAddress = { scheme: 'http', host: SERVER_HOST, port, virtualFolder: VIRTUAL_FOLDER };
  await uploadDemoProject(address, loginMode);

  const countLogins = (): number =>
    server.countRequests(({ method, url }) => method === 'POST' && url.endsWith('/api/signin'));
  const setupLoginCount = countLogins();
  const isGuestMode = loginMode === 'guest';

  return {
    name: isGuestMode ? 'FUXA (guest mode)' : 'FUXA (login on start)',
    address,
    account: ACCOUNT,
    authentication: 'form',
    isResponsive: false,
    screens: [
      { path: 'home?viewName=DashboardView', readyText: 'My Dashboard' },
      { path: 'home?viewName=MainView', readyText: 'My SCADA' },
    ],
    getSubmissionCount: () => countLogins() - setupLoginCount,
    isLoggedIn: (page) => page.evaluate(hasSession, ACCOUNT.username),
    logInWithSelectors: async (page) => {
      if (isGuestMode) await page.waitForFunction(tryClickIcon, LOGIN_ICON_NAME);
      await submitLoginForm(page, ACCOUNT, LOGIN_SELECTORS);
      await page.waitForFunction(hasSession, ACCOUNT.username);
    },
    openLoginDialog: isGuestMode ? openLoginDialog : undefined,
    neverFillForm: {
      path: 'users',
      open: (page) => page.locator('app-users button:has-text("add")').first().click(),
      passwordSelector: 'app-user-edit input[type=password]',
    },
  };
}
