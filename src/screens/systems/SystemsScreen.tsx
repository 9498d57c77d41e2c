import type { ReactNode } from 'react';

export function SystemsScreen(): ReactNode {
  return null;
}
