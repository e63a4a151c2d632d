import { getJob, updateQcValues } from '@sootline/api-client';
import type { JobFilter } from '@sootline/api-client';
import { createJobScenario, createUniqueSerial } from '@sootline/test-support';
import type { JobScenario } from '@sootline/test-support';
import { waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/testing/fake-services';
import type { FakeServices } from '@/dev/testing/fake-services';
import { createNetworkFaults, isUpload, matchUploadOfPhoto } from '@/dev/testing/network-faults';
import { endProcessAfterStep, pauseStartedStores, startStores } from '@/dev/testing/queue-harness';
import { saveSamplePhotos } from '@/dev/testing/sample-photos';
import { createQcSchema, toQcInput } from '@/features/qc-entry/qc-form';
import type { QcDraft } from '@/stores/drafts/qc-drafts';
import type { SubmissionStores } from '@/stores/submission-queue/submission-stores';

// Every effect of saving values and one photo, in order. The first test keeps this list complete.
const QC_STEPS = [
  'write qc-drafts/v1',
  'write submission-queue/v1',
  'patch request',
  'write qc-drafts/v1',
  'upload photo',
  'write submission-queue/v1',
  'get request',
  'delete file',
  'write qc-drafts/v1',
  'write submission-queue/v1',
];

let scenario: JobScenario;
let unusedFilters: JobFilter[] = [];
let filter: JobFilter;
let services: FakeServices;

beforeEach(async () => {
  // Each test takes a filter of its own, which is much faster than a job of its own.
  if (unusedFilters.length === 0) {
    const serials = Array.from({ length: 10 }, createUniqueSerial);
    scenario = await createJobScenario('Processing', { serials });
    unusedFilters = [...scenario.job.filters];
  }
  filter = unusedFilters.pop()!;
  services = createFakeServices();
});

afterEach(pauseStartedStores);

function startWithFaults() {
  const faults = createNetworkFaults(services.httpAdapter);
  const stores = startStores(scenario.technician, { ...services, httpAdapter: faults.adapter });
  return { faults, stores };
}

/** Save `weight` with `photoCount` new photos, as QC Entry does. */
async function saveQc(stores: SubmissionStores, weight: string, photoCount: number) {
  const input = { ...toQcInput(filter, 'kpa'), weight_before_kg: weight };
  const draft: QcDraft = {
    jobId: scenario.job.id,
    ticketNumber: scenario.job.ticket_number,
    vehicleRegistration: scenario.job.vehicle_registration,
    baseFilter: filter,
    input,
    addedPhotos: await saveSamplePhotos(services.localFiles, photoCount),
    removedImageIds: [],
    savedItemId: null,
  };
  await stores.submitQc(draft, createQcSchema('kpa').parse(input), { input });
}

function waitForFailure({ queue }: SubmissionStores) {
  return waitFor(() => expect(queue.activity.getState().failedItemId).not.toBeNull());
}

async function getServerState() {
  const job = await getJob(scenario.technician.client, scenario.job.id);
  const savedFilter = job.filters.find(({ id }) => id === filter.id)!;
  return {
    weight: savedFilter.weight_before_kg,
    writeCount: savedFilter.version - filter.version,
    imageCount: job.images.filter((image) => image.filter_id === filter.id).length,
  };
}

/** Wait until nothing is left on the phone, and return what the server has. */
async function waitForServerState({ queue, qcDrafts }: SubmissionStores) {
  await waitFor(async () => expect(await queue.load()).toEqual([]));
  expect(await qcDrafts.load()).toEqual([]);
  expect(services.localFiles.listSavedPaths()).toEqual([]);
  return getServerState();
}

test('QC_STEPS lists every effect of a save', async () => {
  const { appProcess, processServices } = endProcessAfterStep(services, Infinity);
  const stores = startStores(scenario.technician, processServices);

  await saveQc(stores, '14.8', 1);

  await waitForServerState(stores);
  expect(appProcess.steps).toEqual(QC_STEPS);
});

test.each([...QC_STEPS.entries()].slice(1))(
  'a restart after step %d (%s) stores the values and the photo once',
  async (stepIndex) => {
    const { appProcess, processServices } = endProcessAfterStep(services, stepIndex);
    void saveQc(startStores(scenario.technician, processServices), '14.8', 1);
    await waitFor(() => expect(appProcess.hasEnded).toBe(true));

    const stores = startStores(scenario.technician, services);

    expect(await waitForServerState(stores)).toEqual({
      weight: '14.800',
      writeCount: 1,
      imageCount: 1,
    });
  },
);

test('a correction after a lost response does not conflict with the first write', async () => {
  const { faults, stores } = startWithFaults();
  faults.droppedResponses = ({ method }) => method === 'patch';
  await saveQc(stores, '14.8', 1);
  await waitForFailure(stores);
  stores.queue.pause();
  await saveQc(stores, '14.9', 0);

  faults.droppedResponses = null;
  stores.queue.resume();

  expect(await waitForServerState(stores)).toEqual({
    weight: '14.900',
    writeCount: 2,
    imageCount: 1,
  });
});

test.each([
  ['one photo of three fails', 'droppedRequests', matchUploadOfPhoto(2)],
  ['the responses to the uploads are lost', 'droppedResponses', isUpload],
] as const)('each photo is stored once when %s', async (_, fault, isAffected) => {
  const { faults, stores } = startWithFaults();
  faults[fault] = isAffected;
  await saveQc(stores, '14.8', 3);
  await waitForFailure(stores);

  faults[fault] = null;
  stores.queue.resume();

  expect(await waitForServerState(stores)).toMatchObject({ writeCount: 1, imageCount: 3 });
});

test('a photo that is removed while its write is queued does not stay on the server', async () => {
  const { stores } = startWithFaults();
  stores.queue.pause();
  await saveQc(stores, '14.8', 2);
  const draft = (await stores.qcDrafts.findDraft(filter.id))!;
  await stores.submitQc(draft, createQcSchema('kpa').parse(draft.input), {
    removedImageIds: [draft.addedPhotos[0]!.id],
  });

  stores.queue.resume();

  expect(await waitForServerState(stores)).toMatchObject({ imageCount: 1 });
});

test('later writes wait behind one that conflicts with a colleague’s', async () => {
  const { stores } = startWithFaults();
  stores.queue.pause();
  await saveQc(stores, '14.8', 1);
  await saveQc(stores, '14.9', 0);
  await updateQcValues(scenario.technician.client, scenario.job.id, filter.id, {
    version: filter.version,
    weight_before_kg: '15',
  });

  stores.queue.resume();

  await waitFor(async () => expect((await stores.queue.load())[0]?.refusal).toBeDefined());
  expect(await getServerState()).toEqual({ weight: '15.000', writeCount: 1, imageCount: 0 });
  expect((await stores.queue.load()).map(({ refusal }) => refusal?.[0]?.code)).toEqual([
    'version_conflict',
    undefined,
  ]);
});
