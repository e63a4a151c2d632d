import { createApiClient, obtainTokens } from '@sootline/api-client';
import { QueryClient } from '@tanstack/react-query';

import { createInMemoryApi } from '@/dev/in-memory-api';
import { createFakeServices } from '@/dev/testing/fake-services';
import {
  createNetworkFaults,
  isSubmission,
  isUpload,
  matchUploadOfPhoto,
} from '@/dev/testing/network-faults';
import { createSampleDraft } from '@/dev/testing/sample-draft';

import { createSubmissionStores } from './submission-stores';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

async function createFixture() {
  const api = createInMemoryApi();
  const services = createFakeServices(api);
  const faults = createNetworkFaults(api.adapter);
  const tokens = await obtainTokens(
    createApiClient({ baseUrl: '', adapter: api.adapter }),
    api.addUser(),
  );
  const session = { getTokens: () => tokens, setAccessToken() {}, onExpired() {} };
  const client = createApiClient({ baseUrl: '', adapter: faults.adapter, session });
  const stores = createSubmissionStores({
    ...services,
    accountId: 'account',
    client,
    queryClient: new QueryClient(),
  });
  stores.queue.resume();

  async function submitSample(photoCount?: number) {
    const draft = await createSampleDraft(services.localFiles, photoCount);
    await stores.submitDraft(...draft);
    await advanceTime();
    return draft[0];
  }

  const listItems = () => stores.queue.state.getState().value;
  return { ...stores, api, services, faults, submitSample, listItems };
}

describe('order', () => {
  it('sends jobs in the order of submission', async () => {
    const { api, queue, submitSample } = await createFixture();
    queue.pause();
    const jobIds = [await submitSample(3), await submitSample(1)];

    queue.resume();
    await advanceTime();

    expect(api.jobs.map((job) => job.id).reverse()).toEqual(jobIds);
  });

  it('holds later jobs while an earlier one cannot be sent', async () => {
    const { api, faults, submitSample } = await createFixture();
    faults.droppedRequests = matchUploadOfPhoto(1);

    await submitSample();
    await submitSample();

    expect(api.jobs).toEqual([]);
  });

  it('skips a refused job', async () => {
    const { api, submitSample } = await createFixture();
    const removeStub = api.stubError('POST /jobs', 400, 'invalid', 'make');
    await submitSample();
    removeStub();

    const laterJobId = await submitSample();

    expect(api.jobs.map((job) => job.id)).toEqual([laterJobId]);
  });
});

describe('backoff', () => {
  it('doubles the delay after each failure, up to two minutes', async () => {
    const { api, submitSample } = await createFixture();
    const attemptSeconds: number[] = [];
    const startTime = Date.now();
    api.stubResponse('POST /jobs', () => {
      attemptSeconds.push((Date.now() - startTime) / 1000);
      throw new Error('Connection reset');
    });

    await submitSample();
    await advanceTime(400_000);

    expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 246, 366]);
  });

  it('sends without the delay on resume', async () => {
    const { api, faults, queue, submitSample } = await createFixture();
    faults.droppedRequests = isSubmission;
    await submitSample();
    await advanceTime(130_000);
    faults.droppedRequests = null;

    queue.resume();
    await advanceTime();

    expect(api.jobs).toHaveLength(1);
  });

  it('makes no attempt while paused', async () => {
    const { api, queue, submitSample } = await createFixture();
    api.stubError('POST /jobs', 503, 'error');
    await submitSample();

    queue.pause();
    await advanceTime(400_000);

    expect(api.listRequests('POST /jobs')).toHaveLength(1);
  });

  it.each([
    [500, 'error'],
    [429, 'throttled'],
    [401, 'token_not_valid'],
    [403, 'unexpected_response'],
  ])('sends again after %d %s', async (status, code) => {
    const { api, submitSample } = await createFixture();
    const removeStub = api.stubError('POST /jobs', status, code);
    await submitSample();

    removeStub();
    await advanceTime(2_000);

    expect(api.jobs).toHaveLength(1);
  });

  it('does not repeat a refused request', async () => {
    const { api, submitSample } = await createFixture();
    api.stubError('POST /jobs', 403, 'organisation_not_approved');

    await submitSample();
    await advanceTime(400_000);

    expect(api.listRequests('POST /jobs')).toHaveLength(1);
  });
});

describe('photos', () => {
  it('creates no job until every photo is uploaded', async () => {
    const { api, faults, submitSample, listItems } = await createFixture();
    faults.droppedRequests = matchUploadOfPhoto(2);

    await submitSample(3);

    expect(listItems()[0]?.photos.map((photo) => photo.status)).toEqual(['sent', 'failed', 'sent']);
    expect(api.listRequests('POST /jobs')).toEqual([]);
  });

  it('uploads again only the photos that the server names as missing', async () => {
    const { api, faults, submitSample, listItems } = await createFixture();
    faults.droppedRequests = isSubmission;
    await submitSample(3);
    api.imagesById.delete(listItems()[0]!.photos[1]!.id);

    faults.droppedRequests = null;
    await advanceTime(2_000);

    expect(api.listRequests('POST /jobs/:id/images')).toHaveLength(4);
    expect(api.jobs[0]?.images).toHaveLength(3);
  });

  it('refuses a job whose photo file is gone', async () => {
    const { queue, services, submitSample, listItems } = await createFixture();
    queue.pause();
    await submitSample();
    await services.localFiles.deleteFile(listItems()[0]!.photos[0]!.path);

    queue.resume();
    await advanceTime();

    expect(listItems()[0]?.refusal).toMatchObject([{ code: 'local_file_missing' }]);
  });
});

describe('returning a job to its draft', () => {
  it('needs no request when the job was never posted', async () => {
    const { api, faults, returnToDraft, submitSample } = await createFixture();
    faults.droppedRequests = isUpload;
    const jobId = await submitSample();

    expect(await returnToDraft(jobId)).toBe(true);
    expect(api.listRequests('GET /jobs/:id')).toEqual([]);
  });

  it('succeeds when the server confirms that the posted job is absent', async () => {
    const { faults, returnToDraft, submitSample, listItems } = await createFixture();
    faults.droppedRequests = isSubmission;
    const jobId = await submitSample();

    expect(await returnToDraft(jobId)).toBe(true);
    expect(listItems()).toEqual([]);
  });

  it('does not post a job that is taken back during its last upload', async () => {
    const { api, returnToDraft, submitSample } = await createFixture();
    api.stubResponse(
      'POST /jobs/:id/images',
      () => new Promise((resolve) => setTimeout(resolve, 1_000)),
    );
    const jobId = await submitSample();

    const result = returnToDraft(jobId);
    await advanceTime(1_000);

    expect(await result).toBe(true);
    expect(api.listRequests('POST /jobs')).toEqual([]);
  });
});

it('keeps a job when a captive portal answers its submission with 200', async () => {
  const { api, submitSample, listItems } = await createFixture();
  api.stubResponse('POST /jobs', () => '<html>Sign in to this network</html>');

  await submitSample();

  expect(listItems()).toHaveLength(1);
});

it('does not count a photo as sent when a captive portal answers its upload with 200', async () => {
  const { api, submitSample, listItems } = await createFixture();
  api.stubResponse('POST /jobs/:id/images', () => '<html>Sign in to this network</html>');

  await submitSample();

  expect(listItems()[0].photos).toMatchObject([{ status: 'failed' }]);
});

it('queues a draft once when it is submitted twice', async () => {
  const { queue, services, submitDraft, listItems } = await createFixture();
  queue.pause();
  const draft = await createSampleDraft(services.localFiles);

  await Promise.all([submitDraft(...draft), submitDraft(...draft)]);

  expect(listItems()).toHaveLength(1);
});
