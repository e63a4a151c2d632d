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

  async function readValue(): Promise<Value> {
    if (!state.getState().isLoaded) {
      const json = await storage.getItem(key);
      state.setState({ value: json === null ? initialValue : JSON.parse(json), isLoaded: true });
    }
    return state.getState().value;
  }

  return {
    state,
    load: () => runSerially(readValue),
    update: (change) =>
      runSerially(async () => {
        const value = change(await readValue());
        await storage.setItem(key, JSON.stringify(value));
        state.setState({ value });
      }),
  };
}
