import { getJob, reworkJob, updateEmployee } from '@sootline/api-client';
import type { JobStatus } from '@sootline/api-client';
import {
  createJobScenario,
  createStaffedCentre,
  getDemoAccount,
  moveJobToStatus,
} from '@sootline/test-support';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillFields, findAndPressButton, pressButton } from '@/dev/testing/interactions';
import { addAfterPhoto, openFilter } from '@/dev/testing/qc-actions';
import { renderApp } from '@/dev/testing/render-app';

/** Save a weight and a photo without a connection, then restart the app on the Queue. */
async function saveQcOffline(status: JobStatus = 'Processing') {
  const scenario = await createJobScenario(status);
  const { job, technician } = scenario;
  const filter = job.filters[0]!;
  const app = await renderApp({ credentials: technician.credentials, url: `/jobs/${job.id}` });
  await openFilter(filter);
  act(() => app.services.network.setOnline(false));
  fillFields({ 'Weight before': '14,82' });
  await addAfterPhoto();
  pressButton('Save QC');
  await screen.findByText('Before delivery');
  await app.restartApp();
  await screen.findByText('Waiting to send · 1 photo');
  const reconnect = () => act(() => app.services.network.setOnline(true));
  return { scenario, filter, reconnect };
}

async function openRefusedEntry(reason: string) {
  fireEvent.press(await screen.findByText(`Not sent · ${reason}`));
  await screen.findByText(`${reason} What you entered is kept below.`);
}

test('QC saved offline is sent after a restart, once the phone reconnects', async () => {
  const { scenario, filter, reconnect } = await saveQcOffline();

  reconnect();

  await waitFor(() => expect(screen.queryByText(`QC for ${filter.serial}`)).not.toBeOnTheScreen());
  const job = await getJob(scenario.technician.client, scenario.job.id);
  expect(job.filters[0]).toMatchObject({ weight_before_kg: '14.820' });
  expect(job.images.filter(({ kind }) => kind === 'after')).toHaveLength(1);
});

test('the technician still sees what they typed after losing access to the job', async () => {
  const { scenario, reconnect } = await saveQcOffline();
  // A job is transferred only before acceptance, so during QC it is the technician who moves.
  const { centre } = await createStaffedCentre();
  const admin = await getDemoAccount('admin');
  await updateEmployee(admin.client, scenario.technician.user.id, { centre_id: centre.id });

  reconnect();

  await openRefusedEntry('This job is no longer with your centre.');
  expect(await screen.findByText('14,82 kg')).toBeVisible();
  expect(screen.getByLabelText('After photo 1 of 1')).toBeVisible();
});

test('the technician still sees what they typed after the job moved on', async () => {
  const { scenario, reconnect } = await saveQcOffline();
  await moveJobToStatus(scenario, 'Delivery');

  reconnect();

  await openRefusedEntry('This job has moved on, and its QC is locked.');
  expect(await screen.findByText('14,82 kg')).toBeVisible();
});

test('values of an earlier round reach a new round only when the technician says so', async () => {
  const { scenario, reconnect } = await saveQcOffline('QualityCheck');
  const { client } = scenario.technician;
  await reworkJob(client, scenario.job.id, { from_status: 'QualityCheck', reason: 'Bake again.' });
  reconnect();
  await openRefusedEntry('A new round has started for this filter.');
  await screen.findByText(/· Round 2$/);
  pressButton('Compare values');

  await findAndPressButton('Save my values');

  await waitFor(async () =>
    expect((await getJob(client, scenario.job.id)).filters[0]).toMatchObject({
      round_number: 2,
      weight_before_kg: '14.820',
      earlier_rounds: [{ weight_before_kg: null }],
    }),
  );
});

test('sign-out warns about unsent QC', async () => {
  await saveQcOffline();
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));

  await findAndPressButton('Sign out');

  expect(await screen.findByText(/^1 .* has not been sent/)).toBeVisible();
});
