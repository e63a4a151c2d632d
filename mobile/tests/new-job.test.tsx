import { getJob, listJobs } from '@sootline/api-client';
import {
  createApprovedOem,
  createJobScenario,
  createSubmittedJob,
  createUniqueSerial,
} from '@sootline/test-support';
import type { Account } from '@sootline/test-support';
import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, findAndPressButton } from '@/dev/testing/interactions';
import { fillJob, fillSerials } from '@/dev/testing/new-job-actions';
import { takePhotos } from '@/dev/testing/photo-actions';
import { renderApp } from '@/dev/testing/render-app';

async function submitAndGetJob(oem: Account) {
  await findAndPressButton('Submit');
  await screen.findByText('Submitted');
  const { results } = await listJobs(oem.client, { tab: 'active' });
  return getJob(oem.client, results[0]!.id);
}

afterEach(() => jest.restoreAllMocks());

test('a returning vehicle takes one number, one photo and at most 8 taps', async () => {
  const { oem, job: earlierJob } = await createJobScenario('Closed');
  await renderApp({ credentials: oem.credentials });
  const pressSpy = jest.spyOn(fireEvent, 'press');
  const typeSpy = jest.spyOn(fireEvent, 'changeText');

  await findAndPressButton('New Job');
  await findAndPressButton(/MH 14 HG 0937/);
  await enterText('Odometer', '2,46,600');
  await takePhotos(1);
  const job = await submitAndGetJob(oem);

  expect(typeSpy).toHaveBeenCalledTimes(1);
  expect(pressSpy.mock.calls.length).toBeLessThanOrEqual(8);
  expect(job).toMatchObject({
    vehicle_registration: earlierJob.vehicle_registration,
    make: earlierJob.make,
    model: earlierJob.model,
    year: earlierJob.year,
    odometer_km: 246_600,
    filters: earlierJob.filters.map(({ serial, type }) => ({ serial, type })),
  });
});

test('a cleaned filter shows the distance since its cleaning', async () => {
  const { oem, job } = await createJobScenario('Closed', { serials: [createUniqueSerial()] });
  await renderApp({ credentials: oem.credentials, url: `/jobs/new?jobId=${job.id}` });

  await enterText('Odometer', '2,46,600');

  expect(await screen.findByText('Cleaned once, 62,400 km ago')).toBeOnTheScreen();
});

test("the open job warning names only the organisation's own ticket", async () => {
  const [oem, otherOem] = await Promise.all([createApprovedOem(), createApprovedOem()]);
  const jobs = await Promise.all([createSubmittedJob(oem), createSubmittedJob(otherOem)]);
  await renderApp({ credentials: oem.credentials, url: '/jobs/new' });

  await fillSerials(jobs.map((job) => job.filters[0]!.serial.toLowerCase()));

  expect(await screen.findByText(new RegExp(jobs[0].ticket_number))).toBeOnTheScreen();
  expect(await screen.findByText(/has an open job elsewhere/)).toBeOnTheScreen();
});

test('a photo reaches the server tied to its filter', async () => {
  const oem = await createApprovedOem();
  await renderApp({ credentials: oem.credentials, url: '/jobs/new' });
  await fillJob({ serials: ['AB-1001', 'AB-1002'], photoCount: 2 });

  await findAndPressButton('View or remove photo 2');
  fireEvent.press(screen.getByRole('radio', { name: 'AB-1002' }));
  await findAndPressButton('Close');
  const job = await submitAndGetJob(oem);

  expect(job.images.map((image) => image.filter_id)).toEqual([null, job.filters[1]!.id]);
});
