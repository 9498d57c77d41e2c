import type { SessionLoginState } from '../login/formLogin';
import { authenticateOverHttp } from '../login/httpAuthentication';
import type { SystemLogin } from '../login/systemLogins';
import type { PageChannel } from './pageChannel';
import type { Credentials } from './pageProtocol';
import type { LoadFailure, ViewerEvent } from './viewerState';

export type LoginRequest = {
  /** The user asked for a login in this load. */
  isConfirmed: boolean;
  /** The page asked for this load, so no form in it is filled automatically. */
  isPageInitiated?: boolean;
  typedCredentials?: Credentials;
};

export type ScreenRequest = LoginRequest & {
  url: string;
  channel: PageChannel;
  login: SystemLogin;
  session: SessionLoginState;
  /** Aborts when the load has failed or is replaced. */
  signal: AbortSignal;
  dispatchEvent: (event: ViewerEvent) => void;
  onFailure: (failure: LoadFailure) => void;
};

/** Prompts for the fingerprint unless the password is in memory. A prompt without success fails the load. */
export async function confirmBiometrics({ login, signal, dispatchEvent, onFailure }: ScreenRequest): Promise<void> {
  dispatchEvent({ type: 'phase_changed', phase: 'awaiting_biometrics' });
  const { status } = await login.readPassword();
  if (signal.aborted) return;
  if (status === 'success') dispatchEvent({ type: 'phase_changed', phase: 'connecting' });
  else onFailure(status);
}

async function answerChallenge(request: ScreenRequest, challengeUrl: string): Promise<void> {
  const { session, signal, dispatchEvent, onFailure } = request;
  const result = await authenticateOverHttp({
    ...request,
    url: challengeUrl,
    onLoginStart: () => dispatchEvent({ type: 'login_status_changed', loginStatus: 'logging_in' }),
  });
  if (signal.aborted || result === 'not_challenged') return;
  if (result !== 'authenticated') return onFailure(result);
  session.isHttpAuthenticated = true;
  if (!request.typedCredentials) dispatchEvent({ type: 'login_status_changed', loginStatus: 'logged_in' });
}

/** Removes the previous page, answers the HTTP challenge of `challengeUrl` if given, and loads the screen. */
export async function requestScreen(request: ScreenRequest, challengeUrl: string | null): Promise<void> {
  if (challengeUrl || !request.channel.isEmpty()) await request.channel.loadBootstrapDocument();
  if (challengeUrl) await answerChallenge(request, challengeUrl);
  if (!request.signal.aborted) request.channel.loadUrl(request.url);
}
