import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createNativeBluetooth } from '@/services/native/bluetooth';

// Only the native module is replaced. The library's JavaScript, including its error parsing, runs.
jest.mock('react-native-ble-plx', () => {
  require('react-native').NativeModules.BlePlx = {};
  return jest.requireActual('react-native-ble-plx');
});

const isAndroid = Platform.OS === 'android';
const DEVICE_ID = isAndroid ? 'C4:7C:8D:6A:11:02' : '5B1E0C52-0A3D-4E7F-9C21-7D4A6B8E9F10';
const CHARACTERISTIC = { serviceUuid: 'service', uuid: 'characteristic' };
const nativeModule = NativeModules.BlePlx;

/** The native module reports each error as JSON. */
function formatNativeError(errorCode, fields = {}) {
  return JSON.stringify({ errorCode, attErrorCode: null, iosErrorCode: null, androidErrorCode: null, ...fields });
}

beforeEach(() => {
  BleManager.sharedInstance = null;
  DeviceEventEmitter.removeAllListeners();
  let rejectMonitor;
  Object.assign(nativeModule, {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    state: jest.fn().mockResolvedValue('PoweredOn'),
    startDeviceScan: jest.fn(),
    stopDeviceScan: jest.fn(),
    isDeviceConnected: jest.fn().mockResolvedValue(false),
    connectToDevice: jest.fn().mockResolvedValue({ id: DEVICE_ID, mtu: 23 }),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn().mockResolvedValue({ id: DEVICE_ID, mtu: 23 }),
    servicesForDevice: jest.fn().mockResolvedValue([]),
    requestMTUForDevice: jest.fn().mockResolvedValue({ id: DEVICE_ID, mtu: 185 }),
    cancelDeviceConnection: jest.fn().mockRejectedValue(new Error(formatNativeError(205))),
    writeCharacteristicForDevice: jest.fn().mockResolvedValue({}),
    monitorCharacteristicForDevice: jest.fn(() => new Promise((_resolve, reject) => (rejectMonitor = reject))),
    cancelTransaction: () => rejectMonitor(new Error(formatNativeError(2))),
  });
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});

async function startScan(bluetooth = createNativeBluetooth()) {
  const listener = { onAdvertisement: jest.fn(), onFailure: jest.fn() };
  const stopScan = bluetooth.startScan('service', listener);
  await jest.advanceTimersByTimeAsync(0);
  return { ...listener, stopScan };
}

function subscribeToValues() {
  const listener = { onValue: jest.fn(), onDisconnect: jest.fn() };
  return { ...listener, unsubscribe: createNativeBluetooth().subscribeToValues(DEVICE_ID, CHARACTERISTIC, listener) };
}

test('creating the adapter creates no native client', () => {
  createNativeBluetooth();

  expect(nativeModule.createClient).not.toHaveBeenCalled();
});

test.each([
  ['PoweredOn', 'ready'],
  ['PoweredOff', 'off'],
  ['Unauthorized', 'permission_denied'],
  ['Unsupported', 'unsupported'],
  ['Resetting', 'unknown'],
  ['Unknown', 'unknown'],
])('the native state %s is %s', async (nativeState, expectedState) => {
  nativeModule.state.mockResolvedValue(nativeState);

  expect(await createNativeBluetooth().getState()).toBe(expectedState);
});

test('a native state change notifies a subscriber', () => {
  const onChange = jest.fn();
  createNativeBluetooth().subscribeToState(onChange);

  DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOff');

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a scan result is decoded from base64', async () => {
  const { onAdvertisement } = await startScan();

  DeviceEventEmitter.emit('ScanEvent', [null, { id: DEVICE_ID, rssi: -60, manufacturerData: '//8B' }]);

  expect(onAdvertisement).toHaveBeenCalledWith({
    deviceId: DEVICE_ID,
    rssi: -60,
    manufacturerData: Uint8Array.of(255, 255, 1),
  });
});

test.each([
  { rssi: -60, manufacturerData: null },
  { rssi: 127, manufacturerData: '//8B' },
])('the incomplete scan result %j is ignored', async (device) => {
  const { onAdvertisement } = await startScan();

  DeviceEventEmitter.emit('ScanEvent', [null, { id: DEVICE_ID, ...device }]);

  expect(onAdvertisement).not.toHaveBeenCalled();
});

test.each([
  [101, 'scan_failed'],
  [102, 'scan_failed'],
  [600, 'scan_failed'],
  [601, 'location_off'],
])('the scan error %i is %s', async (errorCode, expectedFailure) => {
  const { onFailure } = await startScan();

  DeviceEventEmitter.emit('ScanEvent', [formatNativeError(errorCode), null]);

  expect(onFailure).toHaveBeenCalledWith(expectedFailure);
});

test('connect reports the negotiated MTU', async () => {
  expect(await createNativeBluetooth().connect(DEVICE_ID)).toEqual({ mtu: 185 });
});

test('connect rejects if the connection fails', async () => {
  const platformCode = isAndroid ? { androidErrorCode: 133 } : { iosErrorCode: 10 };
  nativeModule.connectToDevice.mockRejectedValue(new Error(formatNativeError(200, platformCode)));

  await expect(createNativeBluetooth().connect(DEVICE_ID)).rejects.toMatchObject({ errorCode: 200 });
});

test('disconnect tolerates a device that is not connected', async () => {
  createNativeBluetooth().disconnect(DEVICE_ID);
  await jest.advanceTimersByTimeAsync(0);

  expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
});

test('writeValue writes base64 with a response', async () => {
  await createNativeBluetooth().writeValue(DEVICE_ID, CHARACTERISTIC, Uint8Array.of(255, 255, 1));

  expect(nativeModule.writeCharacteristicForDevice).toHaveBeenCalledWith(
    DEVICE_ID,
    'service',
    'characteristic',
    '//8B',
    true,
    expect.any(String),
  );
});

test('a notification is decoded from base64', () => {
  const { onValue } = subscribeToValues();
  const transactionId = nativeModule.monitorCharacteristicForDevice.mock.calls[0][3];

  DeviceEventEmitter.emit('ReadEvent', [null, { value: '//8B' }, transactionId]);

  expect(onValue).toHaveBeenCalledWith(Uint8Array.of(255, 255, 1));
});

test('a lost connection is reported', () => {
  const { onDisconnect } = subscribeToValues();

  DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: DEVICE_ID }]);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test.each([201, 302, 403, 404])('the monitor error %i is reported as a disconnect', async (errorCode) => {
  nativeModule.monitorCharacteristicForDevice.mockRejectedValue(new Error(formatNativeError(errorCode)));
  const { onDisconnect } = subscribeToValues();

  await jest.advanceTimersByTimeAsync(0);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('the cancellation that unsubscribing causes is not a disconnect', async () => {
  const { onDisconnect, unsubscribe } = subscribeToValues();

  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);

  expect(onDisconnect).not.toHaveBeenCalled();
});

test('only Android defers a sixth scan within 30 s', async () => {
  const bluetooth = createNativeBluetooth();
  for (let scanCount = 0; scanCount < 5; scanCount += 1) (await startScan(bluetooth)).stopScan();

  await startScan(bluetooth);
  expect(nativeModule.startDeviceScan).toHaveBeenCalledTimes(isAndroid ? 5 : 6);
  await jest.advanceTimersByTimeAsync(31_000);

  expect(nativeModule.startDeviceScan).toHaveBeenCalledTimes(6);
});

if (isAndroid) {
  test.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('API level %i requests %j', async (apiLevel, expectedPermissions) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});

    await createNativeBluetooth().requestPermission();

    expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
  });

  test.each([
    ['denied', 'permission_required'],
    ['never_ask_again', 'permission_denied'],
  ])('the permission result %s gives the state %s', async (result, expectedState) => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({ 'android.permission.BLUETOOTH_SCAN': result });
    const bluetooth = createNativeBluetooth();

    await bluetooth.requestPermission();

    expect(await bluetooth.getState()).toBe(expectedState);
  });
}
