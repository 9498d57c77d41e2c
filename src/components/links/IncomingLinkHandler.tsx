import type { ReactNode } from 'react';

export function IncomingLinkHandler(): ReactNode {
  return null;
}
