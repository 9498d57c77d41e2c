import { OPERATOR_ACCOUNT } from '../../../dev/fixtures/accounts';
import type { InteropClient } from './InteropClient';
import { getNodeRedAddress } from './nodeRed';
import type { ServerProcess } from './startServerProcess';

const EXPECTED_AUTHORIZATION = `Basic ${btoa(`${OPERATOR_ACCOUNT.username}:${OPERATOR_ACCOUNT.password}`)}`;
const PLC_PASSWORD_SELECTOR = '.nrdb-ui-form input[type=password]';

type BasicLogin = Pick<
  InteropClient,
  'address' | 'account' | 'authentication' | 'getSubmissionCount' | 'logInWithSelectors'
>;

async function createBasicLogin(server: ServerProcess): Promise<BasicLogin> {
  return {
    address: await getNodeRedAddress(server, 'dashboards'),
    account: OPERATOR_ACCOUNT,
    authentication: 'http',
    getSubmissionCount: () =>
      server.countRequests(
        ({ authorization }) => authorization !== undefined && authorization !== EXPECTED_AUTHORIZATION,
      ),
    logInWithSelectors: async () => {},
  };
}

export async function createDashboard2Client(server: ServerProcess): Promise<InteropClient> {
  return {
    ...(await createBasicLogin(server)),
    name: 'Node-RED Dashboard 2',
    isResponsive: true,
    screens: [
      { path: 'dashboard/boiler', readyText: 'Steam pressure' },
      { path: 'dashboard/filler', readyText: 'Bottles per hour' },
    ],
    // The widgets arrive over the socket, so a shell from the service worker has none.
    isLoggedIn: (page) => page.locator('.nrdb-ui-widget').first().isVisible(),
    neverFillForm: {
      path: 'dashboard/plc',
      open: (page) => page.locator(PLC_PASSWORD_SELECTOR).waitFor(),
      passwordSelector: PLC_PASSWORD_SELECTOR,
    },
  };
}

export async function createDashboard1Client(server: ServerProcess): Promise<InteropClient> {
  return {
    ...(await createBasicLogin(server)),
    name: 'Node-RED Dashboard 1',
    isResponsive: false,
    screens: [
      { path: 'ui/#!/1', readyText: 'Steam pressure' },
      { path: 'ui/#!/2', readyText: 'Bottles per hour' },
    ],
    isLoggedIn: (page) => page.locator('md-card').first().isVisible(),
  };
}
