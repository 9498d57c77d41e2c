import { z } from 'zod';

import type { HttpClient } from '@/services/HttpClient';

import { CONTACT_TIMEOUT_MS } from './heartbeat';
import type { PageChannel } from './pageChannel';

/**
 * Returns a function that sends an anonymous request to `url`. Any HTTP status is contact.
 * iOS can deny the app the local network while the web view still reaches it, so the page
 * sends the request too as long as the app's own requests have only failed.
 */
export function createContactCheck(http: HttpClient, channel: PageChannel, url: string): () => Promise<boolean> {
  let appAccess: 'untested' | 'working' | 'failing' = 'untested';

  return async () => {
    const [result, hasPageContact] = await Promise.all([
      http.sendGetRequest({ url, timeoutMs: CONTACT_TIMEOUT_MS }),
      appAccess === 'failing' &&
        channel.isPageCurrent() &&
        channel.runCommand({ name: 'check_contact', url }, z.boolean()),
    ]);
    if (result.type === 'response') appAccess = 'working';
    else if (appAccess === 'untested') appAccess = 'failing';
    return result.type === 'response' || hasPageContact === true;
  };
}
