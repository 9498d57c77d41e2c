type RateLimit = { maxEventCount: number; windowMs: number };

type RateLimiter = {
  recordEvent: () => void;
  /** The time until another event is within the limit, or 0. */
  getDelayMs: () => number;
};

/** Limits the events in a sliding window. */
export function createRateLimiter({ maxEventCount, windowMs }: RateLimit): RateLimiter {
  let eventTimes: number[] = [];

  return {
    recordEvent: () => {
      eventTimes = [...eventTimes, Date.now()].slice(-maxEventCount);
    },
    getDelayMs: () => {
      const oldestTime = eventTimes.at(-maxEventCount) ?? -Infinity;
      // The upper bound applies after the clock was set back.
      return Math.min(Math.max(oldestTime + windowMs - Date.now(), 0), windowMs);
    },
  };
}
