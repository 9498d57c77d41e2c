import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import express from 'express';

export const ACCOUNT = { username: 'operator1', password: 'pä:ß"\\#</script>€%41' };

export const SCREEN_PATH = 'screens/boiler';

export const RESPONSIVE_VIEWPORT = '<meta name="viewport" content="width=device-width, initial-scale=1">';

export const CREDENTIAL_FIELDS = '<input name="username"><input name="password" type="password">';

export const LOGIN_FORM = `<form method="post" action="/session">${CREDENTIAL_FIELDS}<button>Log in</button></form>`;

export function createDocument(body) {
  return `<!doctype html><meta charset="utf-8"><title>Fixture</title><link rel="icon" href="data:,">${body}`;
}

/**
 * A server with a cookie session. Tests change the returned object to select its behavior.
 * Its login page is at /entry, so that the address is no evidence of a login.
 */
export async function startFixtureSite() {
  const sessionIds = new Set();
  const site = {
    loginHtml: LOGIN_FORM,
    screenHtml: '',
    /** `redirect` leads to /entry, `inline` shows loginHtml under the screen's URL, and `none` needs no login. */
    loginMode: 'redirect',
    keepsDeepLink: true,
    submissionDelayMs: 0,
    sendRejection: (response) => response.redirect('/entry'),
    /** Routes added here take precedence. */
    router: express.Router(),
    /** The body of every POST request. */
    posts: [] as Record<string, string>[],
    requests: [] as { method: string; url: string; authorization?: string; cookie?: string }[],
    getPasswords: () => site.posts.flatMap(({ password }) => password ?? []),
    expireSessions: () => sessionIds.clear(),
  };
  let deepLink = '/scada/';

  async function handleSubmission(request, response) {
    await waitForTimeout(site.submissionDelayMs);
    const { username, password } = Object.assign({}, ...site.posts);
    const isAccepted = username === ACCOUNT.username && password === ACCOUNT.password;
    if (isAccepted) {
      const sessionId = crypto.randomUUID();
      sessionIds.add(`session=${sessionId}`);
      response.cookie('session', sessionId);
    }
    if (request.path === '/api/session') response.sendStatus(isAccepted ? 204 : 401);
    else if (isAccepted) response.redirect(site.keepsDeepLink ? deepLink : '/scada/overview');
    else site.sendRejection(response);
  }

  function sendScreen(request, response) {
    if (site.loginMode === 'none' || sessionIds.has(request.headers.cookie)) {
      return response.send(createDocument(`${site.screenHtml}<output>${request.path}</output>`));
    }
    deepLink = request.originalUrl;
    return site.loginMode === 'inline' ? response.send(createDocument(site.loginHtml)) : response.redirect('/entry');
  }

  const server = express()
    .use(express.urlencoded(), (request, _response, next) => {
      const { method, url, headers } = request;
      site.requests.push({ method, url, authorization: headers.authorization, cookie: headers.cookie });
      if (method === 'POST') site.posts.push({ ...request.body });
      next();
    })
    .use(site.router)
    .get('/entry', (_request, response) => response.send(createDocument(site.loginHtml)))
    .post(['/session', '/api/session'], handleSubmission)
    .get('/scada/*screen', sendScreen)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  return Object.assign(site, {
    port,
    origin: `http://127.0.0.1:${port}`,
    stopServer: () => server.close().closeAllConnections(),
  });
}
