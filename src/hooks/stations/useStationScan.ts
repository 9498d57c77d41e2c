import { useEffect, useSyncExternalStore } from 'react';

import { useStations } from '@/contexts/StationsContext';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import type { ScanState } from '@/station/stationScanner';

/** Keeps the shared scan running while `isEnabled` and the route is visible. */
export function useStationScan(isEnabled = true): ScanState {
  const { scanner } = useStations();
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    return isEnabled && isScreenActive ? scanner.retainScan() : undefined;
  }, [scanner, isEnabled, isScreenActive]);

  return useSyncExternalStore(scanner.subscribe, scanner.getState);
}
