export type HttpRequest = {
  url: string;
  timeoutMs: number;
  /** Value of the Authorization header. */
  authorization?: string;
  /** If iOS fails the request during its local network prompt, it is sent once more after the user has answered. */
  retriesAfterPrompt?: boolean;
};

export type ConnectionFailureReason = 'timeout' | 'network' | 'certificate';

export type HttpResult =
  | { type: 'response'; httpStatus: number; authenticateHeader: string | null }
  | { type: 'failure'; reason: ConnectionFailureReason };

export type HttpClient = {
  /** Sends no cookies, follows no redirect, bypasses the cache and discards the body. Never rejects. */
  sendGetRequest: (request: HttpRequest) => Promise<HttpResult>;
};
