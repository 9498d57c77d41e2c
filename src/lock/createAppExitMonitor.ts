import type { AppLifecycle } from '@/services/AppLifecycle';
import type { Unsubscribe } from '@/utils/emitter';

/** Android does not report whether the user leaves a picker for another app, so a longer stay counts as an exit. */
export const SYSTEM_UI_TIMEOUT_MS = 60_000;

/** The time within which system UI appears after a call that does not wait for it. */
export const SYSTEM_UI_LAUNCH_TIMEOUT_MS = 2000;

/** Distinguishes the user's exit from the app from system UI that the app opened itself. */
export type AppExitMonitor = {
  subscribe: (onExit: () => void) => Unsubscribe;
  /** For a call that settles when its system UI closes. */
  trackSystemUi: <Result>(openSystemUi: () => Promise<Result>) => Promise<Result>;
  /** For a call that settles before its system UI appears. */
  trackSystemUiLaunch: (launchSystemUi: () => Promise<void>) => Promise<void>;
  /** Discounts the time that the user has spent in system UI so far. */
  restartTimeout: () => void;
};

type ClockReading = { wallTime: number; monotonicTime: number };

function readClocks(): ClockReading {
  return { wallTime: Date.now(), monotonicTime: performance.now() };
}

// The user can set the wall clock back, and the monotonic clock stops while the device sleeps.
function getElapsedMs({ wallTime, monotonicTime }: ClockReading): number {
  return Math.max(Date.now() - wallTime, performance.now() - monotonicTime);
}

export function createAppExitMonitor(lifecycle: AppLifecycle): AppExitMonitor {
  let pendingCallCount = 0;
  let launchedAt: ClockReading | null = null;
  let systemUiOpenedAt: ClockReading | null = null;

  function isSystemUiExpected(): boolean {
    return pendingCallCount > 0 || (launchedAt !== null && getElapsedMs(launchedAt) <= SYSTEM_UI_LAUNCH_TIMEOUT_MS);
  }

  async function trackSystemUi<Result>(openSystemUi: () => Promise<Result>): Promise<Result> {
    pendingCallCount += 1;
    try {
      return await openSystemUi();
    } finally {
      pendingCallCount -= 1;
    }
  }

  function subscribeToExits(onExit: () => void): Unsubscribe {
    let previousState = lifecycle.getState();

    return lifecycle.subscribe((state) => {
      if (state === 'background') {
        // iOS passes through `inactive`, and its system UI never causes `background`.
        if (previousState === 'active' && isSystemUiExpected()) systemUiOpenedAt = readClocks();
        else onExit();
        launchedAt = null;
      } else if (systemUiOpenedAt) {
        // Timers do not run in the background, so the timeout is evaluated on return.
        if (getElapsedMs(systemUiOpenedAt) > SYSTEM_UI_TIMEOUT_MS) onExit();
        systemUiOpenedAt = null;
      }
      previousState = state;
    });
  }

  return {
    subscribe: subscribeToExits,
    trackSystemUi,
    trackSystemUiLaunch: async (launchSystemUi) => {
      await trackSystemUi(launchSystemUi);
      launchedAt = readClocks();
    },
    restartTimeout: () => {
      if (systemUiOpenedAt) systemUiOpenedAt = readClocks();
    },
  };
}
