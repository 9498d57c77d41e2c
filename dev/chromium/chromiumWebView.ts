import type { Browser, CDPSession, Page } from '@playwright/test';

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

/** Serves `loadHtml` documents, reports main-frame errors, and cancels HTTP challenges as a web view does. */
async function interceptDocuments(
  cdp: CDPSession,
  mainFrameId: string,
  htmlByUrl: Map<string, string>,
  delegate: Delegate,
): Promise<void> {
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

  let mainRequestId = '';
  cdp.on('Network.requestWillBeSent', ({ requestId, frameId, type }) => {
    if (type === 'Document' && frameId === mainFrameId) mainRequestId = requestId;
  });
  cdp.on('Network.responseReceived', ({ requestId, response: { url, status } }) => {
    if (requestId !== mainRequestId) return;
    mainRequestId = '';
    if (status >= 400) delegate.handleEvent({ type: 'http_error', url, httpStatus: status });
  });
  cdp.on('Network.loadingFailed', ({ requestId, errorText, canceled }) => {
    if (requestId !== mainRequestId || canceled) return;
    delegate.handleEvent({ type: 'load_error', reason: /ERR_(CERT|SSL)_/.test(errorText) ? 'certificate' : 'network' });
  });

  await cdp.send('Network.enable', { maxTotalBufferSize: 0, maxResourceBufferSize: 0 });
  await cdp.send('Fetch.enable', {
    handleAuthRequests: true,
    patterns: [{ resourceType: 'Document' }, { resourceType: 'XHR' }],
  });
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
  const htmlByUrl = new Map<string, string>();

  await cdp.send('Page.enable');
  await installMessageBridge(cdp, pageScript, delegate);
  await interceptDocuments(cdp, mainFrameId, htmlByUrl, delegate);
  reportNavigations(page, cdp, mainFrameId, delegate);

  function navigateTo(url: string): void {
    // A native loadHtml sends no request, so no service worker may answer it.
    cdp.send('Network.setBypassServiceWorker', { bypass: htmlByUrl.has(url) }).catch(ignoreError);
    cdp.send('Page.navigate', { url }).catch(ignoreError);
  }

  const driver: WebViewDriver = {
    loadUrl: navigateTo,
    loadHtml: (html, baseUrl) => {
      htmlByUrl.set(baseUrl, html);
      navigateTo(baseUrl);
    },
    runScript: (expression) => void cdp.send('Runtime.evaluate', { expression }).catch(ignoreError),
  };
  return { page, driver, stopLoading: () => cdp.send('Page.stopLoading') };
}
