import type { PageReport } from '@/scada/viewer/pageProtocol';

import { getDescendants, getOwnText, isVisible } from './dom';
import { LOGIN_FAILURE_WORDING, normalizeText } from './wording';

/** A request that starts later than this after the click is not taken for the login request. */
const REQUEST_WINDOW_MS = 1000;

const MAX_MESSAGE_LENGTH = 500;
const REFUSAL_STATUSES = [400, 401, 403];

export type SubmissionMonitor = { getStatus: (hasLoginForm: boolean) => PageReport['submission'] };

export function countFailureTexts(pageDocument: Document): number {
  return getDescendants(pageDocument.documentElement).filter((element) => {
    const text = getOwnText(element).trim();
    return text.length < MAX_MESSAGE_LENGTH && LOGIN_FAILURE_WORDING.test(normalizeText(text)) && isVisible(element);
  }).length;
}

/**
 * Passes the status of the next XHR or fetch request of `view` to `onRequest`; 0 stands for a failure.
 * Both functions are wrapped until then, because WebKit's Resource Timing does not expose the status.
 */
function observeNextRequest(view: typeof window, onRequest: (httpStatus: Promise<number>) => void): void {
  const requestPrototype = view.XMLHttpRequest.prototype;
  // oxlint-disable-next-line typescript/unbound-method -- It is called with the request as `this` below.
  const originalSend = requestPrototype.send;
  const originalFetch = view.fetch;
  const timer = setTimeout(restoreFunctions, REQUEST_WINDOW_MS);

  function restoreFunctions(): void {
    clearTimeout(timer);
    requestPrototype.send = originalSend;
    view.fetch = originalFetch;
  }

  requestPrototype.send = function sendObservedRequest(body) {
    restoreFunctions();
    onRequest(new Promise((resolve) => this.addEventListener('loadend', () => resolve(this.status))));
    originalSend.call(this, body);
  };
  view.fetch = (...parameters) => {
    restoreFunctions();
    const response = originalFetch.apply(view, parameters);
    onRequest(response.then(({ status }) => status).catch(() => 0));
    return response;
  };
}

/** Call directly before the click on the submit control. */
export function startSubmissionMonitor(formDocument: Document): SubmissionMonitor {
  const initialFailureTextCount = countFailureTexts(formDocument);
  let request: 'none' | 'pending' | number = 'none';

  observeNextRequest(formDocument.defaultView ?? window, async (httpStatus) => {
    request = 'pending';
    request = await httpStatus;
  });

  return {
    getStatus: (hasLoginForm) => {
      // The form was in a frame that has loaded another document since.
      if (!formDocument.defaultView) return hasLoginForm ? 'rejected' : 'answered';
      // Clients show "login failed" for a lost connection too.
      if (typeof request === 'number' && (request === 0 || request >= 500)) return 'inconclusive';

      const isRefused = typeof request === 'number' && REFUSAL_STATUSES.includes(request);
      const hasNewFailureText =
        (hasLoginForm || isRefused) && countFailureTexts(formDocument) > initialFailureTextCount;
      if (hasNewFailureText || (isRefused && hasLoginForm)) return 'rejected';
      if (isRefused) return 'inconclusive';
      return request === 'pending' ? 'pending' : 'answered';
    },
  };
}
