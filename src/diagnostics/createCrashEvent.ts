import type { CrashEvent, ErrorKind } from '@/services/Diagnostics';
import { StorageWriteError } from '@/store/StorageWriteError';

function getErrorKind(error: unknown): ErrorKind {
  if (error instanceof TypeError) return 'type';
  if (error instanceof RangeError) return 'range';
  if (error instanceof ReferenceError) return 'reference';
  if (error instanceof SyntaxError) return 'syntax';
  if (error instanceof StorageWriteError) return 'storage_write';
  return 'other';
}

export function createCrashEvent(source: CrashEvent['source'], error: unknown): CrashEvent {
  return { type: 'crash', source, errorKind: getErrorKind(error) };
}
