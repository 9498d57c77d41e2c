import { useIsFocused } from '@react-navigation/native';

import { useIsAppLocked } from '@/contexts/AppLockContext';

import { useLifecycleState } from './useLifecycleState';

/** True while the user can see the route: it is focused, and the app is unlocked and not in the background. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isAppLocked = useIsAppLocked();
  const lifecycleState = useLifecycleState();
  return isFocused && !isAppLocked && lifecycleState !== 'background';
}
