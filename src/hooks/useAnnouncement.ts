import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsAppLocked } from '@/contexts/AppLockContext';

/**
 * Has the screen reader speak `message` when it appears or changes. iOS has no live regions.
 * A route that is mounted but not focused stays silent.
 */
export function useAnnouncement(message: string | undefined): void {
  const isAppLocked = useIsAppLocked();
  // Undefined outside a route: in an overlay, a toast or the lock screen.
  const navigation = use(NavigationContext);

  useEffect(() => {
    const isVisible = !isAppLocked && (navigation?.isFocused() ?? true);
    if (message && isVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isAppLocked, navigation]);
}
