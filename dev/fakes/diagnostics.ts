import { createDiagnosticsLog } from '@/diagnostics/createDiagnosticsLog';
import type { DiagnosticEvent, Diagnostics } from '@/services/Diagnostics';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

export type FakeDiagnostics = Diagnostics & { sentEvents: DiagnosticEvent[] };

/** The production log, plus a record of every call to `send`. */
export function createFakeDiagnostics(storage: KeyValueStorage): FakeDiagnostics {
  const log = createDiagnosticsLog(storage);
  const sentEvents: DiagnosticEvent[] = [];
  return {
    ...log,
    sentEvents,
    send: (event) => {
      sentEvents.push(event);
      log.send(event);
    },
  };
}
