import type { ReactNode } from 'react';

export function StationLoginScreen(): ReactNode {
  return null;
}
