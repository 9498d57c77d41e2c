import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';

import { createBluetoothTransport } from '@/station/bluetoothTransport';
import type { StationDependencies } from '@/station/StationDependencies';
import { createStationScanner, type StationScanner } from '@/station/stationScanner';

import { useServices } from './ServicesContext';
import { useStore } from './StoreContext';
import { useRequiredContext } from './useRequiredContext';

type Stations = { dependencies: StationDependencies; scanner: StationScanner };

const StationsContext = createContext<Stations | null>(null);

/** Holds the transport and the scan that all screens share. Mounting it does not use Bluetooth. */
export function StationsProvider({ children }: PropsWithChildren): ReactNode {
  const { bluetooth, random, biometrics } = useServices();
  const store = useStore();
  const [stations] = useState<Stations>(() => {
    const transport = createBluetoothTransport({ bluetooth, random });
    return {
      dependencies: { store, transport, random, biometrics },
      scanner: createStationScanner(bluetooth, transport),
    };
  });

  return <StationsContext value={stations}>{children}</StationsContext>;
}

export function useStations(): Stations {
  return useRequiredContext(StationsContext, 'StationsContext');
}
