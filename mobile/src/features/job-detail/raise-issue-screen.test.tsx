import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillFields, pressButton } from '@/dev/testing/interactions';
import { buildDeliveredJob, renderJob, takePhoto } from '@/dev/testing/job-screens';

const DISPUTE_ROUTE = 'POST /jobs/:id/dispute';

async function openRaiseIssue() {
  const job = buildDeliveredJob();
  const { api } = await renderJob('oem', job);
  api.stubResponse(DISPUTE_ROUTE, () => ({ ...job, status: 'Disputed', allowed_actions: [] }));
  fireEvent.press(await screen.findByRole('button', { name: 'Raise Issue' }));
  await screen.findByLabelText('What is wrong?');
  return { api, job };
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
  await takePhoto();
  pressButton('Send Issue');
  await screen.findByRole('alert');

  removeStub();
  pressButton('Send Issue');

  await waitFor(() => expect(api.listRequests(DISPUTE_ROUTE)).toHaveLength(2));
  expect(api.listRequests('POST /jobs/:id/images')).toHaveLength(1);
});

it('asks before discarding a typed reason', async () => {
  await openRaiseIssue();
  fillFields({ 'What is wrong?': 'The lamp is on again.' });

  pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Discard/ })).toBeVisible();
});
