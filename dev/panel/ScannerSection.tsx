import type { ReactNode } from 'react';

import type { FakeServices } from '../fakes/createFakeServices';

export function ScannerSection(_props: { fakes: FakeServices }): ReactNode {
  return null;
}
