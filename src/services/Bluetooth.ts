export type Bluetooth = object;
