import type { NetworkMonitor } from '@/services/NetworkMonitor';

import { startHeartbeat } from './heartbeat';

type ContactMonitorOptions = {
  network: NetworkMonitor;
  checkContact: () => Promise<boolean>;
  /** `wasLost` is true for the first contact after a loss. */
  onContact: (wasLost: boolean) => void;
  onLoss: () => void;
  isLostAtStart: boolean;
};

/** Watches the network and the server. Returns a function that stops the monitor. */
export function startContactMonitor(options: ContactMonitorOptions): () => void {
  const { network, checkContact } = options;
  let isLost = options.isLostAtStart;

  function handleContact(): void {
    const wasLost = isLost;
    isLost = false;
    options.onContact(wasLost);
  }

  function handleLoss(): void {
    isLost = true;
    options.onLoss();
  }

  const heartbeatOptions = { checkContact, onContact: handleContact, onLoss: handleLoss };
  let stopHeartbeat = startHeartbeat(heartbeatOptions);

  const unsubscribe = network.subscribe((isOnline) => {
    if (!isOnline) return handleLoss();
    stopHeartbeat();
    stopHeartbeat = startHeartbeat(heartbeatOptions);
  });

  return () => {
    unsubscribe();
    stopHeartbeat();
  };
}
