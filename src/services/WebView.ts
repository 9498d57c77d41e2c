import type { ComponentType, Ref } from 'react';

import type { ConnectionFailureReason } from './HttpClient';

/** The commands that the Viewer logic sends to a web view. */
export type WebViewDriver = {
  /** Navigates with a GET request. Both platforms ignore a `url` that equals the current one. */
  loadUrl: (url: string) => void;
  /** Shows `html` under the origin of `baseUrl` without a network request. */
  loadHtml: (html: string, baseUrl: string) => void;
  /** Evaluates `script` in whichever main-frame document is current when it arrives. */
  runScript: (script: string) => void;
};

export type WebViewEvent =
  /** `data` is untrusted. `senderUrl` comes from the engine; on Android it is only the origin. */
  | { type: 'message'; data: string; senderUrl: string }
  /** The main frame has a new URL, through a new document or the History API. */
  | { type: 'url_changed'; url: string }
  | { type: 'http_error'; url: string; httpStatus: number }
  | { type: 'load_error'; reason: ConnectionFailureReason }
  /** The page asked for a new window, and the web view opened none. */
  | { type: 'window_requested'; url: string }
  | { type: 'process_terminated' };

/** The callbacks through which a web view reports to the Viewer logic. */
export type WebViewDelegate = {
  handleEvent: (event: WebViewEvent) => void;
  /** Asked for main-frame navigations. Android skips it for some, so it is not a security boundary. */
  shouldStartLoad: (url: string) => boolean;
};

export type WebViewProps = {
  ref: Ref<WebViewDriver>;
  /** Web views with different values share no cookies, storage or HTTP credentials. Read at mount only. */
  profileId: string;
  /** Runs at least once in every main-frame document, of any origin. */
  pageScript: string;
  delegate: WebViewDelegate;
};

export type WebViewComponent = ComponentType<WebViewProps>;
