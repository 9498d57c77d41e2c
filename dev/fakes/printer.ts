import type { Printer } from '@/services/Printer';

export type FakePrinter = Printer;

export function createFakePrinter(): FakePrinter {
  return {};
}
