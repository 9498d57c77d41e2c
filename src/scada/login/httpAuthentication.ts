import type { PageChannel } from '../viewer/pageChannel';
import { type AuthenticationResponse, authenticationResponseSchema, type Credentials } from '../viewer/pageProtocol';
import type { LoadFailure } from '../viewer/viewerState';
import type { SubmissionOutcome } from './submissionGate';
import type { SystemLogin } from './systemLogins';

type HttpAuthenticationResult = 'not_challenged' | 'authenticated' | LoadFailure;

type HttpAuthenticationOptions = {
  channel: PageChannel;
  login: SystemLogin;
  url: string;
  /** The user asked for this login. */
  isConfirmed: boolean;
  /** Typed by the user for this session, and used in place of the stored credentials. */
  typedCredentials?: Credentials;
  signal: AbortSignal;
  onLoginStart: () => void;
};

function toOutcome({ httpStatus, hasChallenge }: AuthenticationResponse): SubmissionOutcome {
  if (hasChallenge) return 'rejected';
  // Without a challenge, 401 and 403 answer both a wrong password and an account without access to this screen.
  return [0, 401, 403].includes(httpStatus) ? 'unknown' : 'accepted';
}

/** Answers a Basic or Digest challenge of `url`. The bootstrap document must be displayed. */
export async function authenticateOverHttp(options: HttpAuthenticationOptions): Promise<HttpAuthenticationResult> {
  const { channel, login, isConfirmed, typedCredentials, signal } = options;
  // The query is left out, because it can hold a command that must not run twice.
  const url = options.url.replace(/[?#].*/, '');

  async function sendRequest(credentials: Credentials | null): Promise<AuthenticationResponse> {
    const command = { name: 'request_authentication', url, credentials } as const;
    return (await channel.runCommand(command, authenticationResponseSchema)) ?? { httpStatus: 0, hasChallenge: false };
  }

  // The web view reports a 401 without its headers, and an unreachable server must not count as a submission.
  if (!(await sendRequest(null)).hasChallenge) return 'not_challenged';
  login.recordHttpChallenge();
  if (!isConfirmed && !login.getSystem().autoLogin) return 'http_login_required';

  options.onLoginStart();
  if (typedCredentials)
    return (await sendRequest(typedCredentials)).hasChallenge ? 'http_login_rejected' : 'authenticated';

  const passwordResult = await login.readPassword();
  if (passwordResult.status === 'password_missing') return 'http_password_missing';
  if (passwordResult.status !== 'success') return passwordResult.status;

  const permit = await login.requestPermit(isConfirmed, signal);
  if (typeof permit === 'string') return permit === 'rejected' ? 'http_login_rejected' : 'http_login_required';

  const response = await sendRequest({ username: login.getSystem().username, password: passwordResult.password });
  permit.recordOutcome(toOutcome(response));
  return response.hasChallenge ? 'http_login_rejected' : 'authenticated';
}
