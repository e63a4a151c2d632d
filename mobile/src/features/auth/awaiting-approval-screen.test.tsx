import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildJobDetail, buildMe, buildOrganisation, createInMemoryApi } from '@/dev/in-memory-api';
import { pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

const pendingOrganisation = buildOrganisation({ status: 'Pending' });
const rejectedOrganisation = buildOrganisation({
  status: 'Rejected',
  reject_reason: 'The GSTIN is cancelled.',
});

async function openAwaitingApproval(overrides, api = createInMemoryApi()) {
  const user = buildMe(overrides);
  const app = await renderApp({ api, credentials: api.addUser(user) });
  await screen.findByText('Company details');
  return { api, user, ...app };
}

it('shows no tabs', async () => {
  await openAwaitingApproval({ organisation: pendingOrganisation });

  expect(screen.queryByRole('tab')).toBeNull();
});

it('says that the review goes on after Check again', async () => {
  await openAwaitingApproval({ organisation: pendingOrganisation });

  pressButton('Check again');

  expect(await screen.findByText('Still under review')).toBeOnTheScreen();
});

it('opens Jobs when Check again finds the approval', async () => {
  const { api, user } = await openAwaitingApproval({ organisation: pendingOrganisation });
  api.stubResponse('GET /me', () => ({ ...user, organisation: buildOrganisation() }));

  pressButton('Check again');

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
});

it('refreshes the status when it opens', async () => {
  const { api, user, restartApp } = await openAwaitingApproval({
    organisation: pendingOrganisation,
  });
  api.stubResponse('GET /me', () => ({ ...user, organisation: rejectedOrganisation }));

  await restartApp();

  expect(await screen.findByText('The GSTIN is cancelled.')).toBeOnTheScreen();
});

it('reports a failed check', async () => {
  const { services } = await openAwaitingApproval({ organisation: pendingOrganisation });
  services.network.setOnline(false);

  pressButton('Check again');

  expect(await screen.findByText(/Could not reach Sootline/)).toBeOnTheScreen();
});

it('leaves a failed background check to the banner while offline', async () => {
  const { api, services } = await openAwaitingApproval({ organisation: pendingOrganisation });
  api.stubError('GET /me', 403, 'permission_denied');
  services.socketServer.sendEvent({ type: 'account.changed' });
  await screen.findByText(/not allowed/);

  act(() => services.network.setOnline(false));

  await screen.findByText('You are offline');
  expect(screen.queryByText(/not allowed/)).toBeNull();
});

it('offers resubmission to the owner only', async () => {
  await openAwaitingApproval({ organisation: rejectedOrganisation, is_owner: false });

  expect(screen.getByText(/Ask the account owner/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit and resubmit' })).toBeNull();
});

it('links to the jobs that the organisation already has', async () => {
  const api = createInMemoryApi();
  const job = buildJobDetail();
  api.jobs.push(job);
  await openAwaitingApproval({ organisation: pendingOrganisation }, api);

  fireEvent.press(await screen.findByText('Your jobs'));

  expect(await screen.findByText(job.vehicle_registration)).toBeOnTheScreen();
});
