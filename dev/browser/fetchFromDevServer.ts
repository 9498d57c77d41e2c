import type { HttpRequest, HttpResult } from '@/services/HttpClient';

import { SCADA_PORT } from '../ports';
import { toServerUrl } from '../scada-server/sampleHosts';
import { getConnectionFailureReason } from './getConnectionFailureReason';

// A browser hides the status of a redirect. The dev SCADA server redirects a GET with this status only.
const REDIRECT_STATUS = 302;

export async function fetchFromDevServer({ url, timeoutMs, authorization }: HttpRequest): Promise<HttpResult> {
  const serverUrl = toServerUrl(url, `http://localhost:${SCADA_PORT}`);
  if (serverUrl === null) return { type: 'failure', reason: getConnectionFailureReason(url) };

  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(serverUrl, {
      headers: authorization ? { Authorization: authorization } : {},
      // This also suppresses the browser's authentication dialog.
      credentials: 'omit',
      redirect: 'manual',
      cache: 'no-store',
      signal,
    });
    return {
      type: 'response',
      httpStatus: response.type === 'opaqueredirect' ? REDIRECT_STATUS : response.status,
      authenticateHeader: response.headers.get('WWW-Authenticate'),
    };
  } catch {
    return { type: 'failure', reason: signal.aborted ? 'timeout' : 'network' };
  }
}
