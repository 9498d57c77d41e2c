import http from 'node:http';
import https from 'node:https';

import type { HttpClient, HttpRequest, HttpResult } from '@/services/HttpClient';

// Matches OpenSSL's verification codes, such as DEPTH_ZERO_SELF_SIGNED_CERT, and ERR_TLS_CERT_ALTNAME_INVALID.
const CERTIFICATE_ERROR_PATTERN = /CERT|UNABLE_TO_VERIFY/;

function sendGetRequest({ url, timeoutMs, authorization }: HttpRequest): Promise<HttpResult> {
  return new Promise((resolve, reject) => {
    const headers = { 'Cache-Control': 'no-cache, no-store', ...(authorization && { Authorization: authorization }) };
    const request = (url.startsWith('https:') ? https : http).get(url, { headers, agent: false });
    const timer = setTimeout(() => finishRequest({ type: 'failure', reason: 'timeout' }), timeoutMs);

    function finishRequest(result: HttpResult): void {
      resolve(result);
      request.destroy();
    }

    request.on('response', (response) => {
      const authenticateHeader = response.headers['www-authenticate'] ?? null;
      finishRequest({ type: 'response', httpStatus: Number(response.statusCode), authenticateHeader });
    });
    request.on('error', reject);
    request.on('close', () => clearTimeout(timer));
  });
}

function toFailureResult({ code = '' }: NodeJS.ErrnoException): HttpResult {
  return { type: 'failure', reason: CERTIFICATE_ERROR_PATTERN.test(code) ? 'certificate' : 'network' };
}

/** Uses node:http, because jest-expo replaces the global `fetch`. */
export function createNodeHttpClient(): HttpClient {
  return { sendGetRequest: (request) => sendGetRequest(request).catch(toFailureResult) };
}
