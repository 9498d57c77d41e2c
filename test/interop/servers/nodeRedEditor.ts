import { OPERATOR_ACCOUNT } from '../../../dev/fixtures/accounts';
import type { InteropClient } from './InteropClient';
import { getNodeRedAddress } from './nodeRed';
import type { ServerProcess } from './startServerProcess';
import { submitLoginForm } from './submitLoginForm';

const LOGIN_SELECTORS = {
  username: '#node-dialog-login-username',
  password: '#node-dialog-login-password',
  submit: '#node-dialog-login-submit',
};

/** Runs in the page. */
function hasSession(): boolean {
  return Object.keys(localStorage).some((key) => key.startsWith('auth-tokens'));
}

/** Five wrong passwords in a row lock the account for 10 minutes. A successful login resets that count. */
export async function createEditorClient(server: ServerProcess): Promise<InteropClient> {
  return {
    name: 'Node-RED editor',
    address: await getNodeRedAddress(server, 'editor'),
    account: OPERATOR_ACCOUNT,
    authentication: 'form',
    isResponsive: false,
    screens: [
      { path: '#flow/boiler', readyText: 'Read boiler PLC' },
      { path: '#flow/filler', readyText: 'Count bottles' },
    ],
    getSubmissionCount: () =>
      server.countRequests(({ method, url }) => method === 'POST' && url.endsWith('/auth/token')),
    isLoggedIn: (page) => page.evaluate(hasSession),
    logInWithSelectors: async (page) => {
      await submitLoginForm(page, OPERATOR_ACCOUNT, LOGIN_SELECTORS);
      await page.waitForFunction(hasSession);
    },
    neverFillForm: {
      path: '#node/boiler-request/edit',
      open: (page) => page.locator('#node-input-password').waitFor(),
      passwordSelector: '#node-input-password',
    },
  };
}
