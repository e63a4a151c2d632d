import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createFakeStorage } from '@/dev/fakes/storage';
import { buildMe } from '@/dev/in-memory-api';

import { createQueryClient } from './query-client';
import { createPersistOptions } from './query-persistence';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
const user = buildMe();

async function saveAndRestore(queryClient) {
  const storage = createFakeStorage();
  await persistQueryClientSave({ queryClient, ...createPersistOptions(storage, user) });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions(storage, user),
  });
  return { restoredClient, json: storage.items.get('queries') };
}

it('keeps data whose refetch failed', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['job'], 'cached');
  await queryClient.prefetchQuery({
    queryKey: ['job'],
    queryFn: () => Promise.reject(new Error()),
  });

  const { restoredClient } = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryState(['job'])).toMatchObject({ data: 'cached', error: null });
});

it('leaves out a query that opts out', async () => {
  const queryClient = createQueryClient();
  const meta = { isPersisted: false };
  await queryClient.prefetchQuery({ queryKey: ['search'], queryFn: () => 'rows', meta });

  const { restoredClient } = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['search'])).toBeUndefined();
});

it("keeps only a list's first page", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['list'], { pages: ['first', 'second'], pageParams: [null, 'cursor'] });

  const { restoredClient } = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['list'])).toEqual({ pages: ['first'], pageParams: [null] });
});

it('evicts the comments of a job that answered 404', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['job', 1], null);
  queryClient.setQueryData(['job', 1, 'comments'], 'evicted');
  queryClient.setQueryData(['job', 2, 'comments'], 'kept');

  const { restoredClient } = await saveAndRestore(queryClient);

  expect(restoredClient.getQueriesData({})).toEqual([[['job', 2, 'comments'], 'kept']]);
});

describe('with more Hindi text than fits', () => {
  function fillCache() {
    const queryClient = createQueryClient();
    for (let index = 1; index <= 200; index += 1) {
      queryClient.setQueryData(['job', index], 'क'.repeat(10_000), { updatedAt: index });
    }
    return saveAndRestore(queryClient);
  }

  it("stays under Android's limit for one value", async () => {
    const { json } = await fillCache();

    expect(Buffer.byteLength(json)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
  });

  it('drops the oldest queries', async () => {
    const { restoredClient } = await fillCache();

    expect(restoredClient.getQueryData(['job', 1])).toBeUndefined();
    expect(restoredClient.getQueryData(['job', 200])).toBeDefined();
  });
});
