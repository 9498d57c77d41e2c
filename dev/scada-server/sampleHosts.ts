import { parseUrl } from '@/scada/urls';

const SAMPLE_ORIGINS = ['https://plant-a.local', 'https://ww-hmi.local:8443'];

/** Maps the URL of a sample system to the dev SCADA server. Returns null for any other origin. */
export function toServerUrl(url: string, serverOrigin: string): string | null {
  const parsedUrl = parseUrl(url);
  // `origin` is not used, because a blob: URL has the origin of the page that created it.
  if (!parsedUrl || !SAMPLE_ORIGINS.includes(`${parsedUrl.protocol}//${parsedUrl.host}`)) return null;
  return `${serverOrigin}${parsedUrl.pathname}${parsedUrl.search}${parsedUrl.hash}`;
}
