import type { WebViewEvent } from '@/services/WebView';

import { createFormLogin, type SessionLoginState } from '../login/formLogin';
import { authenticateOverHttp } from '../login/httpAuthentication';
import type { SystemLogin } from '../login/systemLogins';
import { isSystemUrl } from '../urls';
import type { PageChannel } from './pageChannel';
import type { Credentials } from './pageProtocol';
import { createPageTracker } from './pageTracker';
import type { LoadFailure, ViewerEvent } from './viewerState';

const LOAD_TIMEOUT_MS = 15_000;

export type LoginRequest = { isConfirmed: boolean; typedCredentials?: Credentials };

type ScreenLoadOptions = LoginRequest & {
  url: string;
  channel: PageChannel;
  login: SystemLogin;
  session: SessionLoginState;
  /** Aborts when the load has failed or is replaced. */
  signal: AbortSignal;
  dispatch: (event: ViewerEvent) => void;
  onLoaded: () => void;
  onFailure: (failure: LoadFailure) => void;
};

export type ScreenLoad = {
  handleEvent: (event: WebViewEvent) => void;
  /** Fills the displayed login form. Returns false if there is none. */
  confirmForm: () => boolean;
};

/** Loads `url` and logs in: fingerprint, bootstrap document, HTTP authentication, page, form login. */
export function startScreenLoad(options: ScreenLoadOptions): ScreenLoad {
  const { url, channel, login, session, signal, dispatch, onLoaded, onFailure } = options;
  const formLogin = createFormLogin({
    ...options,
    requestedUrl: url,
    onStatusChange: (loginStatus) => dispatch({ type: 'login_status_changed', loginStatus }),
    onDeepLinkLost: () => void requestScreen(null),
  });
  const tracker = createPageTracker(formLogin, dispatch);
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

  async function answerChallenge(challengeUrl: string): Promise<void> {
    const result = await authenticateOverHttp({
      ...options,
      url: challengeUrl,
      onLoginStart: () => dispatch({ type: 'login_status_changed', loginStatus: 'logging_in' }),
    });
    if (signal.aborted || result === 'not_challenged') return;
    if (result !== 'authenticated') return onFailure(result);
    session.isHttpAuthenticated = true;
    if (!options.typedCredentials) dispatch({ type: 'login_status_changed', loginStatus: 'logged_in' });
  }

  async function requestScreen(challengeUrl: string | null): Promise<void> {
    restartTimeout(() => onFailure('unreachable'));
    await channel.loadBootstrapDocument();
    if (challengeUrl) await answerChallenge(challengeUrl);
    if (!signal.aborted) channel.loadUrl(url);
  }

  async function runLoad(): Promise<void> {
    const system = login.getSystem();
    if (system.requiresBiometrics && system.secretRef !== null) {
      dispatch({ type: 'phase_changed', phase: 'awaiting_biometrics' });
      const { status } = await login.readPassword();
      if (signal.aborted) return;
      if (status !== 'success') return onFailure(status);
      dispatch({ type: 'phase_changed', phase: 'connecting' });
    }
    // A service worker can answer in place of the server, and then no 401 reaches the app.
    const needsAuthentication =
      system.usesHttpAuthentication && !session.isHttpAuthenticated && isSystemUrl(system, url);
    await requestScreen(needsAuthentication ? url : null);
  }

  function handleUnauthorized(challengeUrl: string): void {
    if (tracker.wasTouched() || formLogin.hasSubmittedPassword()) return tracker.handleHttpError(challengeUrl, 401);
    if (!isSystemUrl(login.getSystem(), challengeUrl)) return onFailure('http_login_other_origin');
    // Logging in has not helped, so the account has no access to this screen.
    if (hasHandledChallenge) return tracker.handleHttpError(challengeUrl, 403);
    hasHandledChallenge = true;
    void requestScreen(challengeUrl);
  }

  function handleMessage(data: string, senderUrl: string): void {
    const report = channel.receiveMessage(data, senderUrl);
    if (!report) return;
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
      tracker.handleUrlChange(event.url);
    }
    if (event.type === 'http_error' && event.httpStatus === 401) handleUnauthorized(event.url);
    if (event.type === 'http_error' && event.httpStatus !== 401) tracker.handleHttpError(event.url, event.httpStatus);
    if (event.type === 'load_error') onFailure(event.reason === 'certificate' ? 'certificate' : 'unreachable');
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  void runLoad();
  return { handleEvent, confirmForm: formLogin.confirmForm };
}
