import { parseUrl } from '../urls';

function trimTrailingSlash(pathname: string): string {
  return pathname.replace(/\/$/, '');
}

/** Web clients append their own parameters and a default fragment, so `url` may have more than `requestedUrl`. */
export function isRequestedScreen(url: string, requestedUrl: string): boolean {
  const actual = parseUrl(url);
  const expected = parseUrl(requestedUrl);
  if (!actual || !expected) return false;

  return (
    actual.origin === expected.origin &&
    trimTrailingSlash(actual.pathname) === trimTrailingSlash(expected.pathname) &&
    [...expected.searchParams].every(([name, value]) => actual.searchParams.getAll(name).includes(value)) &&
    (expected.hash === '' || actual.hash === expected.hash || actual.hash.startsWith(`${expected.hash}?`))
  );
}
