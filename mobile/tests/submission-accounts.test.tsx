import { listJobs, revokeRefreshToken } from '@sootline/api-client';
import { createAnonymousClient, createApprovedOem } from '@sootline/test-support';
import type { Account } from '@sootline/test-support';
import { act, screen } from '@testing-library/react-native';

import { signOutFromProfile, submitSignIn } from '@/dev/testing/account-actions';
import { enterText, findAndPressButton } from '@/dev/testing/interactions';
import { submitNewJob } from '@/dev/testing/new-job-actions';
import { renderApp } from '@/dev/testing/render-app';
import { createSessionStorage } from '@/stores/session/session-storage';

async function listRegistrations({ client }: Account) {
  return (await listJobs(client)).results.map((job) => job.vehicle_registration);
}

async function queueJobOffline() {
  const oem = await createApprovedOem();
  const app = await renderApp({ credentials: oem.credentials });
  await screen.findByText('No jobs yet');
  act(() => app.services.network.setOnline(false));
  await submitNewJob({ registration: 'MH 12 RT 2204' });
  return { ...app, oem };
}

test('a job queued when the session expires is sent after the next sign-in', async () => {
  const { oem, services, restartApp } = await queueJobOffline();
  const sessionStorage = createSessionStorage(services.storage);
  const { tokens, user } = (await sessionStorage.load())!;
  await revokeRefreshToken(createAnonymousClient(), tokens.refresh);
  await sessionStorage.save({ user, tokens: { ...tokens, access: 'expired' } });
  await restartApp();
  act(() => services.network.setOnline(true));
  await screen.findByText('You have been signed out');

  await submitSignIn(oem.credentials);

  await screen.findByText('Submitted');
  expect(await listRegistrations(oem)).toEqual(['MH 12 RT 2204']);
});

describe('after an offline sign-out with a queued job and a draft', () => {
  async function switchToOtherAccount() {
    const otherOem = await createApprovedOem();
    const { oem, services } = await queueJobOffline();
    await findAndPressButton('New Job');
    await enterText('Registration', 'KA 51 AF 7710');
    await findAndPressButton('Back');
    await signOutFromProfile('Sign out anyway');
    act(() => services.network.setOnline(true));
    await submitSignIn(otherOem.credentials);
    await screen.findByText('No jobs yet');
    return { oem, otherOem };
  }

  test('another person sees and sends neither', async () => {
    const { oem, otherOem } = await switchToOtherAccount();
    expect(screen.queryByText(/MH 12 RT 2204|KA 51 AF 7710/)).toBeNull();

    await findAndPressButton('New Job');

    expect(await screen.findByLabelText('Registration')).toHaveDisplayValue('');
    expect(await listRegistrations(otherOem)).toEqual([]);
    expect(await listRegistrations(oem)).toEqual([]);
  });

  test('the first person gets both back', async () => {
    const { oem } = await switchToOtherAccount();
    await signOutFromProfile();

    await submitSignIn(oem.credentials);

    await screen.findByText('Submitted');
    expect(screen.getByText('KA 51 AF 7710')).toBeOnTheScreen();
    expect(await listRegistrations(oem)).toEqual(['MH 12 RT 2204']);
  });
});
