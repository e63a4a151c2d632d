import type { JobDetail } from '@sootline/api-client';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildJobDetail, buildStageEvent, createInMemoryApi } from '@/dev/in-memory-api';
import { enterText, findAndPressButton } from '@/dev/testing/interactions';
import { endAppInCamera, takePhotos } from '@/dev/testing/photo-actions';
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

test('offers no form for a job that can no longer be edited', async () => {
  const api = createInMemoryApi();
  const job = buildJobDetail({ status: 'Approved', can_edit: false });
  api.jobs.push(job);

  await renderApp({ api, credentials: api.addUser(), url: `/jobs/${job.id}/edit` });

  expect(await screen.findByText(/can no longer be changed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(NOTES_LABEL)).toBeNull();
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

describe('unsaved changes', () => {
  const CARD_NAME = /Changes not saved yet/;

  async function restartWithChanges() {
    const app = await openEditor();
    await takePhotos(1);
    await app.restartApp();
    return app;
  }

  test('are restored with the photo when Android ends the app in the camera', async () => {
    await endAppInCamera(await openEditor());

    await findAndPressButton(CARD_NAME);

    expect(await screen.findByLabelText(NOTES_LABEL)).toHaveDisplayValue('Lamp stays on');
    expect(await screen.findByLabelText('View or remove photo 1')).toBeOnTheScreen();
  });

  test('do not replace a later edit without a notice', async () => {
    const { job } = await restartWithChanges();
    Object.assign(job, { version: 2, make: 'Eicher' });

    await findAndPressButton(CARD_NAME);

    expect(await screen.findByText('This job has newer details')).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue('Lamp stays on');
  });

  test('do not open as a new job', async () => {
    await restartWithChanges();

    await findAndPressButton('New Job');

    expect(await screen.findByLabelText(NOTES_LABEL)).toHaveDisplayValue('');
  });

  test('leave the phone when they are discarded', async () => {
    const { services } = await restartWithChanges();
    await findAndPressButton(CARD_NAME);
    await screen.findByLabelText(NOTES_LABEL);

    await findAndPressButton('Back');
    await findAndPressButton(/^Discard/);

    await screen.findByRole('button', { name: 'New Job' });
    await waitFor(() => expect(screen.queryByText(CARD_NAME)).toBeNull());
    expect(services.localFiles.listSavedPaths()).toEqual([]);
  });

  test('leave the phone when they are saved', async () => {
    const { api, job, services } = await restartWithChanges();
    api.stubResponse('PUT /jobs/:id', () => Object.assign(job, { notes: 'Lamp stays on' }));
    await findAndPressButton(CARD_NAME);

    await findAndPressButton('Save changes');

    await screen.findByRole('button', { name: 'New Job' });
    await waitFor(() => expect(screen.queryByText(CARD_NAME)).toBeNull());
    expect(services.localFiles.listSavedPaths()).toEqual([]);
  });

  test('are not kept once they are typed back', async () => {
    const { job, restartApp } = await openEditor();
    await enterText(NOTES_LABEL, job.notes);

    await restartApp();

    await screen.findByText(job.ticket_number);
    expect(screen.queryByText(CARD_NAME)).toBeNull();
  });
});
