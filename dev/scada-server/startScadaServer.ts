import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express, { type Express } from 'express';

import { type Authenticator, createAuthenticator, type LoginSubmission } from './authenticator';
import { requireBasicAuthentication } from './basicAuthentication';
import { createFaultRouter } from './faultRouter';
import { createFormLogin } from './formLogin';
import { sendErrorPage } from './pages';
import { createPreviewRouter } from './previewRouter';
import { createScreenRouter } from './screenRouter';

const FORM_LOGIN_PATHS = ['/scada', '/hmi'];
const BASIC_AUTHENTICATION_PATH = '/basic';

export type ScadaServer = {
  origin: string;
  /** Every posted login form and every Basic Authorization header, oldest first. */
  loginSubmissions: LoginSubmission[];
  /** The number of open form login sessions, over all virtual folders. */
  getSessionCount: () => number;
  expireSessions: () => void;
  close: () => Promise<void>;
};

function createApp(authenticator: Authenticator): Express {
  const fontDirectory = path.dirname(require.resolve('@expo-google-fonts/ibm-plex-sans/package.json'));
  const { loginRouter, requireSession } = createFormLogin(authenticator);

  return express()
    .use(createPreviewRouter())
    .use('/assets', express.static(path.join(__dirname, 'assets')))
    .use('/fonts', express.static(fontDirectory, { maxAge: '1d' }))
    .use(createFaultRouter())
    .use(FORM_LOGIN_PATHS, createFaultRouter(), loginRouter, createScreenRouter(requireSession))
    .use(BASIC_AUTHENTICATION_PATH, createFaultRouter(), createScreenRouter(requireBasicAuthentication(authenticator)))
    .use((_request, response) => sendErrorPage(response, 404));
}

/** `port` 0 selects a free port. */
export async function startScadaServer({ host = '127.0.0.1', port = 0 } = {}): Promise<ScadaServer> {
  const authenticator = createAuthenticator();
  const server = createServer(createApp(authenticator)).listen(port, host);
  await once(server, 'listening');

  return {
    origin: `http://${host}:${(server.address() as AddressInfo).port}`,
    loginSubmissions: authenticator.loginSubmissions,
    getSessionCount: () => authenticator.sessions.size,
    expireSessions: () => authenticator.sessions.clear(),
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
