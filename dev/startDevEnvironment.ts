import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

import { OPERATOR_ACCOUNT } from './fixtures/accounts';
import { METRO_PORT, SCADA_PORT } from './ports';
import { startScadaServer } from './scada-server/startScadaServer';

// Without these, the Expo CLI contacts Expo's servers, advertises over Bonjour and downloads DevTools.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
};

/** `--lan` makes both servers reachable from a phone. By default they listen on loopback only. */
async function startDevEnvironment(): Promise<void> {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;

  await startScadaServer({ host: isLan ? '0.0.0.0' : '127.0.0.1', port: SCADA_PORT });

  const metroArguments = ['start', __dirname, '--dev-client', isLan ? '--lan' : '--localhost', `--port=${METRO_PORT}`];
  const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...metroArguments], {
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: 'inherit',
  });
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('SIGTERM', () => metro.kill());

  console.log(`\nPreview       http://localhost:${METRO_PORT}`);
  console.log(`SCADA server  http://localhost:${SCADA_PORT}/scada (in the preview: https://plant-a.local/scada)`);
  console.log(`Test login    ${OPERATOR_ACCOUNT.username} / ${OPERATOR_ACCOUNT.password}\n`);
}

void startDevEnvironment();
