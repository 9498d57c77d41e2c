import type { ReactNode } from 'react';

export function DiagnosticsLogScreen(): ReactNode {
  return null;
}
