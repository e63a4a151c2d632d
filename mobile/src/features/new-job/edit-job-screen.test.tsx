import type { JobDetail } from '@sootline/api-client';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildJobDetail, buildStageEvent, createInMemoryApi } from '@/dev/in-memory-api';
import { enterText, findAndPressButton } from '@/dev/testing/new-job-actions';
import { renderApp } from '@/dev/testing/render-app';

const NOTES_LABEL = 'Notes (optional)';

async function openEditor(overrides: Partial<JobDetail> = {}) {
  const api = createInMemoryApi();
  const job = buildJobDetail({ can_edit: true, ...overrides });
  api.jobs.push(job);
  const app = await renderApp({ api, credentials: api.addUser(), url: `/jobs/${job.id}/edit` });
  await enterText(NOTES_LABEL, 'Lamp stays on');
  return { ...app, api, job };
}

test('shows why the job was rejected', async () => {
  const events = [buildStageEvent({ to_status: 'Rejected', note: 'The photo is blurred.' })];
  await openEditor({ status: 'Rejected', events });

  expect(screen.getByText('The photo is blurred.')).toBeOnTheScreen();
});

test('needs a connection to save', async () => {
  const { services } = await openEditor();

  await act(async () => services.network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to save your changes.')).toBeOnTheScreen();
});

test('keeps the changes when the save finds the job approved', async () => {
  const { api, job } = await openEditor();
  Object.assign(job, { status: 'Approved', can_edit: false });
  api.stubError('PUT /jobs/:id', 409, 'job_locked');

  await findAndPressButton('Save changes');

  expect(await screen.findByText('Your changes were not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue('Lamp stays on');
});

test('offers the newer details after a version conflict', async () => {
  const { api, job } = await openEditor();
  Object.assign(job, { version: 2, notes: 'From another phone' });
  api.stubError('PUT /jobs/:id', 409, 'version_conflict');
  await findAndPressButton('Save changes');

  await findAndPressButton('Load the newer details');

  expect(await screen.findByDisplayValue('From another phone')).toBeOnTheScreen();
});

test('a failed resubmission can be repeated on the saved version', async () => {
  const { api, job, services } = await openEditor({ status: 'Rejected' });
  api.stubResponse('PUT /jobs/:id', () =>
    Object.assign(job, { version: 2, notes: 'Lamp stays on' }),
  );
  const removeStub = api.stubError('POST /jobs/:id/resubmit', 500, 'error');
  await findAndPressButton('Save and resubmit');
  await waitFor(() => expect(services.haptics.notifyError).toHaveBeenCalled());
  removeStub();
  api.stubResponse('POST /jobs/:id/resubmit', () => job);

  await findAndPressButton('Save and resubmit');

  await screen.findByText('Job sent for approval again');
  expect(api.listRequests('PUT /jobs/:id')[1]?.body).toMatchObject({ version: 2 });
});

test('asks before the changes are discarded', async () => {
  await openEditor();

  await findAndPressButton('Back');

  expect(await screen.findByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
});
