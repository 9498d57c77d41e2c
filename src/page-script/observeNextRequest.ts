/** A request that starts later than this after the click is not taken for the login request. */
const REQUEST_WINDOW_MS = 1000;

/** A request without a body that starts later than this after the click is the page's own polling. */
const BODYLESS_REQUEST_WINDOW_MS = 20;

/**
 * Passes the status of the next XHR or fetch request of `view` to `onRequest`; 0 stands for a failure.
 * Both functions are wrapped until then, because WebKit's Resource Timing does not expose the status.
 */
export function observeNextRequest(view: typeof window, onRequest: (httpStatus: Promise<number>) => void): void {
  const requestPrototype = view.XMLHttpRequest.prototype;
  // oxlint-disable-next-line typescript/unbound-method -- It is called with the request as `this` below.
  const originalSend = requestPrototype.send;
  const originalFetch = view.fetch;
  const timer = setTimeout(restoreFunctions, REQUEST_WINDOW_MS);
  let isBodyRequired = false;
  setTimeout(() => (isBodyRequired = true), BODYLESS_REQUEST_WINDOW_MS);

  function restoreFunctions(): void {
    clearTimeout(timer);
    requestPrototype.send = originalSend;
    view.fetch = originalFetch;
  }

  function handleRequest(hasBody: boolean, httpStatus: Promise<number>): void {
    if (isBodyRequired && !hasBody) return;
    restoreFunctions();
    onRequest(httpStatus);
  }

  requestPrototype.send = function sendObservedRequest(body) {
    const httpStatus = new Promise<number>((resolve) => this.addEventListener('loadend', () => resolve(this.status)));
    handleRequest(Boolean(body), httpStatus);
    originalSend.call(this, body);
  };
  view.fetch = (input, init) => {
    const response = originalFetch.call(view, input, init);
    const httpStatus = response.then(({ status }) => status).catch(() => 0);
    handleRequest(Boolean(init?.body) || (input as Request).method === 'POST', httpStatus);
    return response;
  };
}
