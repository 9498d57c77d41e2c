/** Synchronous, unencrypted storage. `setString` throws if the value cannot be written. */
export type KeyValueStorage = {
  getString: (key: string) => string | undefined;
  setString: (key: string, value: string) => void;
  removeKey: (key: string) => void;
  getAllKeys: () => string[];
};
