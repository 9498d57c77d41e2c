import type { ReactNode } from 'react';

export function BookmarkEditorScreen(): ReactNode {
  return null;
}
