/** The device refused a write. The stored data and the data in memory are unchanged. */
export class StorageWriteError extends Error {
  override name = 'StorageWriteError';

  constructor(key: string, cause: unknown) {
    super(`Failed to write key ${key}`, { cause });
  }
}
