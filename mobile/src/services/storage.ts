export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Return a view of `storage` whose keys belong to `accountId` alone. */
export function createAccountStorage(storage: KeyValueStorage, accountId: string): KeyValueStorage {
  const getScopedKey = (key: string): string => `account/${accountId}/${key}`;
  return {
    getItem: (key) => storage.getItem(getScopedKey(key)),
    setItem: (key, value) => storage.setItem(getScopedKey(key), value),
    removeItem: (key) => storage.removeItem(getScopedKey(key)),
  };
}
