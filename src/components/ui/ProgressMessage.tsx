import type { ReactNode } from 'react';

import { ProgressBar } from './ProgressBar';
import { StateMessage } from './StateMessage';

/** Fills its parent while a long operation runs. */
export function ProgressMessage({ title, fraction }: { title: string; fraction: number }): ReactNode {
  return (
    <StateMessage icon="spinner" title={title}>
      <ProgressBar label={title} fraction={fraction} />
    </StateMessage>
  );
}
