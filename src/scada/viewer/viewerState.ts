import { isLoginUrl } from '../login/isLoginUrl';
import { isSameUrl } from '../urls';

/** Why no page is shown. */
export type LoadFailure =
  | 'offline'
  | 'unreachable'
  | 'certificate'
  | 'crashed'
  | 'biometrics_canceled'
  | 'biometrics_unavailable'
  | 'password_missing'
  | 'http_password_missing'
  | 'http_login_required'
  | 'http_login_rejected'
  | 'http_login_other_origin';

/** Why a login form is left to the user. */
export type LoginNotice =
  | 'confirmation_required'
  | 'outcome_unknown'
  | 'rejected'
  | 'other_origin'
  | 'input_required'
  | 'username_unavailable'
  | 'password_missing';

export type LoginStatus = 'idle' | 'logging_in' | 'logged_in' | LoginNotice;

type DisplayedPage = { url: string; title: string; hasLoginForm: boolean };

export type ViewerState = {
  /** Identifies the last `openUrl` call, so that the interface can tell whether this state belongs to it. */
  requestId: string | null;
  phase: 'awaiting_biometrics' | 'connecting' | 'loaded';
  failure: LoadFailure | null;
  /** The status of the displayed document, if it is 400 or above. */
  httpErrorStatus: number | null;
  loginStatus: LoginStatus;
  /** Whether this session logged in with the stored credentials, and has shown no login form since. */
  isLoggedIn: boolean;
  /** `lost` lasts until the next load, because the page may not resume its updates by itself. */
  contact: 'established' | 'verifying' | 'lost';
  lastContactAt: number | null;
  /** The opened URL, then one URL for each navigation by the user. Reload requests the last one. */
  history: string[];
  /** What the next URL change does to `history`. A redirect before the first touch does nothing. */
  historyMode: 'keep' | 'push' | 'replace';
  /** The displayed document, after redirects. */
  page: DisplayedPage | null;
  /** Changes when the web view must be mounted again. */
  webViewGeneration: number;
};

export type ViewerEvent =
  | { type: 'opened'; requestId: string; url: string }
  | { type: 'link_followed'; url: string }
  | { type: 'went_back' }
  | { type: 'load_started' }
  | { type: 'phase_changed'; phase: ViewerState['phase'] }
  | { type: 'load_failed'; failure: LoadFailure }
  | { type: 'http_status_changed'; httpErrorStatus: number | null }
  | { type: 'login_status_changed'; loginStatus: LoginStatus }
  | { type: 'page_touched' }
  | { type: 'page_changed'; page: DisplayedPage }
  | { type: 'contact_changed'; contact: ViewerState['contact']; lastContactAt: number | null }
  | { type: 'process_terminated' };

export const INITIAL_VIEWER_STATE: ViewerState = {
  requestId: null,
  phase: 'connecting',
  failure: null,
  httpErrorStatus: null,
  loginStatus: 'idle',
  isLoggedIn: false,
  contact: 'established',
  lastContactAt: null,
  history: [],
  historyMode: 'keep',
  page: null,
  webViewGeneration: 0,
};

function recordUrlChange(state: ViewerState, url: string): ViewerState {
  // After an expired session, Reload and Back must lead to a screen, and not to the login page.
  if (state.historyMode === 'keep' || url === state.page?.url || isLoginUrl(url)) return state;

  const earlierUrls = state.historyMode === 'push' ? state.history : state.history.slice(0, -1);
  const isRepeated = isSameUrl(url, earlierUrls.at(-1) ?? '');
  if (isRepeated) return { ...state, history: earlierUrls, historyMode: 'push' };
  return { ...state, history: [...earlierUrls, url], historyMode: 'replace' };
}

export function reduceViewerState(state: ViewerState, event: ViewerEvent): ViewerState {
  const { requestId, history, isLoggedIn, webViewGeneration } = state;

  switch (event.type) {
    case 'opened':
      return {
        ...INITIAL_VIEWER_STATE,
        requestId: event.requestId,
        history: [event.url],
        isLoggedIn,
        webViewGeneration,
      };
    case 'link_followed':
      return { ...state, history: [...history, event.url] };
    case 'went_back':
      return history.length > 1 ? { ...state, history: history.slice(0, -1) } : state;
    case 'load_started':
      return { ...INITIAL_VIEWER_STATE, requestId, history, isLoggedIn, webViewGeneration };
    case 'phase_changed':
      return { ...state, phase: event.phase };
    case 'load_failed':
      return { ...state, failure: event.failure, loginStatus: 'idle', page: null };
    case 'http_status_changed':
      return { ...state, httpErrorStatus: event.httpErrorStatus };
    case 'login_status_changed':
      return { ...state, loginStatus: event.loginStatus, isLoggedIn: isLoggedIn || event.loginStatus === 'logged_in' };
    case 'page_touched':
      return { ...state, historyMode: 'push' };
    case 'page_changed':
      return {
        ...recordUrlChange(state, event.page.url),
        page: event.page,
        isLoggedIn: isLoggedIn && !event.page.hasLoginForm,
      };
    case 'contact_changed':
      return state.contact === 'lost'
        ? state
        : { ...state, contact: event.contact, lastContactAt: event.lastContactAt };
    case 'process_terminated':
      return { ...state, isLoggedIn: false, webViewGeneration: webViewGeneration + 1 };
  }
}
