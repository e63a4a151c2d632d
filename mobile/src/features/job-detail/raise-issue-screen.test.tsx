import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillFields, pressButton } from '@/dev/testing/interactions';
import { buildDeliveredJob, renderJob } from '@/dev/testing/job-screens';
import { openCameraWithoutResult, takePhotos } from '@/dev/testing/photo-actions';

const DISPUTE_ROUTE = 'POST /jobs/:id/dispute';

async function openRaiseIssue() {
  const job = buildDeliveredJob();
  const app = await renderJob('oem', job);
  const { api } = app;
  api.stubResponse(DISPUTE_ROUTE, () =>
    Object.assign(job, { status: 'Disputed', allowed_actions: [] }),
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Raise Issue' }));
  await screen.findByLabelText('What is wrong?');
  return { ...app, job };
}

it('sends the reason and the selected filters, then returns to the job', async () => {
  const { api, job } = await openRaiseIssue();
  fillFields({ 'What is wrong?': ' The lamp is on again. ' });
  fireEvent.press(screen.getAllByRole('checkbox')[0]!);

  pressButton('Send Issue');

  expect(await screen.findByText('Your issue is with the centre')).toBeVisible();
  expect(api.listRequests(DISPUTE_ROUTE)[0]?.body).toEqual({
    from_status: 'Delivered',
    reason: 'The lamp is on again.',
    filter_ids: [job.filters[1]!.id],
    image_ids: [],
  });
});

it('requires a reason', async () => {
  await openRaiseIssue();

  pressButton('Send Issue');

  expect(await screen.findByText('Describe the problem for the centre.')).toBeVisible();
});

it('requires a filter', async () => {
  await openRaiseIssue();

  for (const checkbox of screen.getAllByRole('checkbox')) fireEvent.press(checkbox);

  expect(screen.getByText('Select at least one filter.')).toBeVisible();
});

it('keeps the reason when sending fails', async () => {
  const { api } = await openRaiseIssue();
  api.stubError(DISPUTE_ROUTE, 500, 'error');
  fillFields({ 'What is wrong?': 'The lamp is on again.' });

  pressButton('Send Issue');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('What is wrong?')).toHaveDisplayValue('The lamp is on again.');
});

it('uploads a photo once when sending is repeated', async () => {
  const { api } = await openRaiseIssue();
  const removeStub = api.stubError(DISPUTE_ROUTE, 500, 'error');
  fillFields({ 'What is wrong?': 'The lamp is on again.' });
  await takePhotos(1);
  pressButton('Send Issue');
  await screen.findByRole('alert');

  removeStub();
  pressButton('Send Issue');

  await waitFor(() => expect(api.listRequests(DISPUTE_ROUTE)).toHaveLength(2));
  expect(api.listRequests('POST /jobs/:id/images')).toHaveLength(1);
});

describe('the draft', () => {
  async function leaveWithDraft() {
    const app = await openRaiseIssue();
    fillFields({ 'What is wrong?': 'The lamp is on again.' });
    await takePhotos(1);
    pressButton('Back');
    fireEvent.press(await screen.findByRole('button', { name: 'Raise Issue' }));
    await screen.findByText('You entered this earlier. It has not been sent yet.');
    return app;
  }

  it('is kept when the user leaves', async () => {
    await leaveWithDraft();

    expect(screen.getByLabelText('What is wrong?')).toHaveDisplayValue('The lamp is on again.');
    expect(screen.getByText('1 of 10')).toBeVisible();
  });

  it('can be discarded with its photo', async () => {
    const { services } = await leaveWithDraft();
    pressButton('Discard it');

    pressButton('Discard');

    await screen.findByText('0 of 10');
    expect(screen.getByLabelText('What is wrong?')).toHaveDisplayValue('');
    expect(services.localFiles.listSavedPaths()).toEqual([]);
  });

  it('leaves no file once the issue is sent', async () => {
    const { services } = await leaveWithDraft();

    pressButton('Send Issue');

    await screen.findByText('Your issue is with the centre');
    await waitFor(() => expect(services.localFiles.listSavedPaths()).toEqual([]));
  });

  it('survives when Android ends the app while the camera is open', async () => {
    const { services, restartApp, job } = await openRaiseIssue();
    fillFields({ 'What is wrong?': 'The lamp is on again.' });
    fireEvent.press(screen.getAllByRole('checkbox')[0]!);
    await takePhotos(1);
    await openCameraWithoutResult(services);

    await restartApp(`/jobs/${job.id}/raise-issue`);

    await screen.findByText('2 of 10');
    expect(screen.getByLabelText('What is wrong?')).toHaveDisplayValue('The lamp is on again.');
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
  });
});
