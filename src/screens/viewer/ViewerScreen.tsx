import type { ReactNode } from 'react';

export function ViewerScreen(): ReactNode {
  return null;
}
