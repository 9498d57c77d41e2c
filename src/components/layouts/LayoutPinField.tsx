import type { ReactNode } from 'react';

type LayoutPin = { layoutId: string; pinX: number; pinY: number };
type LayoutPinFieldProps = { value: LayoutPin | null; onChange: (value: LayoutPin | null) => void };

export function LayoutPinField(_props: LayoutPinFieldProps): ReactNode {
  return null;
}
