export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
}

export interface AccountStorage extends KeyValueStorage {
  /** Remove all of the account's items, and ignore later writes, such as a pending autosave. */
  erase(): Promise<void>;
}

/** Return a view of `storage` whose keys belong to `accountId` alone. */
export function createAccountStorage(storage: DeviceStorage, accountId: string): AccountStorage {
  const prefix = `account/${accountId}/`;
  let isErased = false;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    async setItem(key, value) {
      if (!isErased) await storage.setItem(prefix + key, value);
    },
    removeItem: (key) => storage.removeItem(prefix + key),
    async erase() {
      isErased = true;
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      await Promise.all(keys.map((key) => storage.removeItem(key)));
    },
  };
}
