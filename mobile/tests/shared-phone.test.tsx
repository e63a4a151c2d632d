import { createApprovedOem, createJobScenario, moveJobToStatus } from '@sootline/test-support';
import { act, screen } from '@testing-library/react-native';

import { signOutFromProfile, submitSignIn } from '@/dev/testing/account-actions';
import { createFakeServices } from '@/dev/testing/fake-services';
import { renderApp } from '@/dev/testing/render-app';
import { recordRequests } from '@/dev/testing/request-log';
import { listServerPushes } from '@/dev/testing/server-pushes';
import { readStoredCache, waitForStoredCache } from '@/dev/testing/stored-cache';

/** Sign in on a phone, cache a job, register for pushes, and sign out. */
async function signOutFirstUser({ isOnline }: { isOnline: boolean }) {
  const scenario = await createJobScenario('Accepted');
  const services = createFakeServices();
  const { waitForRequests } = recordRequests(services);
  const { restartApp } = await renderApp({ services, credentials: scenario.oem.credentials });
  await waitForRequests('POST /push-devices');
  await waitForStoredCache(services.storage, scenario.job.ticket_number);
  act(() => services.network.setOnline(isOnline));
  await signOutFromProfile();
  return { scenario, services, restartApp, waitForRequests };
}

describe.each([
  ['online', true],
  ['offline', false],
])('after a sign-out made %s', (_, isOnline) => {
  async function switchUser() {
    const nextOem = await createApprovedOem();
    const phone = await signOutFirstUser({ isOnline });
    act(() => phone.services.network.setOnline(true));
    await submitSignIn(nextOem.credentials);
    await screen.findByText('No jobs yet');
    return { ...phone, nextOem };
  }

  it("leaves the next person none of the first one's cached jobs", async () => {
    const { scenario, services } = await switchUser();

    expect(screen.queryByText(scenario.job.ticket_number)).toBeNull();
    expect(readStoredCache(services.storage)).not.toContain(scenario.job.ticket_number);
  });

  it("sends the phone the next person's pushes, and none of the first one's", async () => {
    const { scenario, services, nextOem, waitForRequests } = await switchUser();
    await waitForRequests('POST /push-devices', 2);

    await moveJobToStatus(scenario, 'Logistics');
    await createJobScenario('Approved', { oem: nextOem });

    expect(listServerPushes(services.push.token)).toMatchObject([
      { recipient_id: nextOem.user.id, kind: 'job_approved' },
    ]);
  });
});

it('ends the pushes of an offline sign-out at the next launch, with nobody signed in', async () => {
  const { scenario, services, restartApp, waitForRequests } = await signOutFirstUser({
    isOnline: false,
  });
  await restartApp();

  act(() => services.network.setOnline(true));
  await waitForRequests('DELETE /push-devices');
  await moveJobToStatus(scenario, 'Logistics');

  expect(listServerPushes(services.push.token)).toEqual([]);
});
