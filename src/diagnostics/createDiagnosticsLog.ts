import { z } from 'zod';

import type { DiagnosticLogEntry, Diagnostics } from '@/services/Diagnostics';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import { parseJson } from '@/utils/parseJson';

export const MAX_LOG_ENTRY_COUNT = 200;

const LOG_KEY = 'diagnostics-log';

const eventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('crash'),
    source: z.enum(['error_boundary', 'global_handler']),
    errorKind: z.enum(['type', 'range', 'reference', 'syntax', 'storage_write', 'other']),
  }),
  z.object({
    type: z.literal('timing'),
    operation: z.enum(['app_start', 'screen_open', 'station_login']),
    durationMs: z.number().transform(Math.round),
  }),
]);

const logSchema = z.array(z.object({ id: z.int(), recordedAt: z.iso.datetime(), event: eventSchema }));

/** Keeps the last MAX_LOG_ENTRY_COUNT events in `storage`. */
export function createDiagnosticsLog(storage: KeyValueStorage): Diagnostics {
  function readLog(): DiagnosticLogEntry[] {
    return parseJson(storage.getString(LOG_KEY) ?? '[]', logSchema) ?? [];
  }

  return {
    readLog,
    clearLog: () => storage.removeKey(LOG_KEY),
    send: (event) => {
      try {
        const entries = readLog();
        const id = (entries[0]?.id ?? 0) + 1;
        // A structural type admits extra properties. Parsing removes them.
        const entry = { id, recordedAt: new Date().toISOString(), event: eventSchema.parse(event) };
        storage.setString(LOG_KEY, JSON.stringify([entry, ...entries].slice(0, MAX_LOG_ENTRY_COUNT)));
      } catch {
        // A full disk must not fail the operation that `event` reports.
      }
    },
  };
}
