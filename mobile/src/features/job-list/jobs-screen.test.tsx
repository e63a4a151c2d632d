import type { JobDetail, PaginatedJobSummaryList } from '@sootline/api-client';
import { act, screen, userEvent } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { RefreshControl } from 'react-native';

import {
  buildJobDetail,
  buildJobSummary,
  buildMe,
  buildOrganisation,
  createInMemoryApi,
  type InMemoryApi,
} from '@/dev/in-memory-api';
import { renderApp } from '@/dev/testing/render-app';

let api: InMemoryApi;

beforeEach(() => {
  api = createInMemoryApi();
});

function addJob(overrides: Partial<JobDetail> = {}) {
  const job = buildJobDetail(overrides);
  api.jobs.push(job);
  return job;
}

async function openJobs() {
  await renderApp({ api, credentials: api.addUser() });
}

async function pullToRefresh() {
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

test('shows a skeleton while the jobs load', async () => {
  api.stubResponse('GET /jobs', () => new Promise(() => {}));
  await openJobs();

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('first use offers one New Job button', async () => {
  await openJobs();

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'New Job' })).toHaveLength(1);
});

test('an empty Active tab is not first use when closed jobs exist', async () => {
  addJob({ status: 'Closed' });
  await openJobs();

  expect(await screen.findByText('No active jobs')).toBeOnTheScreen();
});

test.each(['MH 12 QW 4821', 'Tata Signa 4825 · 1 filter', 'Centre selected', '12 min ago'])(
  'a card shows %s',
  async (expectedText) => {
    addJob({ status: 'CentreSelected', updated_at: new Date(Date.now() - 720_000).toISOString() });
    await openJobs();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test.each([
  ['Approved', 'Choose a centre'],
  ['Delivered', 'Check results and close'],
] as const)('a job in %s names the next action', async (status, expectedText) => {
  addJob({ status });
  await openJobs();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a card shows the time in a stage that has lasted over a day', async () => {
  addJob({ status_changed_at: subDays(new Date(), 3).toISOString() });
  await openJobs();

  expect(await screen.findByText('3 days in this stage')).toBeOnTheScreen();
});

test('the Active tab counts open jobs', async () => {
  addJob();
  addJob();
  addJob({ status: 'Closed' });
  await openJobs();

  expect(await screen.findByRole('tab', { name: 'Active 2' })).toBeSelected();
});

test('the Closed tab lists only closed jobs', async () => {
  const openJob = addJob();
  const closedJob = addJob({ status: 'Closed' });
  await openJobs();

  await userEvent.press(await screen.findByRole('tab', { name: 'Closed' }));

  expect(await screen.findByText(closedJob.ticket_number)).toBeOnTheScreen();
  expect(screen.queryByText(openJob.ticket_number)).toBeNull();
});

test('a search finds a job outside the selected tab', async () => {
  addJob();
  const closedJob = addJob({ status: 'Closed' });
  await openJobs();

  await userEvent.paste(await screen.findByRole('searchbox'), ` ${closedJob.ticket_number} `);

  expect(await screen.findByText(closedJob.ticket_number)).toBeOnTheScreen();
});

test('a search without a match offers the way back to the list', async () => {
  const job = addJob();
  await openJobs();
  await userEvent.paste(await screen.findByRole('searchbox'), 'ZZZ');

  await userEvent.press(await screen.findByRole('button', { name: 'Clear the search' }));

  expect(await screen.findByText(job.ticket_number)).toBeOnTheScreen();
});

test('Retry loads the jobs after a failure', async () => {
  const job = addJob();
  const removeStub = api.stubError('GET /jobs', 500, 'error');
  await openJobs();
  await screen.findByText('Jobs did not load');

  removeStub();
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(job.ticket_number)).toBeOnTheScreen();
});

test('pull to refresh shows a new job', async () => {
  await openJobs();
  await screen.findByText('No jobs yet');
  const job = addJob();

  await pullToRefresh();

  expect(await screen.findByText(job.ticket_number)).toBeOnTheScreen();
});

test('rows stay when a refresh fails', async () => {
  const job = addJob();
  await openJobs();
  await screen.findByText(job.ticket_number);
  api.stubError('GET /jobs', 500, 'error');

  await pullToRefresh();

  expect(await screen.findByText('This list may be out of date')).toBeOnTheScreen();
  expect(screen.getByText(job.ticket_number)).toBeOnTheScreen();
});

test('returning to the tab shows a job that was added meanwhile', async () => {
  await openJobs();
  await screen.findByText('No jobs yet');
  await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  const job = addJob();

  await userEvent.press(screen.getByRole('tab', { name: 'Jobs' }));

  expect(await screen.findByText(job.ticket_number)).toBeOnTheScreen();
});

test('reaching the end of the list loads the next page', async () => {
  const olderJob = buildJobSummary();
  api.stubResponse<PaginatedJobSummaryList>('GET /jobs', ({ query }) =>
    query.cursor === 'second-page'
      ? { results: [olderJob], next: null }
      : { results: [buildJobSummary()], next: 'second-page' },
  );
  await openJobs();

  expect(await screen.findByText(olderJob.ticket_number)).toBeOnTheScreen();
});

test('an organisation that awaits approval sees its jobs without New Job', async () => {
  const job = addJob();
  const user = buildMe({ organisation: buildOrganisation({ status: 'Pending' }) });
  await renderApp({ api, credentials: api.addUser(user), url: '/existing-jobs' });

  expect(await screen.findByText(job.ticket_number)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New Job' })).toBeNull();
});
