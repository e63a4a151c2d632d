import type { DeviceStorage } from '@/services/storage';

export interface FakeStorage extends DeviceStorage {
  items: Map<string, string>;
}

export function createFakeStorage(): FakeStorage {
  const items = new Map<string, string>();
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
