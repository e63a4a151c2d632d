import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { createSerialExecutor } from '@/lib/serial-executor';
import type { KeyValueStorage } from '@/services/storage';

export interface PersistedStore<Value> {
  state: StoreApi<{ value: Value; isLoaded: boolean }>;
  load(): Promise<Value>;
  /** Write the changed value. `state` changes only after the write succeeds. */
  update(change: (value: Value) => Value): Promise<void>;
}

/**
 * Create a store whose state is never ahead of its storage. zustand's `persist` changes the state
 * first, so the app could send or confirm work that a restart then loses.
 */
export function createPersistedStore<Value>(
  storage: KeyValueStorage,
  key: string,
  initialValue: Value,
): PersistedStore<Value> {
  const state = createStore(() => ({ value: initialValue, isLoaded: false }));
  const runSerially = createSerialExecutor();

  // Read each time: a request of the previous session can still write after the next one starts.
  async function readValue(): Promise<Value> {
    const json = await storage.getItem(key);
    return json === null ? initialValue : JSON.parse(json);
  }

  return {
    state,
    load: () =>
      runSerially(async () => {
        const value = await readValue();
        state.setState({ value, isLoaded: true });
        return value;
      }),
    update: (change) =>
      runSerially(async () => {
        const value = change(await readValue());
        await storage.setItem(key, JSON.stringify(value));
        state.setState({ value, isLoaded: true });
      }),
  };
}
