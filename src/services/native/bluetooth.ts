import { base64 } from '@scure/base';
import { Linking, Platform } from 'react-native';
import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx';

import { createEmitter, type Unsubscribe } from '@/utils/emitter';
import { createRateLimiter } from '@/utils/rateLimiter';

import type { Bluetooth, BluetoothState, Characteristic, NotificationListener, ScanListener } from '../Bluetooth';
import { createBluetoothPermission } from './bluetoothPermission';

const REQUESTED_MTU = 517;

// Android silently ignores a scan that starts after five others within 30 s.
const ANDROID_SCAN_LIMIT = { maxEventCount: 5, windowMs: 31_000 };

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

const STATES: Record<State, BluetoothState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'permission_denied',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'ready',
};

/** The constructor returns a singleton. Its first call shows the permission prompt of iOS, so it is deferred. */
function getManager(): BleManager {
  return new BleManager();
}

/** Stopping a scan or closing a connection rejects if it has already ended. */
function ignoreTeardownError(): void {}

function startScan(serviceUuid: string, { onAdvertisement, onFailure }: ScanListener): Unsubscribe {
  getManager()
    .startDeviceScan([serviceUuid], { allowDuplicates: true, scanMode: ScanMode.LowLatency }, (error, device) => {
      if (error) onFailure(error.errorCode === BleErrorCode.LocationServicesDisabled ? 'location_off' : 'scan_failed');
      // iOS also reports an advertisement before its scan response, and reports an unavailable RSSI as 127.
      if (!device?.manufacturerData || device.rssi === null || device.rssi > 0) return;
      const manufacturerData = base64.decode(device.manufacturerData);
      onAdvertisement({ deviceId: device.id, rssi: device.rssi, manufacturerData });
    })
    .catch(() => onFailure('scan_failed'));
  return () => void getManager().stopDeviceScan().catch(ignoreTeardownError);
}

function createThrottledStartScan(): Bluetooth['startScan'] {
  const scanStarts = createRateLimiter(ANDROID_SCAN_LIMIT);

  return (serviceUuid, listener) => {
    let stopScan: Unsubscribe | undefined;
    const timer = setTimeout(() => {
      scanStarts.recordEvent();
      stopScan = startScan(serviceUuid, listener);
    }, scanStarts.getDelayMs());
    return () => {
      clearTimeout(timer);
      stopScan?.();
    };
  };
}

async function connectDevice(deviceId: string): Promise<{ mtu: number }> {
  await getManager().connectToDevice(deviceId, {});
  await getManager().discoverAllServicesAndCharacteristicsForDevice(deviceId);
  // iOS ignores the request and reports the MTU that it has negotiated.
  const { mtu } = await getManager().requestMTUForDevice(deviceId, REQUESTED_MTU);
  return { mtu };
}

function subscribeToValues(
  deviceId: string,
  { serviceUuid, uuid }: Characteristic,
  { onValue, onDisconnect }: NotificationListener,
): Unsubscribe {
  const disconnection = getManager().onDeviceDisconnected(deviceId, onDisconnect);
  const monitor = getManager().monitorCharacteristicForDevice(deviceId, serviceUuid, uuid, (error, characteristic) => {
    // Removing the monitor calls this listener with OperationCancelled.
    if (error && error.errorCode !== BleErrorCode.OperationCancelled) onDisconnect();
    if (characteristic?.value) onValue(base64.decode(characteristic.value));
  });
  return () => {
    disconnection.remove();
    monitor.remove();
  };
}

export function createNativeBluetooth(): Bluetooth {
  const isAndroid = Platform.OS === 'android';
  const permission = createBluetoothPermission();
  const permissionChanges = createEmitter();

  return {
    getState: async () => {
      const status = await permission.getStatus();
      return status === 'granted' ? STATES[await getManager().state()] : status;
    },
    subscribeToState: (onChange) => {
      const subscription = getManager().onStateChange(onChange);
      const unsubscribeFromPermission = permissionChanges.subscribe(onChange);
      return () => {
        subscription.remove();
        unsubscribeFromPermission();
      };
    },
    requestPermission: async () => {
      await permission.requestPermission();
      permissionChanges.emit();
    },
    // iOS has no public link to its Bluetooth page.
    openSettings: (page) => (isAndroid ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page]) : Linking.openSettings()),
    startScan: isAndroid ? createThrottledStartScan() : startScan,
    connect: connectDevice,
    disconnect: (deviceId) => void getManager().cancelDeviceConnection(deviceId).catch(ignoreTeardownError),
    writeValue: async (deviceId, { serviceUuid, uuid }, value) => {
      await getManager().writeCharacteristicWithResponseForDevice(deviceId, serviceUuid, uuid, base64.encode(value));
    },
    subscribeToValues,
  };
}
