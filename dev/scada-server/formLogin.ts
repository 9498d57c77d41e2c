import { randomUUID } from 'node:crypto';

import { type CookieOptions, type Request, type RequestHandler, type Response, Router, urlencoded } from 'express';
import { z } from 'zod';

import type { Authenticator } from './authenticator';
import { renderTemplate, sendPage } from './pages';
import { getCookie, isPreviewRequest } from './requests';

const SESSION_COOKIE_NAME = 'scada_session';
// A cross-site iframe receives no cookie without these attributes, and a phone on plain http none with them.
const IFRAME_COOKIE_OPTIONS: CookieOptions = { sameSite: 'none', secure: true, partitioned: true };

const credentialsSchema = z.object({ username: z.string(), password: z.string() });
const returnPathSchema = z.string().startsWith('/').catch('/');

function sendLoginPage(response: Response, errorMessage = ''): void {
  sendPage(response, { title: 'Log in', content: renderTemplate('login', { errorMessage }) });
}

export function createFormLogin({ sessions, verifyCredentials }: Authenticator): {
  loginRouter: Router;
  requireSession: RequestHandler;
} {
  function handleLogin(request: Request, response: Response): void {
    const credentials = credentialsSchema.safeParse(request.body).data;
    if (!credentials || !verifyCredentials(credentials)) {
      sendLoginPage(response, 'Wrong username or password.');
      return;
    }

    const sessionId = randomUUID();
    sessions.set(`${request.baseUrl}/${sessionId}`, credentials.username);
    response.cookie(SESSION_COOKIE_NAME, sessionId, {
      path: request.baseUrl,
      httpOnly: true,
      ...(isPreviewRequest(request) && IFRAME_COOKIE_OPTIONS),
    });
    response.redirect(303, `${request.baseUrl}${returnPathSchema.parse(request.query.returnPath)}`);
  }

  return {
    loginRouter: Router()
      .get('/login', (_request, response) => sendLoginPage(response))
      .post('/login', urlencoded(), handleLogin),
    requireSession: (request, response, next) => {
      response.locals.username = sessions.get(`${request.baseUrl}/${getCookie(request, SESSION_COOKIE_NAME)}`);
      if (response.locals.username) next();
      else response.redirect(`${request.baseUrl}/login?returnPath=${encodeURIComponent(request.url)}`);
    },
  };
}
