import { createContext, use } from 'react';

export const AppLockContext = createContext(false);

/** True while the lock screen covers the app. The screens below it stay mounted. */
export function useIsAppLocked(): boolean {
  return use(AppLockContext);
}
