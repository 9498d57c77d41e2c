import { MAX_PATH_LENGTH } from '@/constants/limits';
import { type SystemAddress, systemSchema } from '@/store/schemas/system';

import { DEFAULT_PORTS, parseUrl } from './urls';

const MAX_HOST_LENGTH = 253;
const HOST_NAME_PATTERN = /^[\w-]+(\.[\w-]+)*\.?$/;
const IPV6_PATTERN = /^(?:\[([\da-f:.]+)\]|([\da-f.]*:[\da-f:.]+))$/;

type HostParseResult =
  { status: 'valid'; host: string } | { status: 'empty' | 'non_ascii' | 'invalid_ip_address' | 'malformed' };

/** Text copied from a PDF or a chat often holds soft hyphens, zero-width spaces or direction marks. */
export function cleanAddressText(text: string): string {
  return text.replace(/\p{Cf}/gu, '').trim();
}

/** A valid `host` is spelled as a web view reports it: lower case, and IPv6 compressed and in brackets. */
export function parseHost(text: string): HostParseResult {
  const host = cleanAddressText(text).toLowerCase();
  if (host === '') return { status: 'empty' };
  // React Native's URL does not convert international names, so their origin would never equal the web view's.
  if (/\P{ASCII}/u.test(host)) return { status: 'non_ascii' };
  if (host.length > MAX_HOST_LENGTH) return { status: 'malformed' };

  const ipv6Match = IPV6_PATTERN.exec(host);
  if (ipv6Match) {
    const url = parseUrl(`https://[${ipv6Match[1] ?? ipv6Match[2]}]`);
    return url ? { status: 'valid', host: url.hostname } : { status: 'invalid_ip_address' };
  }

  if (!HOST_NAME_PATTERN.test(host)) return { status: 'malformed' };
  // URL parsers read "010.0.0.1" as 8.0.0.1 and "10.1" as 10.0.0.1, which is not the server that the user meant.
  return parseUrl(`https://${host}`)?.hostname === host ? { status: 'valid', host } : { status: 'invalid_ip_address' };
}

/** Returns null unless `text` is a decimal number from 1 to 65535. */
export function parsePort(text: string): number | null {
  const digits = cleanAddressText(text);
  return /^\d+$/.test(digits) ? (systemSchema.shape.port.safeParse(Number(digits)).data ?? null) : null;
}

/** Removes outer and repeated slashes. Returns null if `text` has a query, a fragment or a dot segment. */
export function parseVirtualFolder(text: string): string | null {
  const path = cleanAddressText(text);
  if (path.length > MAX_PATH_LENGTH || /[?#\p{Cc}]|:\/\//u.test(path)) return null;

  const segments = path.split(/[/\\]/).map((segment) => segment.trim());
  if (segments.some((segment) => /^(\.|%2e){1,2}$/i.test(segment))) return null;
  return segments.filter((segment) => segment !== '').join('/');
}

/** "plant-a.local/scada" or "http://10.0.0.5:8080": https and the scheme's default port are omitted. */
export function formatSystemAddress({ scheme, host, port, virtualFolder }: SystemAddress): string {
  const schemePrefix = scheme === 'http' ? 'http://' : '';
  const portSuffix = port === DEFAULT_PORTS[scheme] ? '' : `:${port}`;
  const pathSuffix = virtualFolder === '' ? '' : `/${virtualFolder}`;
  return `${schemePrefix}${host}${portSuffix}${pathSuffix}`;
}
