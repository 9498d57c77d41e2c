import type { NetworkMonitor } from '@/services/NetworkMonitor';
import { createEmitter } from '@/utils/emitter';

export type FakeNetworkMonitor = NetworkMonitor & { setOnline: (isOnline: boolean) => void };

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const changes = createEmitter<boolean>();
  let hasNetwork = true;
  return {
    isOnline: () => hasNetwork,
    subscribe: changes.subscribe,
    setOnline: (isOnline) => {
      hasNetwork = isOnline;
      changes.emit(isOnline);
    },
  };
}
