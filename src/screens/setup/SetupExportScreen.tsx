import type { ReactNode } from 'react';

export function SetupExportScreen(): ReactNode {
  return null;
}
