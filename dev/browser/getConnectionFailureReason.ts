import { parseUrl } from '@/scada/urls';
import type { ConnectionFailureReason } from '@/services/HttpClient';

/** Why a URL outside the sample hosts fails. The preview sends no request to such a URL. */
export function getConnectionFailureReason(url: string): ConnectionFailureReason {
  return parseUrl(url)?.hostname === 'untrusted.local' ? 'certificate' : 'network';
}
