import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { LifecycleState } from '@/services/AppLifecycle';

export function useLifecycleState(): LifecycleState {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.getState);
}
