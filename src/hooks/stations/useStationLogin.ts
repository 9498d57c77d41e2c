import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useStations } from '@/contexts/StationsContext';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useSendDiagnosticEvent } from '@/hooks/useSendDiagnosticEvent';
import { useTrySave } from '@/hooks/useTrySave';
import { createLoginFlow, type LoginState } from '@/station/loginFlow';
import type { DeviceLink } from '@/store/schemas/deviceLink';

/** Starts a login on mount and cancels it on unmount. */
export function useStationLogin(
  link: DeviceLink,
  isBluetoothAvailable: boolean,
): { state: LoginState; retryLogin: () => void } {
  const { dependencies } = useStations();
  const { t } = useLocale();
  const trySave = useTrySave();
  const sendDiagnosticEvent = useSendDiagnosticEvent();
  const isScreenActive = useIsScreenActive();
  const [flow] = useState(() => createLoginFlow(dependencies, link));
  const state = useSyncExternalStore(flow.subscribe, flow.getState);

  function startAttempt(): void {
    const { stationName, accountName } = link;
    void trySave(() => flow.startAttempt(t('stations.logInLabel', { stationName, accountName })));
  }

  const startFirstAttempt = useEffectEvent(startAttempt);
  useEffect(() => {
    startFirstAttempt();
    return flow.cancelAttempt;
  }, [flow]);

  useEffect(() => {
    // A prompt that appears when the user returns to the app could be mistaken for that of the app lock.
    if (state.status === 'connecting' && !(isScreenActive && isBluetoothAvailable)) flow.cancelAttempt();
  }, [flow, isScreenActive, isBluetoothAvailable, state]);

  useEffect(() => {
    if (state.status !== 'success') return;
    sendDiagnosticEvent({ type: 'timing', operation: 'station_login', durationMs: state.durationMs });
  }, [sendDiagnosticEvent, state]);

  return { state, retryLogin: startAttempt };
}
