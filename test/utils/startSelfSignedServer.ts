import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:https';

export async function startSelfSignedServer() {
  const commandArguments = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout -'.split(' ');
  const pem = execFileSync('openssl', commandArguments, { stdio: 'pipe' });
  const httpsServer = createServer({ key: pem, cert: pem }).listen(0, '127.0.0.1');
  await once(httpsServer, 'listening');
  return httpsServer;
}
