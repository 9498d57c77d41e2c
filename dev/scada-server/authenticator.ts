import { type Account, ACCOUNTS } from '../fixtures/accounts';

export type LoginSubmission = Account & { isAccepted: boolean };

export type Authenticator = {
  loginSubmissions: LoginSubmission[];
  /** Username by "/<virtualFolder>/<sessionId>". */
  sessions: Map<string, string>;
  /** Records the submission and returns whether it matches an account. */
  verifyCredentials: (credentials: Account) => boolean;
};

export function createAuthenticator(): Authenticator {
  const loginSubmissions: LoginSubmission[] = [];

  return {
    loginSubmissions,
    sessions: new Map(),
    verifyCredentials: ({ username, password }) => {
      const isAccepted = ACCOUNTS.some((account) => account.username === username && account.password === password);
      loginSubmissions.push({ username, password, isAccepted });
      return isAccepted;
    },
  };
}
