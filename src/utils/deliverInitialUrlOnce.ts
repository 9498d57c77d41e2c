import type { Links } from '@/services/Links';

/** The OS returns the launch URL on every call, so a restart after a crash would open that link again. */
export function deliverInitialUrlOnce(links: Links): Links {
  let isDelivered = false;

  return {
    ...links,
    getInitialUrl: async () => {
      if (isDelivered) return null;
      isDelivered = true;
      return links.getInitialUrl();
    },
  };
}
