import { parseUrl } from '../urls';

const WEB_PROTOCOLS = ['https:', 'http:'];
const ENGINE_PROTOCOLS = ['about:', 'blob:', 'data:'];
const FORBIDDEN_PROTOCOLS = ['file:', 'content:', 'javascript:'];

/** `engine` content is created by the page itself, and has no meaning outside the web view. */
export function classifyNavigation(url: string): 'web' | 'engine' | 'other_app' | 'forbidden' {
  const protocol = parseUrl(url)?.protocol;
  if (protocol === undefined || FORBIDDEN_PROTOCOLS.includes(protocol)) return 'forbidden';
  if (WEB_PROTOCOLS.includes(protocol)) return 'web';
  return ENGINE_PROTOCOLS.includes(protocol) ? 'engine' : 'other_app';
}
