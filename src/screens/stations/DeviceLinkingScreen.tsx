import type { ReactNode } from 'react';

export function DeviceLinkingScreen(): ReactNode {
  return null;
}
