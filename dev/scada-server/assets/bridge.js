// The page side of dev/browser/IframeWebView.tsx. It runs at the end of the body.
(() => {
  const PREVIEW_HOSTNAMES = ['localhost', '127.0.0.1'];

  const postToPreview = (message) => window.parent.postMessage({ ...message, url: location.href }, '*');

  window.ReactNativeWebView = { postMessage: (data) => postToPreview({ type: 'message', data }) };

  window.addEventListener('message', ({ source, origin, data }) => {
    if (source !== window.parent || !PREVIEW_HOSTNAMES.includes(new URL(origin).hostname)) return;
    const scriptElement = Object.assign(document.createElement('script'), { text: data.script });
    document.head.appendChild(scriptElement).remove();
  });

  window.addEventListener('hashchange', () => postToPreview({ type: 'url_changed' }));
  window.open = (targetUrl) => postToPreview({ type: 'window_requested', targetUrl });

  // Chromium ignores the credential arguments in a cross-site iframe, so a cookie replaces its authentication cache.
  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method, url, isAsync = true, username, password) {
      if (username) {
        const credentials = btoa(String.fromCharCode(...new TextEncoder().encode(`${username}:${password}`)));
        document.cookie = `basic_credentials=${credentials}; Path=/; SameSite=None; Secure; Partitioned`;
      }
      super.open(method, url, isAsync);
    }
  };

  // The empty document for `loadHtml` receives its title in the query.
  document.title ||= new URLSearchParams(location.search).get('title');

  // A phone's scroll bars take no width.
  document.documentElement.style.scrollbarWidth = 'none';

  postToPreview({
    type: 'document_loaded',
    httpStatus: Number(document.currentScript.dataset.httpStatus),
    fixedWidth: document.querySelector('.screen')?.offsetWidth ?? 0,
  });
})();
