import type { AppLifecycle, LifecycleState } from '@/services/AppLifecycle';
import { createEmitter } from '@/utils/emitter';

export type FakeAppLifecycle = AppLifecycle & { setState: (state: LifecycleState) => void };

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<LifecycleState>();
  let currentState: LifecycleState = 'active';
  return {
    getState: () => currentState,
    subscribe: changes.subscribe,
    setState: (state) => {
      currentState = state;
      changes.emit(state);
    },
  };
}
