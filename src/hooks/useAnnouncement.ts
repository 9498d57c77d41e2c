import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsAppLocked } from '@/contexts/AppLockContext';

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const isAppLocked = useIsAppLocked();

  useEffect(() => {
    if (message && !isAppLocked) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isAppLocked]);
}
