import type { ReactNode } from 'react';

export function SystemEditorScreen(): ReactNode {
  return null;
}
