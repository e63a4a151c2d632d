import type { JobDetail, Me } from '@sootline/api-client';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildMe, createInMemoryApi } from '@/dev/in-memory-api';
import { createDeferred } from '@/dev/testing/deferred';
import { enterText, findAndPressButton, pressButton } from '@/dev/testing/interactions';
import { buildDeliveredJob, renderJob } from '@/dev/testing/job-screens';
import { renderApp } from '@/dev/testing/render-app';

it('leaves another screen open when a save finishes after its form was closed', async () => {
  const api = createInMemoryApi();
  const user = buildMe();
  const response = createDeferred<Me>();
  api.stubResponse('PATCH /me', () => response.promise);
  await renderApp({ api, credentials: api.addUser(user), url: '/profile' });
  await findAndPressButton('Edit contact details');
  await enterText('Your name', 'Asha Rao');
  pressButton('Save');
  await screen.findByRole('button', { name: 'Save', busy: true });
  pressButton('Back');
  await findAndPressButton('Change password');

  response.resolve(Object.assign(user, { name: 'Asha Rao' }));

  await screen.findByText('Contact details saved');
  expect(screen.getByLabelText('Current password')).toBeVisible();
});

it('closes a form that was covered while it was sent once it is uncovered', async () => {
  const job = buildDeliveredJob();
  const { api } = await renderJob('oem', job);
  const response = createDeferred<JobDetail>();
  api.stubResponse('POST /jobs/:id/dispute', () => response.promise);
  await findAndPressButton('Raise Issue');
  await enterText('What is wrong?', 'The lamp is on again.');
  pressButton('Send Issue');
  await waitFor(() => expect(api.listRequests('POST /jobs/:id/dispute')).toHaveLength(1));
  act(() => router.push('/language'));
  response.resolve(Object.assign(job, { status: 'Disputed', allowed_actions: [] }));
  await screen.findByText('Your issue is with the centre', { includeHiddenElements: true });
  expect(screen.getByRole('heading', { name: 'Language' })).toBeVisible();

  pressButton('Back');

  expect(await screen.findByText('Your issue is with the centre')).toBeVisible();
});
