import type { Services } from '@/services/Services';

import type { Store } from './createStore';
import { deleteAllSecrets } from './secretCleanup';

/** The records go last, so that after a failure the app does not look empty while a secret or a file remains. */
export async function clearAllData(
  store: Store,
  { files, diagnostics }: Pick<Services, 'files' | 'diagnostics'>,
): Promise<void> {
  await deleteAllSecrets(store);
  files.deleteAllFiles();
  diagnostics.clearLog();
  store.resetData();
}
