import type { Request, RequestHandler } from 'express';

import type { Account } from '../fixtures/accounts';
import type { Authenticator } from './authenticator';
import { sendErrorPage } from './pages';
import { getCookie, isPreviewRequest } from './requests';

function parseCredentials(request: Request): Account | null {
  const encodedCredentials = isPreviewRequest(request)
    ? getCookie(request, 'basic_credentials')
    : request.get('Authorization')?.match(/^Basic (.+)$/i)?.[1];
  if (encodedCredentials === undefined) return null;

  const [username = '', ...passwordParts] = Buffer.from(encodedCredentials, 'base64').toString('utf8').split(':');
  return { username, password: passwordParts.join(':') };
}

/** A web view cancels a challenge that it cannot answer, while a desktop browser shows its own dialog. */
function wouldOpenBrowserDialog(request: Request): boolean {
  return isPreviewRequest(request) && request.get('Sec-Fetch-Dest') === 'iframe';
}

export function requireBasicAuthentication(authenticator: Authenticator): RequestHandler {
  return (request, response, next) => {
    const credentials = parseCredentials(request);
    if (credentials && authenticator.verifyCredentials(credentials)) {
      response.locals.username = credentials.username;
      next();
      return;
    }

    if (!wouldOpenBrowserDialog(request)) response.set('WWW-Authenticate', 'Basic realm="SCADA", charset="UTF-8"');
    sendErrorPage(response, 401);
  };
}
