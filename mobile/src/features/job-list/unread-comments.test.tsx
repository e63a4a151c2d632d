import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildJobDetail, createInMemoryApi } from '@/dev/in-memory-api';
import { renderApp } from '@/dev/testing/render-app';
import { waitForStoredCache } from '@/dev/testing/stored-cache';

/** Open Jobs with two jobs, of which the first has one unread comment. */
async function openJobs() {
  const api = createInMemoryApi();
  const job = buildJobDetail();
  api.jobs.push(job, buildJobDetail());
  const setUnreadCounts = (counts: Record<string, number>) =>
    api.stubResponse('GET /notifications/comment-counts', () => ({ unread_by_job_id: counts }));
  setUnreadCounts({ [job.id]: 1 });
  const app = await renderApp({ api, credentials: api.addUser() });
  await screen.findByText('1 new comment');
  return { ...app, job, setUnreadCounts };
}

test('only the card of the job with the unread comment counts it', async () => {
  const { job } = await openJobs();

  expect(screen.getByRole('button', { name: /new comment/ })).toHaveTextContent(job.ticket_number, {
    exact: false,
  });
});

test('a new comment is counted on its event', async () => {
  const { job, services, setUnreadCounts } = await openJobs();
  setUnreadCounts({ [job.id]: 2 });

  act(() => services.socketServer.sendEvent({ type: 'notifications.changed' }));

  expect(await screen.findByText('2 new comments')).toBeOnTheScreen();
});

test('the count goes when the comments are read on another device', async () => {
  const { services, setUnreadCounts } = await openJobs();
  setUnreadCounts({});

  act(() => services.socketServer.sendEvent({ type: 'notifications.changed' }));

  await waitFor(() => expect(screen.queryByText(/new comment/)).toBeNull());
});

test('pull to refresh updates the count', async () => {
  const { job, setUnreadCounts } = await openJobs();
  setUnreadCounts({ [job.id]: 2 });

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('2 new comments')).toBeOnTheScreen();
});

test('a cold start without a connection shows the saved count', async () => {
  const { job, services, restartApp } = await openJobs();
  await waitForStoredCache(services.storage, job.ticket_number);
  await waitForStoredCache(services.storage, 'unread_by_job_id');
  await act(async () => services.network.setOnline(false));

  await restartApp();

  expect(await screen.findByText('1 new comment')).toBeOnTheScreen();
});
