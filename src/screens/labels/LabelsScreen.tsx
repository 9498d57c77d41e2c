import type { ReactNode } from 'react';

export function LabelsScreen(): ReactNode {
  return null;
}
