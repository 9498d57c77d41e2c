import type { Bluetooth } from '../Bluetooth';

export function createNativeBluetooth(): Bluetooth {
  return {};
}
