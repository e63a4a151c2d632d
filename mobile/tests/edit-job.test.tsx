import { approveJob, editJob, getJob } from '@sootline/api-client';
import type { JobDetail } from '@sootline/api-client';
import { createJobScenario, getDemoAccount } from '@sootline/test-support';
import type { Account } from '@sootline/test-support';
import { act, screen } from '@testing-library/react-native';

import { enterText, findAndPressButton } from '@/dev/testing/interactions';
import { takePhotos } from '@/dev/testing/photo-actions';
import { renderApp } from '@/dev/testing/render-app';

const NOTES_LABEL = 'Notes (optional)';

async function openEditor(status: 'Submitted' | 'Rejected') {
  const { oem, job } = await createJobScenario(status);
  const app = await renderApp({ credentials: oem.credentials, url: `/jobs/${job.id}/edit` });
  await enterText(NOTES_LABEL, 'Lamp stays on');
  return { ...app, oem, job };
}

function editElsewhere(oem: Account, job: JobDetail) {
  return editJob(oem.client, job.id, {
    vehicle_registration: job.vehicle_registration,
    make: job.make,
    model: job.model,
    year: job.year,
    odometer_km: job.odometer_km,
    notes: 'From another phone',
    filters: job.filters.map(({ id, serial, type }) => ({ id, serial, type })),
    image_ids: [job.images[0]!.id],
    version: job.version,
  });
}

test('an edit replaces the fields and photos of a Submitted job', async () => {
  const { oem, job } = await openEditor('Submitted');
  await findAndPressButton('View or remove photo 1');
  await findAndPressButton('Remove photo');
  await takePhotos(1);

  await findAndPressButton('Save changes');
  await screen.findByText('Changes saved');

  const savedJob = await getJob(oem.client, job.id);
  expect(savedJob).toMatchObject({ notes: 'Lamp stays on', odometer_km: job.odometer_km });
  expect(savedJob.images.map(({ id }) => id)).toEqual([job.images[1]!.id, expect.any(String)]);
});

test('a Rejected job is saved and resubmitted in one step', async () => {
  const { oem, job } = await openEditor('Rejected');

  await findAndPressButton('Save and resubmit');
  await screen.findByText('Job sent for approval again');

  expect(await getJob(oem.client, job.id)).toMatchObject({
    status: 'Submitted',
    notes: 'Lamp stays on',
  });
});

test('a job approved meanwhile says that the changes were not saved, and keeps them', async () => {
  const { job, services } = await openEditor('Submitted');
  const admin = await getDemoAccount('admin');
  // Reconnecting makes the form refetch the job.
  await act(async () => services.network.setOnline(false));
  await approveJob(admin.client, job.id, { from_status: 'Submitted' });

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText('Your changes were not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue('Lamp stays on');
});

test('another edit is replaced only after the user is told of it', async () => {
  const { oem, job, services } = await openEditor('Submitted');
  await act(async () => services.network.setOnline(false));
  await editElsewhere(oem, job);
  await act(async () => services.network.setOnline(true));

  await findAndPressButton('Replace with my version');
  await screen.findByText('Changes saved');

  expect((await getJob(oem.client, job.id)).notes).toBe('Lamp stays on');
});
