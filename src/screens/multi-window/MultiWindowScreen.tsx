import type { ReactNode } from 'react';

export function MultiWindowScreen(): ReactNode {
  return null;
}
