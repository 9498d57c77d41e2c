import type { NetworkMonitor } from '@/services/NetworkMonitor';
import { createStateContainer } from '@/utils/stateContainer';

export type FakeNetworkMonitor = NetworkMonitor & { setOnline: (isOnline: boolean) => void };

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const { getState, setState, subscribe } = createStateContainer(true);
  return {
    isOnline: getState,
    subscribe,
    setOnline: (isOnline) => {
      if (isOnline !== getState()) setState(isOnline);
    },
  };
}
