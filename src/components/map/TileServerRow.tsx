import type { ReactNode } from 'react';

export function TileServerRow(): ReactNode {
  return null;
}
