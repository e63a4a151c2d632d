import { getJob, listJobs } from '@sootline/api-client';
import { createApprovedOem } from '@sootline/test-support';
import type { OemAccount } from '@sootline/test-support';
import { waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/testing/fake-services';
import type { FakeServices } from '@/dev/testing/fake-services';
import { createNetworkFaults, isSubmission, isUpload } from '@/dev/testing/network-faults';
import { endProcessAfterStep, pauseStartedStores, startStores } from '@/dev/testing/queue-harness';
import { createSampleDraft } from '@/dev/testing/sample-draft';
import type { SubmissionStores } from '@/stores/submission-queue/submission-stores';

const PHOTO_COUNT = 2;

// Every effect of submitting two photos, in order. The first test keeps this list complete.
const SUBMISSION_STEPS = [
  'write job-drafts/v1',
  'write submission-queue/v1',
  'upload photo',
  'write submission-queue/v1',
  'upload photo',
  'write submission-queue/v1',
  'write submission-queue/v1',
  'post request',
  'delete file',
  'delete file',
  'write job-drafts/v1',
  'write submission-queue/v1',
];

let oem: OemAccount;

beforeAll(async () => {
  oem = await createApprovedOem();
});

afterEach(pauseStartedStores);

async function countJobs() {
  return (await listJobs(oem.client)).results.length;
}

/** Wait until nothing is left on the phone, then check that the server has the whole job. */
async function expectJobConfirmed(
  { queue, drafts }: SubmissionStores,
  services: FakeServices,
  jobId: string,
) {
  await waitFor(async () => expect(await queue.load()).toEqual([]));
  expect(await drafts.load()).toEqual([]);
  expect(services.localFiles.listSavedPaths()).toEqual([]);
  expect((await getJob(oem.client, jobId)).images).toHaveLength(PHOTO_COUNT);
}

test('SUBMISSION_STEPS lists every effect of a submission', async () => {
  const services = createFakeServices();
  const { appProcess, processServices } = endProcessAfterStep(services, Infinity);
  const draft = await createSampleDraft(services.localFiles, PHOTO_COUNT);
  const stores = startStores(oem, processServices);

  await stores.submitDraft(...draft);

  await expectJobConfirmed(stores, services, draft[0]);
  expect(appProcess.steps).toEqual(SUBMISSION_STEPS);
});

test('a restart before the job is queued leaves the draft', async () => {
  const services = createFakeServices();
  const { appProcess, processServices } = endProcessAfterStep(services, 0);
  const draft = await createSampleDraft(services.localFiles, PHOTO_COUNT);
  void startStores(oem, processServices).submitDraft(...draft);
  await waitFor(() => expect(appProcess.hasEnded).toBe(true));

  const { drafts } = startStores(oem, services);

  expect(await drafts.load()).toMatchObject([{ localId: draft[0], payload: draft[1] }]);
});

test.each([...SUBMISSION_STEPS.entries()].slice(1))(
  'a restart after step %d (%s) makes one job',
  async (stepIndex) => {
    const initialJobCount = await countJobs();
    const services = createFakeServices();
    const { appProcess, processServices } = endProcessAfterStep(services, stepIndex);
    const draft = await createSampleDraft(services.localFiles, PHOTO_COUNT);
    void startStores(oem, processServices).submitDraft(...draft);
    await waitFor(() => expect(appProcess.hasEnded).toBe(true));

    const stores = startStores(oem, services);

    await expectJobConfirmed(stores, services, draft[0]);
    expect(await countJobs()).toBe(initialJobCount + 1);
  },
);

test.each([
  ['an upload', isUpload],
  ['the submission', isSubmission],
])('a lost response to %s makes one job', async (_, isAffected) => {
  const initialJobCount = await countJobs();
  const services = createFakeServices();
  const faults = createNetworkFaults(services.httpAdapter);
  faults.droppedResponses = isAffected;
  const stores = startStores(oem, { ...services, httpAdapter: faults.adapter });
  const draft = await createSampleDraft(services.localFiles, PHOTO_COUNT);
  await stores.submitDraft(...draft);
  await waitFor(() => expect(stores.queue.activity.getState().failedItemId).toBe(draft[0]));

  faults.droppedResponses = null;
  stores.queue.resume();

  await expectJobConfirmed(stores, services, draft[0]);
  expect(await countJobs()).toBe(initialJobCount + 1);
});

test('photos that are marked as sent but absent from the server are sent again', async () => {
  const services = createFakeServices();
  const stores = startStores(oem, services);
  const [id, values, payload] = await createSampleDraft(services.localFiles, PHOTO_COUNT);
  const photos = values.photos.map((photo) => ({ ...photo, status: 'sent' as const }));
  await stores.drafts.saveDraft(id, values);

  await stores.queue.enqueueItem({ id, kind: 'job', jobId: id, payload, photos });

  await expectJobConfirmed(stores, services, id);
});
