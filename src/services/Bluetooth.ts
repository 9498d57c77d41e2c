import type { Unsubscribe } from '@/utils/emitter';

/** The app can ask while `permission_required`. Only the device settings resolve `permission_denied`. */
export type BluetoothState = 'unknown' | 'ready' | 'off' | 'permission_required' | 'permission_denied' | 'unsupported';

/** Android 11 and earlier scan only while location services are on. */
export type ScanFailure = 'location_off' | 'scan_failed';

type Advertisement = {
  /** Assigned by the OS, and not stable over time. */
  deviceId: string;
  rssi: number;
  /** Starts with the two bytes of the company identifier. */
  manufacturerData: Uint8Array;
};

export type Characteristic = { serviceUuid: string; uuid: string };

export type ScanListener = {
  onAdvertisement: (advertisement: Advertisement) => void;
  onFailure: (failure: ScanFailure) => void;
};

export type NotificationListener = { onValue: (value: Uint8Array) => void; onDisconnect: () => void };

/** A Bluetooth Low Energy central. On iOS, the first call of any function shows the permission prompt. */
export type Bluetooth = {
  getState: () => Promise<BluetoothState>;
  subscribeToState: (onChange: () => void) => Unsubscribe;
  requestPermission: () => Promise<void>;
  openSettings: (page: 'bluetooth' | 'location') => Promise<void>;
  /** Reports every advertisement, including repeated ones. Only one scan may run at a time. */
  startScan: (serviceUuid: string, listener: ScanListener) => Unsubscribe;
  /** Has no timeout. `disconnect` cancels it. */
  connect: (deviceId: string) => Promise<{ mtu: number }>;
  disconnect: (deviceId: string) => void;
  /** `value` must fit in one packet. */
  writeValue: (deviceId: string, characteristic: Characteristic, value: Uint8Array) => Promise<void>;
  subscribeToValues: (deviceId: string, characteristic: Characteristic, listener: NotificationListener) => Unsubscribe;
};
