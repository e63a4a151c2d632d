import { QueryClient } from '@tanstack/react-query';

import { buildJobDetail } from '@/dev/in-memory-api';

import { storeJob } from './job-cache';
import { jobKeys } from './job-keys';

const job = buildJobDetail({ status: 'Approved' });

/** Start a fetch of `queryKey`, store `job`, then resolve the fetch. Return the cached data. */
async function storeJobDuringFetch(queryKey: readonly unknown[], response: unknown) {
  const queryClient = new QueryClient();
  let sendResponse;
  const pendingResponse = new Promise((resolve) => (sendResponse = resolve));
  const pendingFetch = queryClient.prefetchQuery({ queryKey, queryFn: () => pendingResponse });

  await storeJob(queryClient, job.id, job);
  sendResponse(response);
  await pendingFetch;

  return queryClient.getQueryData(queryKey);
}

it('discards a fetch of the job that started before the write', async () => {
  const staleJob = { ...job, status: 'Submitted' };

  expect(await storeJobDuringFetch(jobKeys.getDetail(job.id), staleJob)).toEqual(job);
});

it("lets a fetch of the job's comments finish", async () => {
  const comments = [{ text: 'The gasket is burnt.' }];

  expect(await storeJobDuringFetch(jobKeys.getComments(job.id), comments)).toEqual(comments);
});
