// The page script bundles this module, so it has no imports.

const LOGIN_SEGMENT = /(^|[/!])(log|sign)[-_]?(in|on)(\.\w+)?\/?$/i;

/** Whether the path or the fragment route of `url` ends in a segment such as "login", "Login.aspx" or "sign-in". */
export function isLoginUrl(url: string): boolean {
  const routes = url.replace(/^\w+:\/\/[^/]*/, '').split('#');
  return routes.some((route) => LOGIN_SEGMENT.test(route.replace(/[?;].*/, '')));
}
