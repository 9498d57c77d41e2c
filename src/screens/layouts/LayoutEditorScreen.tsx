import type { ReactNode } from 'react';

export function LayoutEditorScreen(): ReactNode {
  return null;
}
