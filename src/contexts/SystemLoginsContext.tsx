import type { PropsWithChildren, ReactNode } from 'react';

export function SystemLoginsProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
