import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildJobSummary, createInMemoryApi } from '@/dev/in-memory-api';
import { renderApp } from '@/dev/testing/render-app';
import { buildNotification } from '@/dev/testing/sample-notifications';

function advanceTime(milliseconds = 100) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function openTab(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime();
}

/** Open Jobs with `pageCount` loaded pages of one job each. The socket is down. */
async function openJobs(pageCount: number) {
  const api = createInMemoryApi();
  const jobs = Array.from({ length: pageCount }, () => buildJobSummary());
  api.stubResponse('GET /jobs', ({ query }) => {
    const index = Number(query.cursor ?? 0);
    return { results: [jobs[index]], next: index + 1 < pageCount ? String(index + 1) : null };
  });
  const { services } = await renderApp({ api, credentials: api.addUser() });
  await screen.findByText(jobs.at(-1).ticket_number);
  const initialCount = api.listRequests('GET /jobs').length;

  return {
    countNewRequests: () => api.listRequests('GET /jobs').length - initialCount,
    async sendJobEvent() {
      act(() => services.socketServer.sendEvent({ type: 'job.changed', job_id: jobs[0].id }));
      await advanceTime();
    },
  };
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it('refetches a hidden list of one page on an event, so that it is current offline', async () => {
  const { countNewRequests, sendJobEvent } = await openJobs(1);
  await openTab('Profile');

  await sendJobEvent();

  expect(countNewRequests()).toBe(1);
});

describe('a list of two pages', () => {
  it('refetches on an event while it is in front', async () => {
    const { countNewRequests, sendJobEvent } = await openJobs(2);

    await sendJobEvent();

    expect(countNewRequests()).toBe(2);
  });

  it('makes no request on an event while it is hidden', async () => {
    const { countNewRequests, sendJobEvent } = await openJobs(2);
    await openTab('Profile');

    await sendJobEvent();

    expect(countNewRequests()).toBe(0);
  });

  it('refetches once on its return after several events', async () => {
    const { countNewRequests, sendJobEvent } = await openJobs(2);
    await openTab('Profile');
    await sendJobEvent();
    await sendJobEvent();

    await openTab('Jobs');

    expect(countNewRequests()).toBe(2);
  });

  it('polls every 20 seconds while the socket is down', async () => {
    const { countNewRequests } = await openJobs(2);

    await advanceTime(25_000);

    expect(countNewRequests()).toBe(2);
  });
});

// Jobs also refetches on every focus, so it cannot show that the hook does.
it('shows a change to two hidden pages of Updates on their return', async () => {
  const api = createInMemoryApi();
  const firstPage = { results: [buildNotification()], next: '1' };
  const lastPage = { results: [buildNotification({}, { reason: 'Oldest' })], next: null };
  api.stubResponse('GET /notifications', ({ query }) => (query.cursor ? lastPage : firstPage));
  const { services } = await renderApp({ api, credentials: api.addUser(), url: '/updates' });
  await screen.findByText('Oldest');
  await openTab('Profile');
  firstPage.results = [buildNotification({}, { reason: 'Newest' }), ...firstPage.results];
  act(() => services.socketServer.sendEvent({ type: 'notifications.changed' }));

  await openTab('Updates');

  expect(await screen.findByText('Newest')).toBeOnTheScreen();
});
