/** Events hold no free text, so a host name, username or URL cannot be in one. */
export type DiagnosticEvent = {
  type: 'timing';
  operation: 'app_start' | 'screen_open' | 'station_login';
  durationMs: number;
};

export type Diagnostics = {
  send: (event: DiagnosticEvent) => void;
};
