import { createDiagnosticsLog } from '@/diagnostics/createDiagnosticsLog';

import type { Diagnostics } from '../Diagnostics';
import type { KeyValueStorage } from '../KeyValueStorage';

/** There is no backend: events stay on the device until the user shares the log. */
export function createNativeDiagnostics(storage: KeyValueStorage): Diagnostics {
  return createDiagnosticsLog(storage);
}
