import type { DiagnosticEvent, Diagnostics } from '@/services/Diagnostics';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

export type FakeDiagnostics = Diagnostics & { sentEvents: DiagnosticEvent[] };

export function createFakeDiagnostics(_storage: KeyValueStorage): FakeDiagnostics {
  const sentEvents: DiagnosticEvent[] = [];
  return {
    sentEvents,
    send: (event) => {
      sentEvents.push(event);
    },
  };
}
