import type { ReactNode } from 'react';

type MapPosition = { lat: number; lng: number };
type MapPositionButtonProps = { position: MapPosition | null; onChange: (position: MapPosition) => void };

export function MapPositionButton(_props: MapPositionButtonProps): ReactNode {
  return null;
}
