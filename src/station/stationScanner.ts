import type { Bluetooth, BluetoothState, ScanFailure } from '@/services/Bluetooth';
import type { Unsubscribe } from '@/utils/emitter';
import { createStateContainer, type ReadableState } from '@/utils/stateContainer';

import { createNearbyStationTracker, type NearbyStation } from './nearbyStations';
import type { StationTransport } from './StationTransport';

/** How long a scan runs before "none found" is a result. A failed scan restarts after the same time. */
export const SEARCH_DURATION_MS = 7000;

const UPDATE_INTERVAL_MS = 1000;

export type BluetoothProblem = Exclude<BluetoothState, 'ready' | 'unknown'> | ScanFailure;

export type ScanState = { problem: BluetoothProblem | null; isSearching: boolean; stations: NearbyStation[] };

export type StationScanner = ReadableState<ScanState> & {
  /** One scan runs while Bluetooth is ready and at least one caller has not released it. */
  retainScan: () => Unsubscribe;
};

export function createStationScanner(bluetooth: Bluetooth, transport: StationTransport): StationScanner {
  const tracker = createNearbyStationTracker();
  const state = createStateContainer<ScanState>({ problem: null, isSearching: true, stations: [] });
  let bluetoothState: BluetoothState = 'unknown';
  let failure: { reason: ScanFailure; time: number } | null = null;
  let searchStartTime = 0;
  let retainCount = 0;
  let stopScan: Unsubscribe | null = null;
  let stopMonitoring: Unsubscribe | null = null;

  function isSearching(): boolean {
    return Date.now() - searchStartTime < SEARCH_DURATION_MS;
  }

  function getProblem(): BluetoothProblem | null {
    if (bluetoothState === 'unknown') return isSearching() ? null : 'scan_failed';
    return bluetoothState === 'ready' ? (failure?.reason ?? null) : bluetoothState;
  }

  function publishState(): void {
    const problem = getProblem();
    const nextState = { problem, isSearching: !problem && isSearching(), stations: tracker.listStations() };
    if (JSON.stringify(nextState) !== JSON.stringify(state.getState())) state.setState(nextState);
  }

  function resetScan(): void {
    stopScan?.();
    stopScan = null;
    tracker.removeAllStations();
    searchStartTime = Date.now();
  }

  function restartScan(): void {
    resetScan();
    if (retainCount === 0 || bluetoothState !== 'ready') return;

    stopScan = transport.scan({
      onAdvertisement: (advertisement) => {
        failure = null;
        if (tracker.recordAdvertisement(advertisement)) publishState();
      },
      onFailure: (reason) => {
        failure = { reason, time: Date.now() };
        tracker.removeAllStations();
        publishState();
      },
    });
  }

  async function refreshBluetoothState(): Promise<void> {
    bluetoothState = await bluetooth.getState();
    if (bluetoothState !== 'ready' || !stopScan) restartScan();
    publishState();
  }

  function updateScan(): void {
    // A failure stays visible during a restart, until the new scan has run without one.
    if (failure && failure.time < searchStartTime) failure = null;
    if (failure && !isSearching()) restartScan();
    tracker.removeExpiredStations();
    publishState();
  }

  function startMonitoring(): Unsubscribe {
    const unsubscribe = bluetooth.subscribeToState(refreshBluetoothState);
    const timer = setInterval(updateScan, UPDATE_INTERVAL_MS);
    searchStartTime = Date.now();
    void refreshBluetoothState();
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }

  function stopIfReleased(): void {
    if (retainCount > 0) return;
    stopMonitoring?.();
    stopMonitoring = null;
    resetScan();
    publishState();
  }

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    retainScan: () => {
      retainCount += 1;
      stopMonitoring ??= startMonitoring();
      return () => {
        retainCount -= 1;
        // In a navigation, one screen releases the scan just before the next retains it.
        void Promise.resolve().then(stopIfReleased);
      };
    },
  };
}
