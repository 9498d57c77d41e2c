import type { SystemAddress } from '@/store/schemas/system';

import { cleanAddressText } from './address';
import { DEFAULT_PORTS } from './urls';

// Groups: scheme, host, port, path. `URL` is not used, because it rewrites hosts that `parseHost` must reject.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/(?:[^/\\?#]*@)?)?(\[[^\]]+\]|[^:/\\?#]+)(?::(\d+))?([/\\][^?#]*)?(?:[?#].*)?$/i;
const PAGE_FILE_PATTERN = /[/\\][^/\\]+\.(?:[sx]?html?|php|aspx?|jsp|cgi)$/i;

export type AddressFields = { scheme: SystemAddress['scheme']; host: string; port: string; virtualFolder: string };

/**
 * Distributes a URL in `fields.host` over the address fields, without its credentials, page file, query and fragment.
 * A field that the URL does not determine keeps its value.
 */
export function splitPastedAddress(fields: AddressFields): AddressFields {
  const [, schemeText, host = fields.host, port, path] = ADDRESS_PATTERN.exec(cleanAddressText(fields.host)) ?? [];
  const scheme = schemeText?.toLowerCase() as AddressFields['scheme'] | undefined;

  return {
    scheme: scheme ?? fields.scheme,
    host,
    port: port ?? (scheme ? String(DEFAULT_PORTS[scheme]) : fields.port),
    virtualFolder: path?.replace(PAGE_FILE_PATTERN, '').replace(/^[/\\]|[/\\]$/g, '') ?? fields.virtualFolder,
  };
}
