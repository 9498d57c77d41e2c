import type { AppLifecycle, LifecycleState } from '@/services/AppLifecycle';
import type { Settings } from '@/store/schemas/settings';
import { createEmitter } from '@/utils/emitter';

export type FakeAppLifecycle = AppLifecycle & {
  isAppSwitcherProtected: boolean;
  appearance: Settings['appearance'];
  setState: (state: LifecycleState) => void;
  emitUncaughtError: (error: unknown) => void;
};

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<LifecycleState>();
  const uncaughtErrors = createEmitter<unknown>();
  let currentState: LifecycleState = 'active';
  let hasReportedStartup = false;
  const launchTime = performance.now();

  const lifecycle: FakeAppLifecycle = {
    isAppSwitcherProtected: false,
    appearance: 'system',
    getState: () => currentState,
    subscribe: changes.subscribe,
    setState: (state) => {
      currentState = state;
      changes.emit(state);
    },
    subscribeToUncaughtErrors: uncaughtErrors.subscribe,
    emitUncaughtError: uncaughtErrors.emit,
    consumeStartupDurationMs: () => {
      if (hasReportedStartup) return null;
      hasReportedStartup = true;
      return performance.now() - launchTime;
    },
    setAppSwitcherProtection: async (isEnabled) => {
      lifecycle.isAppSwitcherProtected = isEnabled;
    },
    setAppearance: (appearance) => {
      lifecycle.appearance = appearance;
    },
  };
  return lifecycle;
}
