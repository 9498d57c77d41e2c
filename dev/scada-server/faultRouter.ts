import { Router } from 'express';

import { renderTemplate, sendErrorPage, sendPage } from './pages';

const ERROR_STATUSES = [401, 403, 500];
// Nine digits stay below 2^31, above which setTimeout fires immediately.
const DELAY_PATTERN = /^\d{1,9}$/;

/** Routes that fail or respond late, without a login. */
export function createFaultRouter(): Router {
  const router = Router();

  for (const httpStatus of ERROR_STATUSES) {
    router.get(`/status/${httpStatus}`, (_request, response) => sendErrorPage(response, httpStatus));
  }

  return router.get('/delay/:delayMs', ({ params: { delayMs } }, response, next) => {
    if (!DELAY_PATTERN.test(delayMs)) {
      next();
      return;
    }

    const title = 'Slow page';
    const content = renderTemplate('message', { title, text: `The server answered after ${delayMs} ms.` });
    const timer = setTimeout(() => sendPage(response, { title, content }), Number(delayMs));
    response.on('close', () => clearTimeout(timer));
  });
}
