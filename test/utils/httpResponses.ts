import type { HttpRequest, HttpResult } from '@/services/HttpClient';

import { OPERATOR_ACCOUNT } from '../../dev/fixtures/accounts';

export function createHttpResponse(httpStatus: number, authenticateHeader: string | null = null): HttpResult {
  return { type: 'response', httpStatus, authenticateHeader };
}

/** The "username:password" of each request that had a Basic Authorization header. */
export function getSentCredentials(requests: HttpRequest[]) {
  return requests.flatMap(({ authorization }) =>
    authorization ? Buffer.from(authorization.replace('Basic ', ''), 'base64').toString() : [],
  );
}

/** A `handleRequest` for the fake HTTP client: a Basic area that accepts only OPERATOR_ACCOUNT. */
export function handleBasicRequest(request: HttpRequest): HttpResult {
  const isAccepted = getSentCredentials([request])[0] === `${OPERATOR_ACCOUNT.username}:${OPERATOR_ACCOUNT.password}`;
  return isAccepted ? createHttpResponse(200) : createHttpResponse(401, 'Basic realm="HMI"');
}
