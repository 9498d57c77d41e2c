import type { Services } from '@/services/Services';
import type { Store } from '@/store/createStore';

import type { StationTransport } from './StationTransport';

/** What linking, login and unlinking need. */
export type StationDependencies = Pick<Services, 'random' | 'biometrics'> & {
  store: Store;
  transport: StationTransport;
};
