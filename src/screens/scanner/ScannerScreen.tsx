import type { ReactNode } from 'react';

export function ScannerScreen(): ReactNode {
  return null;
}
