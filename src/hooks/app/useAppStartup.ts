import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useStore } from '@/contexts/StoreContext';
import { createCrashEvent } from '@/diagnostics/createCrashEvent';
import { useSendDiagnosticEvent } from '@/hooks/useSendDiagnosticEvent';
import { failPendingLinks } from '@/store/deviceLinks';
import { deleteUnreferencedSecrets } from '@/store/secretCleanup';

/** The work that follows the first render. */
export function useAppStartup(): void {
  const { lifecycle } = useServices();
  const store = useStore();
  const sendDiagnosticEvent = useSendDiagnosticEvent();

  useEffect(
    () =>
      lifecycle.subscribeToUncaughtErrors((error) => sendDiagnosticEvent(createCrashEvent('global_handler', error))),
    [lifecycle, sendDiagnosticEvent],
  );

  useEffect(() => {
    SplashScreen.hide();
    const durationMs = lifecycle.consumeStartupDurationMs();
    if (durationMs !== null) sendDiagnosticEvent({ type: 'timing', operation: 'app_start', durationMs });
  }, [lifecycle, sendDiagnosticEvent]);

  useEffect(() => {
    // A failure of either cleanup leaves the app usable, and the user could do nothing about it.
    void Promise.allSettled([deleteUnreferencedSecrets(store), failPendingLinks(store)]);
  }, [store]);
}
