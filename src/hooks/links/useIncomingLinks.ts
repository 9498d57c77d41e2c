import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';

import { isDeepLink } from '@/bookmarks/deepLinks';
import { useIsAppLocked } from '@/contexts/AppLockContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLifecycleState } from '@/hooks/useLifecycleState';

/** The URL with which the Expo CLI launches a development build. */
const DEVELOPMENT_CLIENT_URL_PREFIX = 'walkdown://expo-development-client';

/** An object, so that the same URL can arrive twice in a row. */
type IncomingLink = { url: string };

function useIsNavigationReady(): boolean {
  const container = use(NavigationContainerRefContext);
  if (!container) throw new Error('NavigationContainerRefContext has no provider above this component');

  const subscribe = useCallback((listener: () => void) => container.addListener('ready', listener), [container]);
  return useSyncExternalStore(subscribe, () => container.isReady());
}

/** Calls `onLink` once for a deep link from the OS, when the user can see the app. Until then, the latest link is kept. */
export function useIncomingLinks(onLink: (url: string) => void): void {
  const { links } = useServices();
  const isNavigationReady = useIsNavigationReady();
  const isAppLocked = useIsAppLocked();
  const lifecycleState = useLifecycleState();
  const [latestLink, setLatestLink] = useState<IncomingLink | null>(null);
  const handledLink = useRef<IncomingLink | null>(null);
  const handleLink = useEffectEvent(onLink);

  // The OS delivers a link before it reports `active`, and the app lock can engage at that report.
  const canHandleLink = isNavigationReady && lifecycleState === 'active' && !isAppLocked;

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      if (url && isDeepLink(url) && !url.startsWith(DEVELOPMENT_CLIENT_URL_PREFIX)) setLatestLink({ url });
    }
    void links.getInitialUrl().then(receiveUrl);
    return links.subscribe(receiveUrl);
  }, [links]);

  useEffect(() => {
    if (!canHandleLink || !latestLink || latestLink === handledLink.current) return;
    handledLink.current = latestLink;
    handleLink(latestLink.url);
  }, [canHandleLink, latestLink]);
}
