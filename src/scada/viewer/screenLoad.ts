import type { WebViewEvent } from '@/services/WebView';

import { createFormLogin } from '../login/formLogin';
import { isSystemUrl } from '../urls';
import { isBootstrapUrl } from './pageChannel';
import { createPageTracker } from './pageTracker';
import { confirmBiometrics, requestScreen, type ScreenRequest } from './requestScreen';

const LOAD_TIMEOUT_MS = 15_000;

type ScreenLoadOptions = ScreenRequest & {
  onLoaded: () => void;
  /** The page has called history.back() in the first document of this load. */
  onBackRequested: () => void;
};

export type ScreenLoad = {
  handleEvent: (event: WebViewEvent) => void;
  /** Fills the displayed login form. Returns false if there is none. */
  confirmForm: () => boolean;
};

/** Loads `url` and logs in: fingerprint, bootstrap document, HTTP authentication, page, form login. */
export function startScreenLoad(options: ScreenLoadOptions): ScreenLoad {
  const { url, channel, login, session, signal, dispatchEvent, onLoaded, onFailure } = options;
  const formLogin = createFormLogin({
    ...options,
    requestedUrl: url,
    onStatusChange: (loginStatus) => dispatchEvent({ type: 'login_status_changed', loginStatus }),
    onDeepLinkLost: () => startRequest(null),
  });
  const tracker = createPageTracker(formLogin, dispatchEvent);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isLoaded = false;
  let hasHandledChallenge = false;

  function restartTimeout(onTimeout: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(onTimeout, LOAD_TIMEOUT_MS);
  }

  function finishLoading(): void {
    clearTimeout(timer);
    if (!isLoaded) onLoaded();
    isLoaded = true;
  }

  function startRequest(challengeUrl: string | null): void {
    restartTimeout(() => onFailure('unreachable'));
    void requestScreen(options, challengeUrl);
  }

  async function runLoad(): Promise<void> {
    const system = login.getSystem();
    if (system.requiresBiometrics && system.secretRef !== null) await confirmBiometrics(options);
    // A service worker can answer in place of the server, and then no 401 reaches the app.
    const needsAuthentication =
      system.usesHttpAuthentication && !session.isHttpAuthenticated && isSystemUrl(system, url);
    if (!signal.aborted) startRequest(needsAuthentication ? url : null);
  }

  function handleUnauthorized(challengeUrl: string): void {
    if (tracker.wasTouched() || formLogin.hasSubmittedPassword()) return tracker.handleHttpError(challengeUrl, 401);
    if (!isSystemUrl(login.getSystem(), challengeUrl)) return onFailure('http_login_other_origin');
    // Logging in has not helped, so the account has no access to this screen.
    if (hasHandledChallenge) return tracker.handleHttpError(challengeUrl, 403);
    hasHandledChallenge = true;
    startRequest(challengeUrl);
  }

  function handleMessage(data: string, senderUrl: string): void {
    const report = channel.receiveMessage(data, senderUrl);
    if (!report) return;
    if (isBootstrapUrl(report.url) && tracker.wasTouched()) return options.onBackRequested();
    tracker.handleReport(report);
    // The server has answered, so a page that is still parsing at the timeout is shown as it is.
    if (report.readyState === 'loading') restartTimeout(finishLoading);
    else finishLoading();
  }

  function handleEvent(event: WebViewEvent): void {
    if (event.type === 'message') return handleMessage(event.data, event.senderUrl);
    if (!channel.isPageCurrent()) return;

    if (event.type === 'url_changed') {
      // Android's own injection can arrive before the new document, and is then repeated only at its load event.
      channel.injectPageScript();
      if (!isBootstrapUrl(event.url)) tracker.handleUrlChange(event.url);
    }
    if (event.type === 'http_error' && event.httpStatus === 401) handleUnauthorized(event.url);
    if (event.type === 'http_error' && event.httpStatus !== 401) tracker.handleHttpError(event.url, event.httpStatus);
    if (event.type === 'load_error') onFailure(event.reason === 'certificate' ? 'certificate' : 'unreachable');
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  void runLoad();
  return { handleEvent, confirmForm: formLogin.confirmForm };
}
