import type { Diagnostics } from '../Diagnostics';
import type { KeyValueStorage } from '../KeyValueStorage';

export function createNativeDiagnostics(_storage: KeyValueStorage): Diagnostics {
  return { send: () => {} };
}
