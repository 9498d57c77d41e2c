import type { Unsubscribe } from '@/utils/emitter';

/** Online means that the device has any network. Wi-Fi without internet access is online. */
export type NetworkMonitor = {
  isOnline: () => boolean;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
};
