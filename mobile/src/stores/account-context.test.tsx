import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildCentre,
  buildJobDetail,
  buildMe,
  buildStaffMe,
  createInMemoryApi,
  createSampleId,
} from '@/dev/in-memory-api';
import { renderApp } from '@/dev/testing/render-app';
import { readStoredCache, waitForStoredCache } from '@/dev/testing/stored-cache';

const NOTES = 'The lamp came on near Satara.';

async function cacheJob(user = buildMe()) {
  const api = createInMemoryApi();
  const job = buildJobDetail({ status: 'CentreSelected', centre: buildCentre(), notes: NOTES });
  api.jobs.push(job);
  const app = await renderApp({ api, credentials: api.addUser(user) });
  fireEvent.press(await screen.findByText(job.ticket_number));
  await waitForStoredCache(app.services.storage, NOTES);
  return { ...app, api, job };
}

function stallJobRequests(api) {
  api.stubResponse('GET /jobs', () => new Promise(() => {}));
  api.stubResponse('GET /jobs/:id', () => new Promise(() => {}));
}

it('shows the list on a cold start before any response', async () => {
  const { api, job, restartApp } = await cacheJob();
  stallJobRequests(api);

  await restartApp();

  expect(await screen.findByText(job.ticket_number)).toBeVisible();
});

it('shows an opened job on an offline cold start, with the time of its last sync', async () => {
  const { job, services, restartApp } = await cacheJob();
  act(() => services.network.setOnline(false));

  await restartApp(`/jobs/${job.id}`);

  expect(await screen.findByText(NOTES)).toBeVisible();
  expect(screen.getByRole('status')).toHaveTextContent(
    /You are offline.*Last synced \d+:\d\d [ap]m/,
  );
});

it('shows the banner without a time on Sign-in, until the phone is back online', async () => {
  const { services } = await renderApp({ api: createInMemoryApi() });

  act(() => services.network.setOnline(false));
  expect(screen.getByRole('status')).toHaveTextContent(/You are offline$/);

  act(() => services.network.setOnline(true));
  expect(screen.queryByRole('status')).toBeNull();
});

it('evicts a job after a 404', async () => {
  const { api, job, services } = await cacheJob();
  api.jobs.pop();

  act(() => services.socketServer.sendEvent({ type: 'job.changed', job_id: job.id }));

  await waitFor(() => expect(readStoredCache(services.storage)).not.toContain(job.ticket_number));
});

it("evicts the former centre's jobs when a staff member is moved", async () => {
  const user = buildStaffMe();
  const { api, job, services } = await cacheJob(user);
  stallJobRequests(api);
  api.stubResponse('GET /me', () => ({ ...user, centre: buildCentre({ id: createSampleId() }) }));

  act(() => services.socketServer.sendEvent({ type: 'account.changed' }));

  await waitFor(() => expect(readStoredCache(services.storage)).not.toContain(job.ticket_number));
  expect(screen.queryByText(job.ticket_number, { includeHiddenElements: true })).toBeNull();
});
