import type { ReactNode } from 'react';

export function HomeMapView(): ReactNode {
  return null;
}
