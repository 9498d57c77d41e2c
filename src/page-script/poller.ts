const FAST_INTERVAL_MS = 25;
const SLOW_INTERVAL_MS = 1000;

/** The interval grows by this fraction of the time since the last activity. */
const BACKOFF_FACTOR = 0.1;

type Poller = {
  /** Polls at short intervals again, because the page is likely to change. */
  reportActivity: () => void;
};

/**
 * Calls `onPoll` often after activity and once a second otherwise. A MutationObserver would cost
 * time for each changing value, and would miss frames, shadow roots and changes of visibility.
 */
export function startPoller(onPoll: () => void): Poller {
  let activityTime = Date.now();
  let timer = setTimeout(runPoll, 0);
  let intervalMs = 0;

  function schedulePoll(): void {
    clearTimeout(timer);
    intervalMs = Math.min(Math.max((Date.now() - activityTime) * BACKOFF_FACTOR, FAST_INTERVAL_MS), SLOW_INTERVAL_MS);
    timer = setTimeout(runPoll, intervalMs);
  }

  function runPoll(): void {
    schedulePoll();
    onPoll();
  }

  return {
    reportActivity: () => {
      activityTime = Date.now();
      if (intervalMs > FAST_INTERVAL_MS) schedulePoll();
    },
  };
}
