import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useStore, useStoreValue } from '@/contexts/StoreContext';
import { useLifecycleState } from '@/hooks/useLifecycleState';
import type { AppExitMonitor } from '@/lock/createAppExitMonitor';
import { createAppLock, type LockState } from '@/lock/createAppLock';

type AppLockControls = { lockState: LockState; isContentHidden: boolean; unlockApp: () => void };

/** Locks the app when the user leaves it, and prompts once when the user returns. */
export function useAppLock(exitMonitor: AppExitMonitor): AppLockControls {
  const store = useStore();
  const { biometrics, lifecycle } = useServices();
  const { t } = useLocale();
  const [appLock] = useState(() => createAppLock(store, biometrics, exitMonitor));
  const lockState = useSyncExternalStore(appLock.subscribe, appLock.getState);
  const lifecycleState = useLifecycleState();
  const isEnabled = useStoreValue((data) => data.settings.appLock);

  const unlockApp = useCallback(() => {
    void appLock.unlockApp({ promptMessage: t('lock.prompt.unlock'), cancelLabel: t('common.cancel') });
  }, [appLock, t]);

  useEffect(() => exitMonitor.subscribe(appLock.lockApp), [exitMonitor, appLock]);

  useEffect(() => {
    if (lockState === 'prompt_required' && lifecycleState === 'active') unlockApp();
  }, [lockState, lifecycleState, unlockApp]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    void lifecycle.setAppSwitcherProtection(true);
    return () => void lifecycle.setAppSwitcherProtection(false);
  }, [isEnabled, lifecycle]);

  // Whether a stay in system UI locks the app is known only on return, after the first frame has been drawn.
  const mayLockOnReturn = isEnabled && lifecycleState === 'background';
  return { lockState, isContentHidden: lockState !== 'unlocked' || mayLockOnReturn, unlockApp };
}
