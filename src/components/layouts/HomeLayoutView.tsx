import type { ReactNode } from 'react';

export function HomeLayoutView(): ReactNode {
  return null;
}
