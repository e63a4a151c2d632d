import { createFakeStorage } from '@/dev/fakes/storage';

import { createPersistedStore } from './persisted-store';

const appendNumber = (number: number) => (numbers: number[]) => [...numbers, number];

it('applies simultaneous updates in order', async () => {
  const storage = createFakeStorage();
  const store = createPersistedStore<number[]>(storage, 'key', []);

  await Promise.all([store.update(appendNumber(1)), store.update(appendNumber(2))]);

  expect(storage.items.get('key')).toBe('[1,2]');
});

it('keeps its state when the write fails', async () => {
  const storage = createFakeStorage();
  const store = createPersistedStore<number[]>(storage, 'key', []);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await expect(store.update(appendNumber(1))).rejects.toThrow('Disk full');

  expect(store.state.getState().value).toEqual([]);
});

it('does not overwrite a value that it could not read', async () => {
  const storage = createFakeStorage();
  storage.items.set('key', '[1]');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Read failed'));
  const store = createPersistedStore<number[]>(storage, 'key', []);

  await expect(store.update(appendNumber(2))).rejects.toThrow('Read failed');

  expect(storage.items.get('key')).toBe('[1]');
});

it("keeps a later session's write when an earlier session's store is updated", async () => {
  const storage = createFakeStorage();
  const earlierStore = createPersistedStore<number[]>(storage, 'key', []);
  await earlierStore.load();
  await createPersistedStore<number[]>(storage, 'key', []).update(appendNumber(1));

  await earlierStore.update(appendNumber(2));

  expect(storage.items.get('key')).toBe('[1,2]');
});
