import type { Request } from 'express';

/** The browser preview frames the server at <profileId>.localhost, so that each profile has its own cookies. */
export function isPreviewRequest(request: Request): boolean {
  return request.hostname.endsWith('.localhost');
}

export function getCookie(request: Request, name: string): string | undefined {
  return request.get('Cookie')?.match(`(?:^|; )${name}=([^;]+)`)?.[1];
}
