import type { Browser, CDPSession, Page, Request } from '@playwright/test';

import type { WebViewDriver, WebViewProps } from '@/services/WebView';

export const PHONE_CONTEXT_OPTIONS = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true };

const BINDING_NAME = 'postWebViewMessage';

export type ChromiumWebView = {
  page: Page;
  driver: WebViewDriver;
  /** Chromium evaluates nothing while a navigation waits for the server. */
  stopLoading: () => Promise<unknown>;
};

type Delegate = WebViewProps['delegate'];

// A command fails if the page navigates or closes first. A native web view drops it in the same way.
function ignoreError(): void {}

/** As on Android: every frame can post a message, and the app learns only the origin of the sender. */
async function installMessageBridge(cdp: CDPSession, pageScript: string, delegate: Delegate): Promise<void> {
  const originsByContextId = new Map<number, string>();
  cdp.on('Runtime.executionContextCreated', ({ context }) => originsByContextId.set(context.id, context.origin));
  cdp.on('Runtime.bindingCalled', ({ payload, executionContextId }) => {
    delegate.handleEvent({
      type: 'message',
      data: payload,
      senderUrl: originsByContextId.get(executionContextId) ?? '',
    });
  });

  await cdp.send('Runtime.enable');
  await cdp.send('Runtime.addBinding', { name: BINDING_NAME });
  await cdp.send('Page.addScriptToEvaluateOnNewDocument', {
    source: `window.ReactNativeWebView = { postMessage: (data) => ${BINDING_NAME}(data) };
      if (window === window.top) { ${pageScript} }`,
  });
}

function reportNavigations(page: Page, cdp: CDPSession, mainFrameId: string, delegate: Delegate): void {
  cdp.on('Page.frameNavigated', ({ frame }) => {
    if (frame.id !== mainFrameId || frame.unreachableUrl) return;
    delegate.handleEvent({ type: 'url_changed', url: frame.url + (frame.urlFragment ?? '') });
  });
  cdp.on('Page.frameRequestedNavigation', ({ frameId, url, disposition }) => {
    if (frameId === mainFrameId && disposition === 'currentTab') delegate.shouldStartLoad(url);
  });
  cdp.on('Page.windowOpen', ({ url }) => delegate.handleEvent({ type: 'window_requested', url }));
  page.on('popup', (popup) => popup.close().catch(ignoreError));
  page.on('crash', () => delegate.handleEvent({ type: 'process_terminated' }));
}

function reportLoadErrors(page: Page, delegate: Delegate): void {
  const answeredRequests = new WeakSet<Request>();

  function isMainDocument(request: Request): boolean {
    return request.isNavigationRequest() && request.frame() === page.mainFrame();
  }

  page.on('response', (response) => {
    answeredRequests.add(response.request());
    if (response.status() < 400 || !isMainDocument(response.request())) return;
    delegate.handleEvent({ type: 'http_error', url: response.url(), httpStatus: response.status() });
  });
  page.on('requestfailed', (request) => {
    const errorText = request.failure()?.errorText ?? '';
    // An error response without a body also fails its request.
    if (!isMainDocument(request) || answeredRequests.has(request) || errorText === 'net::ERR_ABORTED') return;
    delegate.handleEvent({ type: 'load_error', reason: /ERR_(CERT|SSL)_/.test(errorText) ? 'certificate' : 'network' });
  });
}

function createDriver(cdp: CDPSession): WebViewDriver {
  const htmlByUrl = new Map<string, string>();

  // A web view cancels an HTTP challenge, and then shows the 401 response.
  cdp.on('Fetch.authRequired', ({ requestId }) => {
    cdp
      .send('Fetch.continueWithAuth', { requestId, authChallengeResponse: { response: 'CancelAuth' } })
      .catch(ignoreError);
  });
  cdp.on('Fetch.requestPaused', ({ requestId, request }) => {
    const html = htmlByUrl.get(request.url);
    if (html === undefined) return void cdp.send('Fetch.continueRequest', { requestId }).catch(ignoreError);
    const responseHeaders = [{ name: 'Content-Type', value: 'text/html' }];
    cdp
      .send('Fetch.fulfillRequest', { requestId, responseCode: 200, responseHeaders, body: btoa(html) })
      .catch(ignoreError);
  });

  function navigateTo(url: string): void {
    const isLocalDocument = htmlByUrl.has(url);
    // Interception delays a request, which a web view does not, so the XHRs of a screen are left alone.
    const resourceTypes = isLocalDocument ? (['Document', 'XHR'] as const) : (['Document'] as const);
    const patterns = resourceTypes.map((resourceType) => ({ resourceType }));
    Promise.all([
      cdp.send('Fetch.enable', { handleAuthRequests: true, patterns }),
      // No service worker answers a native loadHtml. The bypass applies only while the Network domain is enabled.
      cdp.send(isLocalDocument ? 'Network.enable' : 'Network.disable'),
      cdp.send('Network.setBypassServiceWorker', { bypass: isLocalDocument }),
      cdp.send('Page.navigate', { url }),
    ]).catch(ignoreError);
  }

  return {
    loadUrl: navigateTo,
    loadHtml: (html, baseUrl) => {
      htmlByUrl.set(baseUrl, html);
      navigateTo(baseUrl);
    },
    runScript: (expression) => void cdp.send('Runtime.evaluate', { expression }).catch(ignoreError),
  };
}

/** A page with mobile emulation in a browser context of its own, which is an isolated session. */
export async function openChromiumWebView(
  browser: Browser,
  { pageScript, delegate }: Pick<WebViewProps, 'pageScript' | 'delegate'>,
  viewport = PHONE_CONTEXT_OPTIONS.viewport,
): Promise<ChromiumWebView> {
  const context = await browser.newContext({ ...PHONE_CONTEXT_OPTIONS, viewport });
  const page = await context.newPage();
  const cdp = await context.newCDPSession(page);
  const mainFrameId = (await cdp.send('Page.getFrameTree')).frameTree.frame.id;

  await cdp.send('Page.enable');
  await installMessageBridge(cdp, pageScript, delegate);
  reportNavigations(page, cdp, mainFrameId, delegate);
  reportLoadErrors(page, delegate);
  return { page, driver: createDriver(cdp), stopLoading: () => cdp.send('Page.stopLoading') };
}
