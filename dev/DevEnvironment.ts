import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { Services } from '@/services/Services';
import type { SystemAddress } from '@/store/schemas/system';

import type { FakeServices } from './fakes/createFakeServices';

export type DevEnvironment = {
  /** What the app receives. In a browser this is `fakes`. */
  services: Services;
  fakes: FakeServices;
  /** Holds the state of the fakes and of the dev entry, apart from the app's own storage. */
  disk: KeyValueStorage;
  /** Where a phone reaches the dev SCADA server. In the browser, the fakes map the sample hosts to it. */
  serverAddress?: Omit<SystemAddress, 'virtualFolder'>;
};
