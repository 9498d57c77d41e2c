import { type Permission, PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

type BluetoothPermission = {
  getStatus: () => Promise<'granted' | 'permission_required' | 'permission_denied'>;
  requestPermission: () => Promise<void>;
};

/** react-native-ble-plx neither checks nor requests the runtime permissions of Android. */
export function createBluetoothPermission(): BluetoothPermission {
  // iOS prompts by itself and reports a refusal as the adapter state Unauthorized.
  if (Platform.OS !== 'android') return { getStatus: async () => 'granted', requestPermission: async () => {} };

  const permissions: Permission[] =
    Platform.Version >= ANDROID_12_API_LEVEL
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];
  // Only the result of a request indicates that Android no longer shows the prompt.
  let isPromptDisabled = false;

  return {
    getStatus: async () => {
      const grants = await Promise.all(permissions.map((permission) => PermissionsAndroid.check(permission)));
      if (grants.every(Boolean)) return 'granted';
      return isPromptDisabled ? 'permission_denied' : 'permission_required';
    },
    requestPermission: async () => {
      const results = await PermissionsAndroid.requestMultiple(permissions);
      isPromptDisabled = Object.values(results).includes('never_ask_again');
    },
  };
}
