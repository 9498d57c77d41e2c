import type { NetworkMonitor } from '@/services/NetworkMonitor';

import { startContactMonitor } from './contactMonitor';
import type { ViewerEvent, ViewerState } from './viewerState';

/** The OS suspends a hidden page and closes its connections. After this time, the page counts as stale. */
const MAX_HIDDEN_DURATION_MS = 120_000;

type StaleDetector = {
  /** Call after a load has succeeded or failed. */
  startDetection: () => void;
  stopDetection: () => void;
  handleVisibilityChange: () => void;
};

type StaleDetectorOptions = {
  network: NetworkMonitor;
  checkContact: () => Promise<boolean>;
  isVisible: () => boolean;
  getState: () => ViewerState;
  dispatchEvent: (event: ViewerEvent) => void;
  onContactRestored: () => void;
};

function needsMonitor({ phase, failure }: ViewerState): boolean {
  return failure === null ? phase === 'loaded' : failure === 'offline' || failure === 'unreachable';
}

/** Keeps `ViewerState.contact` current. The contact monitor runs only while the page is visible. */
export function createStaleDetector(options: StaleDetectorOptions): StaleDetector {
  const { network, checkContact, isVisible, getState, dispatchEvent, onContactRestored } = options;
  let stopMonitor: (() => void) | null = null;
  let lastContactAt: number | null = null;

  function setContact(contact: ViewerState['contact']): void {
    dispatchEvent({ type: 'contact_changed', contact, lastContactAt });
  }

  function handleContact(wasLost: boolean): void {
    lastContactAt = Date.now();
    if (getState().contact === 'verifying') setContact('established');
    if (wasLost) onContactRestored();
  }

  function restartMonitor(): void {
    stopMonitor?.();
    if (!isVisible() || !needsMonitor(getState())) return;
    stopMonitor = startContactMonitor({
      network,
      checkContact,
      isLostAtStart: getState().contact === 'lost',
      onContact: handleContact,
      onLoss: () => setContact('lost'),
    });
  }

  return {
    startDetection: () => {
      if (getState().failure === null) lastContactAt = Date.now();
      restartMonitor();
    },
    stopDetection: () => {
      stopMonitor?.();
      lastContactAt = null;
    },
    handleVisibilityChange: () => {
      // The page stays dimmed from now until the first check after it is visible again.
      setContact(lastContactAt !== null && Date.now() - lastContactAt > MAX_HIDDEN_DURATION_MS ? 'lost' : 'verifying');
      restartMonitor();
    },
  };
}
