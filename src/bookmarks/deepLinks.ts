const SCHEME_PATTERN = /^walkdown:/i;
const DEEP_LINK_PATTERN = /^walkdown:\/\/open\/?\?([^#]*)(#.*)?$/i;

type DeepLinkTarget = { systemId: string; path: string };

export function createDeepLink({ systemId, path }: DeepLinkTarget): string {
  return `walkdown://open?${new URLSearchParams({ system: systemId, path }).toString()}`;
}

/** True for any text with the app's URL scheme, including a malformed link. */
export function isDeepLink(text: string): boolean {
  return SCHEME_PATTERN.test(text.trim());
}

/** Returns null if the link is malformed. The returned `path` is not validated. */
export function parseDeepLink(text: string): DeepLinkTarget | null {
  const [, query = '', fragment = ''] = DEEP_LINK_PATTERN.exec(text.trim()) ?? [];
  const parameters = new URLSearchParams(query);
  const systemId = parameters.get('system');
  const path = parameters.get('path');

  // A third parameter can be the rest of a path with an unescaped "&". Without it, the path names another screen.
  if (!systemId || path === null || [...parameters.keys()].length !== 2) return null;
  // A deep link has no fragment of its own, so an unescaped "#" belongs to the path.
  return { systemId, path: `${path}${fragment}` };
}
