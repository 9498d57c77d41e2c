/** The class of a thrown value. Its name and message are free text, and are never recorded. */
export type ErrorKind = 'type' | 'range' | 'reference' | 'syntax' | 'storage_write' | 'other';

export type CrashEvent = { type: 'crash'; source: 'error_boundary' | 'global_handler'; errorKind: ErrorKind };

type TimingEvent = { type: 'timing'; operation: 'app_start' | 'screen_open' | 'station_login'; durationMs: number };

/** Events hold no free text, so a host name, username or URL cannot be in one. */
export type DiagnosticEvent = CrashEvent | TimingEvent;

export type DiagnosticLogEntry = { id: number; recordedAt: string; event: DiagnosticEvent };

export type Diagnostics = {
  /** Synchronous, so that a fatal error is recorded before the app terminates. Never throws. */
  send: (event: DiagnosticEvent) => void;
  /** Most recent first. */
  readLog: () => DiagnosticLogEntry[];
  clearLog: () => void;
};
