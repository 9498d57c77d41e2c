import { Router } from 'express';

import { sendPage } from './pages';

// The wildcard origin admits only requests without cookies.
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization',
  'Access-Control-Expose-Headers': 'WWW-Authenticate',
};

/** What the fakes in dev/browser need: CORS for the HTTP client, and an empty document for `loadHtml`. */
export function createPreviewRouter(): Router {
  return Router()
    .use((request, response, next) => {
      response.set(CORS_HEADERS);
      if (request.method === 'OPTIONS') response.sendStatus(204);
      else next();
    })
    .get('/preview/blank', (_request, response) => sendPage(response, { title: '', content: '' }));
}
