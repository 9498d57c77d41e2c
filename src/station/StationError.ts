/** None of these is authenticated, so none may change a link that works. */
export type StationErrorReason =
  'unreachable' | 'disconnected' | 'timeout' | 'busy' | 'rate_limited' | 'unsupported_version' | 'invalid_message';

/** An exchange with a station ended without a verified response. */
export class StationError extends Error {
  override name = 'StationError';
  readonly reason: StationErrorReason;

  constructor(reason: StationErrorReason, message: string, cause?: unknown) {
    super(message, { cause });
    this.reason = reason;
  }
}

/** Rethrows any error other than a StationError. */
export function getStationErrorReason(error: unknown): StationErrorReason {
  if (error instanceof StationError) return error.reason;
  throw error;
}
