import type { Unsubscribe } from '@/utils/emitter';

/** `inactive` occurs on iOS only: in the app switcher and during a system prompt. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export type AppLifecycle = {
  getState: () => LifecycleState;
  subscribe: (listener: (state: LifecycleState) => void) => Unsubscribe;
};
