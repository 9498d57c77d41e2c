import { fetch } from 'expo/fetch';

import type { HttpClient } from '../HttpClient';

// Android names the Java exception class. iOS has localized text only, matched here in English and German.
const CERTIFICATE_ERROR_PATTERN = /javax\.net\.ssl|\b(SSL|TLS)[ -](error|Fehler)|certificate for|Zertifikat für/;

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
        return { type: 'failure', reason: CERTIFICATE_ERROR_PATTERN.test(String(error)) ? 'certificate' : 'network' };
      } finally {
        clearTimeout(timer);
        // The body keeps downloading until the request is aborted.
        controller.abort();
      }
    },
  };
}
