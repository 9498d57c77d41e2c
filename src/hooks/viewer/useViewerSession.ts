import { useSelector } from '@legendapp/state/react';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useStore } from '@/contexts/StoreContext';
import { useSystemLogins } from '@/contexts/SystemLoginsContext';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useSendDiagnosticEvent } from '@/hooks/useSendDiagnosticEvent';
import { resolveBookmarkUrl } from '@/scada/urls';
import { getViewerDisplay, type ViewerDisplay } from '@/scada/viewer/viewerDisplay';
import { createViewerSession, type ViewerSession } from '@/scada/viewer/viewerSession';
import { reduceViewerState, type ViewerState } from '@/scada/viewer/viewerState';
import type { System } from '@/store/schemas/system';

import { useOpenExternalUrl } from './useOpenExternalUrl';

export type ViewerModel = { system: System; session: ViewerSession; state: ViewerState; display: ViewerDisplay };

function useOpenTiming(requestId: string | null, displayType: ViewerDisplay['type']): void {
  const sendDiagnosticEvent = useSendDiagnosticEvent();
  const startTime = useRef<number | null>(null);

  useEffect(() => {
    if (requestId !== null) startTime.current = Date.now();
  }, [requestId]);

  useEffect(() => {
    if (displayType === 'progress' || startTime.current === null) return;
    const durationMs = Date.now() - startTime.current;
    startTime.current = null;
    if (displayType === 'page') sendDiagnosticEvent({ type: 'timing', operation: 'screen_open', durationMs });
  }, [displayType, sendDiagnosticEvent]);
}

/** Runs one web session, and opens `path` once for each `openingId`. The caller is keyed by `system.profileId`. */
export function useViewerSession(system: System, path: string, openingId: string): ViewerModel {
  const store = useStore();
  const { http, network } = useServices();
  const logins = useSystemLogins();
  const { t } = useLocale();
  const isVisible = useIsScreenActive();
  const handleExternalUrl = useEffectEvent(useOpenExternalUrl());
  const url = resolveBookmarkUrl(system, path);
  // A corrected path or virtual folder is a new request too.
  const requestId = `${openingId} ${url}`;

  const [session] = useState(() => {
    const login = logins.acquireLogin(system, t('viewer.biometricPrompt', { system: system.name }));
    return createViewerSession({ store, login, http, network });
  });
  const sessionState = useSelector(() => session.state$.get());

  useEffect(() => session.disposeSession, [session]);
  useEffect(() => session.subscribeToExternalUrls((externalUrl) => handleExternalUrl(externalUrl)), [session]);
  useEffect(() => {
    session.setVisible(isVisible);
    if (isVisible && session.state$.peek().requestId !== requestId) session.openUrl(url, requestId);
  }, [session, isVisible, url, requestId]);

  // The effect runs after the first render of a request, which must not show the previous page.
  const state =
    sessionState.requestId === requestId
      ? sessionState
      : reduceViewerState(sessionState, { type: 'opened', requestId, url });
  const display = getViewerDisplay(state);
  useOpenTiming(sessionState.requestId, display.type);

  return { system, session, state, display };
}
