import type { ReactNode } from 'react';

export function LoginHistoryScreen(): ReactNode {
  return null;
}
