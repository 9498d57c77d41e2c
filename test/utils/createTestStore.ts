import { createStore } from '@/store/createStore';
import type { AppData } from '@/store/schemas/appData';

import { createStoreFakes } from '../../dev/fakes/storeFakes';

export { createStoreFakes };

export function createTestStore(data: Partial<AppData> = {}, fakes = createStoreFakes()) {
  const store = createStore(fakes);
  store.updateData(() => data);
  return store;
}
