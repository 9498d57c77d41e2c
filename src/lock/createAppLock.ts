import type { AuthenticationPrompt, AuthenticationResult, Biometrics } from '@/services/Biometrics';
import type { Store } from '@/store/createStore';
import { createStateContainer, type ReadableState } from '@/utils/stateContainer';

import type { AppExitMonitor } from './createAppExitMonitor';

/** Every state but `unlocked` is locked. After an unsuccessful prompt, the state is that prompt's result. */
export type LockState = 'unlocked' | 'prompt_required' | 'authenticating' | Exclude<AuthenticationResult, 'success'>;

type AppLock = ReadableState<LockState> & {
  /** Has no effect while the app lock setting is off. */
  lockApp: () => void;
  unlockApp: (prompt: AuthenticationPrompt) => Promise<void>;
};

export function createAppLock(store: Store, biometrics: Biometrics, exitMonitor: AppExitMonitor): AppLock {
  const initialState = store.getData().settings.appLock ? 'prompt_required' : 'unlocked';
  const { getState, setState, subscribe } = createStateContainer<LockState>(initialState);
  let lockCount = 0;

  function lockApp(): void {
    if (!store.getData().settings.appLock) return;
    lockCount += 1;
    setState('prompt_required');
  }

  async function unlockApp(prompt: AuthenticationPrompt): Promise<void> {
    const state = getState();
    if (state === 'unlocked' || state === 'authenticating') return;
    const lockCountBeforePrompt = lockCount;
    const hasReportedNoScreenLock = state === 'no_screen_lock';

    setState('authenticating');
    const result = await biometrics.authenticateUser(prompt);
    // The user left the app while the prompt was open, so its result is stale.
    if (lockCount !== lockCountBeforePrompt) return;

    // Time spent typing the passcode must not lock the app again.
    exitMonitor.restartTimeout();
    // Without a screen lock no prompt can succeed, and removing the screen lock required the passcode.
    if (result === 'success' || (result === 'no_screen_lock' && hasReportedNoScreenLock)) setState('unlocked');
    else setState(result);
  }

  return { getState, subscribe, lockApp, unlockApp };
}
