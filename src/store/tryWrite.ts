import { StorageWriteError } from './StorageWriteError';

/** For a write that the user did not ask for, and that must not stop a screen from opening. Returns its success. */
export function tryWrite(writeData: () => void): boolean {
  try {
    writeData();
    return true;
  } catch (error) {
    if (error instanceof StorageWriteError) return false;
    throw error;
  }
}
