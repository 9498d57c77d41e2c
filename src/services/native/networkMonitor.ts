import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import { createEmitter } from '@/utils/emitter';

import type { NetworkMonitor } from '../NetworkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // On iOS, NetInfo otherwise polls a Google server. Internet reachability is irrelevant on a plant network.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ type }) => {
    const hasNetwork = type !== NetInfoStateType.none;
    if (hasNetwork === isOnline) return;
    isOnline = hasNetwork;
    changes.emit(isOnline);
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
