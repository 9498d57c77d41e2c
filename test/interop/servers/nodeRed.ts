import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { SystemAddress } from '@/store/schemas/system';

import { OPERATOR_ACCOUNT } from '../../../dev/fixtures/accounts';
import { SERVER_HOST, type ServerProcess, startServerProcess, toSettingsModule } from './startServerProcess';

const VIRTUAL_FOLDERS = { editor: 'admin', dashboards: 'plant' };
// The cost that `node-red admin hash-pw` uses.
const BCRYPT_COST = 8;

/** `flowName` names a file in flows/. */
export function startNodeRed(flowName: string): ServerProcess {
  const { hashSync } = require('bcryptjs') as { hashSync: (password: string, cost: number) => string };
  const { username, password } = OPERATOR_ACCOUNT;
  const passwordHash = hashSync(password, BCRYPT_COST);
  const settings = {
    flowFile: 'flows.json',
    credentialSecret: false,
    httpAdminRoot: `/${VIRTUAL_FOLDERS.editor}`,
    httpNodeRoot: `/${VIRTUAL_FOLDERS.dashboards}`,
    adminAuth: { type: 'credentials', users: [{ username, password: passwordHash, permissions: '*' }] },
    httpNodeAuth: { user: username, pass: passwordHash },
    telemetry: { enabled: false, updateNotification: false },
    externalModules: { autoInstall: false, palette: { allowInstall: false }, modules: { allowInstall: false } },
    editorTheme: { tours: false, palette: { catalogues: [] }, projects: { enabled: false } },
  };

  return startServerProcess({
    modulePath: require.resolve('node-red/red.js'),
    commandArguments: ['--no-telemetry'],
    files: {
      'settings.js': toSettingsModule(settings),
      'flows.json': readFileSync(path.join(__dirname, 'flows', `${flowName}.json`), 'utf8'),
    },
  });
}

export async function getNodeRedAddress(
  server: ServerProcess,
  part: keyof typeof VIRTUAL_FOLDERS,
): Promise<SystemAddress> {
  return { scheme: 'http', host: SERVER_HOST, port: await server.waitForPort(), virtualFolder: VIRTUAL_FOLDERS[part] };
}
