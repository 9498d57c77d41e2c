import type { Bluetooth } from '@/services/Bluetooth';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

export type FakeBluetooth = Bluetooth;

export function createFakeBluetooth(_storage: KeyValueStorage): FakeBluetooth {
  return {};
}
