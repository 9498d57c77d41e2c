import type { ReactNode } from 'react';

export function LayoutHeaderActions(): ReactNode {
  return null;
}
