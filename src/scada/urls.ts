import type { SystemAddress } from '@/store/schemas/system';

export const DEFAULT_PORTS = { https: 443, http: 80 } as const;

export function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** "https://plant-a.local:443/scada". The port is always present, which `URL` would omit. */
export function getBaseUrl({ scheme, host, port, virtualFolder }: SystemAddress): string {
  return `${scheme}://${host}:${port}/${virtualFolder}`;
}

/** The origin as a web view reports it: "https://plant-a.local". */
export function getSystemOrigin(address: SystemAddress): string {
  return new URL(getBaseUrl(address)).origin;
}

export function isSystemUrl(address: SystemAddress, url: string): boolean {
  const parsedUrl = parseUrl(url);
  // A blob: URL has the origin of the page that created it, so the protocol is compared too.
  return parsedUrl?.protocol === `${address.scheme}:` && parsedUrl.origin === getSystemOrigin(address);
}

/** `path` follows the slash that ends the authority, so no value of it can change the origin. */
export function resolveBookmarkUrl(address: SystemAddress, path: string): string {
  const separator = address.virtualFolder === '' ? '' : '/';
  return `${getBaseUrl(address)}${separator}${path.replace(/^[/\\]+/, '')}`;
}

/** The inverse of `resolveBookmarkUrl`. Returns null if `url` is outside the origin or the virtual folder. */
export function extractBookmarkPath(address: SystemAddress, url: string): string | null {
  if (!isSystemUrl(address, url)) return null;

  const { pathname, search, hash } = new URL(url);
  const prefix = new URL(resolveBookmarkUrl(address, '')).pathname;
  if (!`${pathname}/`.startsWith(prefix)) return null;

  const path = `${pathname.slice(prefix.length)}${search}${hash}`;
  // `resolveBookmarkUrl` drops leading slashes, so a dot segment preserves an empty first segment.
  return path.startsWith('/') ? `./${path}` : path;
}

/**
 * The stored form of a relative `path`: percent-encoded, with forward slashes and resolved dot segments.
 * Returns null if `path` leaves the virtual folder.
 */
export function normalizeBookmarkPath(address: SystemAddress, path: string): string | null {
  return extractBookmarkPath(address, resolveBookmarkUrl(address, path));
}

function decodeVisibleCharacters(escapes: string): string {
  try {
    const text = decodeURIComponent(escapes);
    return /[\p{C}\p{Z}]/u.test(text) ? escapes : text;
  } catch {
    return escapes;
  }
}

/** Decodes inner spaces and visible non-ASCII characters for display. The result normalizes to `path` again. */
export function formatBookmarkPath(path: string): string {
  return path.replace(/(?:%[89A-F][\dA-F])+/g, decodeVisibleCharacters).replace(/(?!^)%20(?!$)/g, ' ');
}

/** Compares two URLs after parsing, so a default port or an unescaped space makes no difference. */
export function isSameUrl(firstUrl: string, secondUrl: string): boolean {
  const parsedUrl = parseUrl(firstUrl);
  return parsedUrl !== null && parsedUrl.href === parseUrl(secondUrl)?.href;
}
