import type { Printer } from '../Printer';

export function createNativePrinter(): Printer {
  return {};
}
