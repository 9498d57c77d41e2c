import { fetch } from 'expo/fetch';

import type { ConnectionFailureReason, HttpClient } from '../HttpClient';

// Android names the Java exception class. iOS has localized text only, matched here in English and German.
const CERTIFICATE_ERROR_PATTERN = /javax\.net\.ssl|\b(SSL|TLS)[ -](error|Fehler)|certificate for|Zertifikat für/;
// Android uses the same exception classes for a port that does not speak TLS and for a dropped connection.
const TRANSPORT_ERROR_PATTERN = /Unable to parse TLS packet header|WRONG_VERSION_NUMBER|Connection (reset|closed)/i;

function getFailureReason(error: unknown): ConnectionFailureReason {
  const message = String(error);
  return CERTIFICATE_ERROR_PATTERN.test(message) && !TRANSPORT_ERROR_PATTERN.test(message) ? 'certificate' : 'network';
}

export function createNativeHttpClient(): HttpClient {
  return {
    sendGetRequest: async ({ url, timeoutMs, authorization }) => {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const response = await fetch(url, {
          // expo/fetch does not forward the `cache` option.
          headers: { 'Cache-Control': 'no-cache, no-store', ...(authorization && { Authorization: authorization }) },
          credentials: 'omit',
          redirect: 'manual',
          signal: controller.signal,
        });
        const authenticateHeader = response.headers.get('WWW-Authenticate');
        return { type: 'response', httpStatus: response.status, authenticateHeader };
      } catch (error) {
        if (controller.signal.aborted) return { type: 'failure', reason: 'timeout' };
        return { type: 'failure', reason: getFailureReason(error) };
      } finally {
        clearTimeout(timer);
        // The body keeps downloading until the request is aborted.
        controller.abort();
      }
    },
  };
}
