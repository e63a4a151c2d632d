import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildCentreJob, renderJob } from '@/dev/testing/job-screens';

/** Open an Accepted job, then move it to Processing on the server without an event. */
async function openStaleJob() {
  const job = buildCentreJob({ status: 'Accepted' });
  const { api, services } = await renderJob('oem', job);
  await screen.findByText('The centre accepted the job');
  job.status = 'Processing';
  return { api, services, job };
}

const NEW_STATUS_TEXT = 'Cleaning is under way';

function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it('refetches a job on its event', async () => {
  const { services, job } = await openStaleJob();

  act(() => services.socketServer.sendEvent({ type: 'job.changed', job_id: job.id }));
  await advanceTime(100);

  expect(screen.getByText(NEW_STATUS_TEXT)).toBeVisible();
});

it('refetches when the socket connects', async () => {
  const { services } = await openStaleJob();

  act(() => services.socketServer.sendEvent({ type: 'connection.ready' }));
  await advanceTime(100);

  expect(screen.getByText(NEW_STATUS_TEXT)).toBeVisible();
});

it('refetches on return to the foreground', async () => {
  AppState.addEventListener.mockClear();
  await openStaleJob();
  const setAppState = (state) =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));

  act(() => setAppState('background'));
  act(() => setAppState('active'));
  await advanceTime(100);

  expect(screen.getByText(NEW_STATUS_TEXT)).toBeVisible();
});

it('polls an open job every 10 seconds while the socket is down', async () => {
  await openStaleJob();

  await advanceTime(10_100);

  expect(screen.getByText(NEW_STATUS_TEXT)).toBeVisible();
});

it('does not poll while the socket is connected', async () => {
  const { api, services, job } = await openStaleJob();
  act(() => services.socketServer.sendEvent({ type: 'connection.ready' }));
  await advanceTime(100);
  const requestCount = api.listRequests(`GET /jobs/${job.id}`).length;

  await advanceTime(15_000);

  expect(api.listRequests(`GET /jobs/${job.id}`)).toHaveLength(requestCount);
});
