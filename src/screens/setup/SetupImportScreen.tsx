import type { ReactNode } from 'react';

export function SetupImportScreen(): ReactNode {
  return null;
}
