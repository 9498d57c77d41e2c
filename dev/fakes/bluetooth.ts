import { hexToBytes, randomBytes } from '@noble/hashes/utils.js';

import type { Bluetooth, BluetoothState, ScanFailure, ScanListener } from '@/services/Bluetooth';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import { createEmitter } from '@/utils/emitter';

import { createFakePeripheral, type FakePeripheral } from '../station-simulator/fakePeripheral';
import { SAMPLE_STATIONS, type SampleStationKey } from '../station-simulator/sampleStations';
import { createStationSimulator } from '../station-simulator/stationSimulator';

const ADVERTISING_INTERVAL_MS = 500;

export type FakeBluetooth = Bluetooth & {
  /** The key of a station is its `deviceId`. */
  stations: Record<SampleStationKey, FakePeripheral>;
  state: BluetoothState;
  setState: (state: BluetoothState) => void;
  /** The state after the user has answered the permission prompt. */
  permissionResult: BluetoothState;
  scanFailure: ScanFailure | null;
  isScanning: boolean;
  scanStartCount: number;
  openedSettingsPages: string[];
};

function createSampleStations(disk: KeyValueStorage): FakeBluetooth['stations'] {
  const entries = Object.entries(SAMPLE_STATIONS).map(([deviceId, { name, privateKey, publicKey, ...radio }]) => {
    const keyPair = { privateKey: hexToBytes(privateKey), publicKey: hexToBytes(publicKey) };
    const station = createStationSimulator({ name, keyPair, disk, random: { getRandomBytes: randomBytes } });
    return [deviceId, createFakePeripheral(station, radio)];
  });
  return Object.fromEntries(entries) as FakeBluetooth['stations'];
}

export function createFakeBluetooth(disk: KeyValueStorage): FakeBluetooth {
  const stateChanges = createEmitter();
  const stations = createSampleStations(disk);

  function getStation(deviceId: string): FakePeripheral {
    return stations[deviceId as SampleStationKey];
  }

  function emitAdvertisements({ onAdvertisement }: ScanListener): void {
    if (!bluetooth.isScanning || bluetooth.state !== 'ready') return;
    for (const [deviceId, { isInRange, rssi, manufacturerData }] of Object.entries(stations)) {
      if (isInRange) onAdvertisement({ deviceId, rssi, manufacturerData });
    }
  }

  const bluetooth: FakeBluetooth = {
    stations,
    state: 'ready',
    permissionResult: 'ready',
    scanFailure: null,
    isScanning: false,
    scanStartCount: 0,
    openedSettingsPages: [],
    getState: async () => bluetooth.state,
    setState: (state) => {
      bluetooth.state = state;
      if (state !== 'ready') for (const station of Object.values(stations)) station.disconnect();
      stateChanges.emit();
    },
    subscribeToState: stateChanges.subscribe,
    requestPermission: async () => bluetooth.setState(bluetooth.permissionResult),
    openSettings: async (page) => {
      bluetooth.openedSettingsPages.push(page);
    },
    startScan: (_serviceUuid, listener) => {
      if (bluetooth.isScanning) throw new Error('startScan was called during a scan');
      bluetooth.isScanning = true;
      bluetooth.scanStartCount += 1;
      // A failed scan reports its failure once and does not recover.
      const { scanFailure } = bluetooth;
      const timer = scanFailure ? undefined : setInterval(() => emitAdvertisements(listener), ADVERTISING_INTERVAL_MS);
      void Promise.resolve().then(() => (scanFailure ? listener.onFailure(scanFailure) : emitAdvertisements(listener)));
      return () => {
        bluetooth.isScanning = false;
        clearInterval(timer);
      };
    },
    connect: async (deviceId) => {
      if (bluetooth.state !== 'ready') throw new Error(`Cannot connect in state ${bluetooth.state}`);
      const station = getStation(deviceId);
      // iOS waits without a limit for a device that is out of range.
      if (!station.isInRange) return new Promise(() => {});
      station.connect();
      return { mtu: station.mtu };
    },
    disconnect: (deviceId) => getStation(deviceId).disconnect(),
    writeValue: async (deviceId, _characteristic, value) => getStation(deviceId).receiveChunk(value),
    subscribeToValues: (deviceId, _characteristic, listener) => getStation(deviceId).subscribeToChunks(listener),
  };
  return bluetooth;
}
