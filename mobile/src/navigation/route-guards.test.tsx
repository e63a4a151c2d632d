import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildJobDetail,
  buildMe,
  buildOrganisation,
  buildStaffMe,
  createInMemoryApi,
} from '@/dev/in-memory-api';
import { signOutFromProfile, submitSignIn } from '@/dev/testing/account-actions';
import { renderApp } from '@/dev/testing/render-app';

async function openUrl(user, url, api = createInMemoryApi()) {
  return renderApp({ api, credentials: api.addUser(user), url });
}

it.each(['/', '/profile', '/jobs/new', '/unknown'])(
  'shows Sign-in at %s when signed out',
  async (url) => {
    await renderApp({ api: createInMemoryApi(), url });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  },
);

it.each(['/sign-in', '/unknown', '/jobs/1/transfer', '/jobs/1/filters/2'])(
  'shows Jobs to an OEM user at %s',
  async (url) => {
    await openUrl(buildMe(), url);

    expect(await screen.findByRole('tab', { name: 'Jobs', selected: true })).toBeOnTheScreen();
  },
);

it.each(['/jobs/new', '/jobs/1/choose-centre', '/jobs/1/raise-issue', '/profile/company'])(
  'shows Queue to staff at %s',
  async (url) => {
    await openUrl(buildStaffMe(), url);

    expect(await screen.findByRole('tab', { name: 'Queue', selected: true })).toBeOnTheScreen();
  },
);

it.each(['/jobs/new', '/profile'])(
  'shows Awaiting Approval to a pending user at %s',
  async (url) => {
    await openUrl(buildMe({ organisation: buildOrganisation({ status: 'Pending' }) }), url);

    expect(await screen.findByText('We are checking your details')).toBeOnTheScreen();
  },
);

it('goes back to Jobs from a job that a link opened', async () => {
  const api = createInMemoryApi();
  const job = buildJobDetail();
  api.jobs.push(job);
  await openUrl(buildMe(), `/jobs/${job.id}`, api);

  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('tab', { name: 'Jobs', selected: true })).toBeOnTheScreen();
});

it("shows the next person none of the earlier account's cached jobs", async () => {
  const api = createInMemoryApi();
  const job = buildJobDetail();
  api.jobs.push(job);
  await openUrl(buildMe(), '/', api);
  await screen.findByText(job.vehicle_registration);
  await signOutFromProfile();
  api.stubResponse('GET /jobs', () => new Promise(() => {}));

  await submitSignIn(api.addUser(buildMe({ email: 'next@narmada.example' })));

  await screen.findByRole('tab', { name: 'Jobs', selected: true });
  expect(screen.queryByText(job.vehicle_registration)).toBeNull();
});
