import { observable, type ObservableReadable } from '@legendapp/state';

import type { Services } from '@/services/Services';
import type { WebViewDelegate, WebViewDriver, WebViewEvent } from '@/services/WebView';
import type { Store } from '@/store/createStore';
import { recordSystemStatus } from '@/store/systemStatus';
import { tryWrite } from '@/store/tryWrite';
import { createEmitter, type Emitter } from '@/utils/emitter';

import type { SessionLoginState } from '../login/formLogin';
import type { SystemLogin } from '../login/systemLogins';
import { getBaseUrl, getSystemOrigin, isSystemUrl } from '../urls';
import { classifyNavigation } from './classifyNavigation';
import { createContactCheck } from './contactCheck';
import { findBookmarkByUrl } from './findBookmarkByUrl';
import { createPageChannel } from './pageChannel';
import type { Credentials } from './pageProtocol';
import type { LoginRequest } from './requestScreen';
import { type ScreenLoad, startScreenLoad } from './screenLoad';
import { createStaleDetector } from './staleDetector';
import {
  INITIAL_VIEWER_STATE,
  type LoadFailure,
  reduceViewerState,
  type ViewerEvent,
  type ViewerState,
} from './viewerState';

/** A page that terminates its process again within this time is not reloaded automatically. */
const MIN_CRASH_INTERVAL_MS = 60_000;

/** One web view and its login at one system. The Viewer and each pane have one. */
export type ViewerSession = WebViewDelegate & {
  state$: ObservableReadable<ViewerState>;
  pageScript: string;
  attachDriver: (driver: WebViewDriver | null) => void;
  openUrl: (url: string, requestId: string) => void;
  /** Requests the current URL with GET, so that a POST is never repeated. */
  reloadPage: () => void;
  goBack: () => void;
  /** Logs in with the stored credentials at the user's request. */
  confirmLogin: () => void;
  /** Answers the HTTP challenge with credentials that are not stored. */
  logInWith: (typedCredentials: Credentials) => void;
  setVisible: (isVisible: boolean) => void;
  /** Unloads the page and keeps the session. A running login is not interrupted. */
  unloadPage: () => void;
  /** Reports each URL that the page wants to open in another app. */
  subscribeToExternalUrls: Emitter<string>['subscribe'];
  disposeSession: () => void;
};

type ViewerSessionOptions = Pick<Services, 'http' | 'network'> & {
  store: Store;
  login: SystemLogin;
};

export function createViewerSession({ store, login, http, network }: ViewerSessionOptions): ViewerSession {
  const system = login.getSystem();
  const state$ = observable({ ...INITIAL_VIEWER_STATE });
  const channel = createPageChannel(getSystemOrigin(system));
  const externalUrls = createEmitter<string>();
  const session: SessionLoginState = { isHttpAuthenticated: false, watcher: null };
  let load: ScreenLoad | null = null;
  let loadController = new AbortController();
  let isVisible = true;
  let lastCrashAt = -Infinity;

  const staleDetector = createStaleDetector({
    network,
    dispatchEvent,
    checkContact: createContactCheck(http, channel, getBaseUrl(system)),
    isVisible: () => isVisible,
    getState: () => state$.peek(),
    onContactRestored: () => {
      if (isCurrentUrlBookmarked()) loadCurrentUrl();
    },
  });

  function dispatchEvent(event: ViewerEvent): void {
    state$.set(reduceViewerState(state$.peek(), event));
  }

  // Any other URL can hold a command, so only the user may request it again.
  function isCurrentUrlBookmarked(): boolean {
    const url = state$.peek().history.at(-1) ?? '';
    // The virtual folder can change during a session, so the current record is read.
    return findBookmarkByUrl(store.getData().bookmarks, login.getSystem(), url) !== undefined;
  }

  function abortLoad(): void {
    load = null;
    loadController.abort();
    channel.abandonPage();
    staleDetector.stopDetection();
  }

  function handleLoaded(): void {
    dispatchEvent({ type: 'phase_changed', phase: 'loaded' });
    tryWrite(() => recordSystemStatus(store, system.id, 'reachable'));
    staleDetector.startDetection();
  }

  function handleFailure(reportedFailure: LoadFailure): void {
    const failure = reportedFailure === 'unreachable' && !network.isOnline() ? 'offline' : reportedFailure;
    abortLoad();
    session.watcher?.stopWatching();
    dispatchEvent({ type: 'load_failed', failure });
    if (failure === 'unreachable' || failure === 'certificate') {
      tryWrite(() => recordSystemStatus(store, system.id, 'unreachable'));
    }
    staleDetector.startDetection();
  }

  function loadCurrentUrl(loginRequest: LoginRequest = { isConfirmed: false }): void {
    const url = state$.peek().history.at(-1);
    if (url === undefined) return;

    abortLoad();
    loadController = new AbortController();
    dispatchEvent({ type: 'load_started' });
    load = startScreenLoad({
      ...loginRequest,
      url,
      channel,
      login,
      session,
      dispatchEvent,
      signal: loadController.signal,
      onLoaded: handleLoaded,
      onFailure: handleFailure,
      onBackRequested: goBack,
    });
  }

  function goBack(): void {
    dispatchEvent({ type: 'went_back' });
    loadCurrentUrl();
  }

  function recoverFromCrash(): void {
    if (!isVisible || !isCurrentUrlBookmarked() || Date.now() - lastCrashAt < MIN_CRASH_INTERVAL_MS) return;
    lastCrashAt = Date.now();
    loadCurrentUrl();
  }

  function handleProcessTermination(): void {
    // On iOS, the new web view also has a new, empty session.
    session.isHttpAuthenticated = false;
    channel.attachDriver(null);
    handleFailure('crashed');
    dispatchEvent({ type: 'process_terminated' });
    recoverFromCrash();
  }

  function handleWindowRequest(url: string): void {
    if (isSystemUrl(system, url)) {
      dispatchEvent({ type: 'link_followed', url });
      loadCurrentUrl({ isConfirmed: false, isPageInitiated: true });
    } else if (['web', 'other_app'].includes(classifyNavigation(url))) {
      externalUrls.emit(url);
    }
  }

  function handleEvent(event: WebViewEvent): void {
    if (event.type === 'process_terminated') handleProcessTermination();
    else if (event.type !== 'window_requested') load?.handleEvent(event);
    else if (isVisible && channel.isPageCurrent()) handleWindowRequest(event.url);
  }

  return {
    state$,
    pageScript: channel.pageScript,
    attachDriver: channel.attachDriver,
    subscribeToExternalUrls: externalUrls.subscribe,
    handleEvent,
    shouldStartLoad: (url) => {
      const kind = classifyNavigation(url);
      if (kind === 'other_app' && isVisible) externalUrls.emit(url);
      return kind === 'web' || kind === 'engine';
    },
    openUrl: (url, requestId) => {
      dispatchEvent({ type: 'opened', url, requestId });
      // A service worker could otherwise show a cached screen. Retry loads regardless of the network state.
      if (network.isOnline()) return loadCurrentUrl();
      dispatchEvent({ type: 'contact_changed', contact: 'lost', lastContactAt: null });
      handleFailure('offline');
    },
    reloadPage: () => loadCurrentUrl(),
    goBack,
    confirmLogin: () => {
      if (state$.peek().loginStatus === 'logging_in') return;
      // After a rejection, the page still shows the error of the earlier submission.
      if (state$.peek().loginStatus === 'rejected' || !load?.confirmForm()) loadCurrentUrl({ isConfirmed: true });
    },
    logInWith: (typedCredentials) => loadCurrentUrl({ isConfirmed: true, typedCredentials }),
    setVisible: (isNowVisible) => {
      if (isNowVisible === isVisible) return;
      isVisible = isNowVisible;
      staleDetector.handleVisibilityChange();
      if (state$.peek().failure === 'crashed') recoverFromCrash();
    },
    unloadPage: () => {
      if (!load || state$.peek().loginStatus === 'logging_in') return;
      abortLoad();
      dispatchEvent({ type: 'contact_changed', contact: 'lost', lastContactAt: null });
      void channel.loadBootstrapDocument();
    },
    disposeSession: () => {
      abortLoad();
      session.watcher?.stopWatching();
      login.releaseLogin();
    },
  };
}
