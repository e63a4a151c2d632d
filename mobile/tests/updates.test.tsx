import { getNotificationCounts, getNotificationPreferences } from '@sootline/api-client';
import {
  approveOem,
  createApprovedOem,
  createJobScenario,
  createPendingOem,
} from '@sootline/test-support';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/render-app';

it('moves from Awaiting Approval to Jobs when the admin approves', async () => {
  const oem = await createPendingOem();
  await renderApp({ credentials: oem.credentials });
  await screen.findByText('We are checking your details');

  await approveOem(oem);

  expect(await screen.findByText('No jobs yet')).toBeVisible();
});

it('lists a new update, and marks it read when it is opened', async () => {
  const oem = await createApprovedOem();
  await renderApp({ credentials: oem.credentials, url: '/updates' });
  await screen.findByText('1 unread');
  await createJobScenario('Approved', { oem });

  fireEvent.press(await screen.findByText('Approved. Choose a centre for it.'));

  expect(await screen.findByText('Choose a cleaning centre')).toBeVisible();
  await waitFor(async () => expect(await getNotificationCounts(oem.client)).toEqual({ unread: 1 }));
});

it("marks a job's updates read when the job is opened", async () => {
  const { oem, job } = await createJobScenario('Processing');

  await renderApp({ credentials: oem.credentials, url: `/jobs/${job.id}` });

  // The organisation's approval remains unread.
  await waitFor(async () => expect(await getNotificationCounts(oem.client)).toEqual({ unread: 1 }));
});

it('saves a notification switch on the server', async () => {
  const oem = await createApprovedOem();
  await renderApp({ credentials: oem.credentials, url: '/profile/notifications' });

  fireEvent(await screen.findByLabelText('Job progress'), 'valueChange', false);

  await waitFor(async () =>
    expect(await getNotificationPreferences(oem.client)).toEqual({
      is_action_push_enabled: true,
      is_progress_push_enabled: false,
      is_account_push_enabled: true,
    }),
  );
});
