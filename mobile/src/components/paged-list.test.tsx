import type { JobSummary, PaginatedJobSummaryList } from '@sootline/api-client';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildJobSummary, createInMemoryApi } from '@/dev/in-memory-api';
import { renderApp } from '@/dev/testing/render-app';

/** With this height, FlashList's average row height ends below 0 once the rows measure 0. */
const ROW_HEIGHT = 141;
let mockRowHeight: number;

// Under Jest every view measures 0 pt, so all rows would fit. FlashList's own jestSetup.js has these
// measurements, but also replaces FlashList with an export that the package lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: mockRowHeight }),
}));

beforeEach(() => {
  mockRowHeight = ROW_HEIGHT;
});

async function openList(initialJobs: JobSummary[]) {
  const api = createInMemoryApi();
  let results = initialJobs;
  api.stubResponse<PaginatedJobSummaryList>('GET /jobs', () => ({ results, next: null }));
  await renderApp({ api, credentials: api.addUser() });
  await screen.findByText(initialJobs[0].ticket_number);

  return {
    async replaceJobs(jobs: JobSummary[]) {
      results = jobs;
      await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    },
  };
}

test('a list of 1,000 jobs mounts only the cards near the viewport', async () => {
  const jobs = Array.from({ length: 1000 }, () => buildJobSummary());

  await openList(jobs);

  await screen.findByText(jobs[5].ticket_number);
  expect(screen.getAllByText(/^DPF-/).length).toBeLessThan(20);
});

test('a list that emptied on a hidden screen shows its next row', async () => {
  const [oldJob, newJob] = [buildJobSummary(), buildJobSummary()];
  const { replaceJobs } = await openList([oldJob]);
  mockRowHeight = 0;
  for (const status of ['Delivery', 'Disputed', 'Delivered'] as const) {
    await replaceJobs([{ ...oldJob, status }]);
    await screen.findByText(status);
  }
  await replaceJobs([]);
  await screen.findByText('No jobs yet');
  mockRowHeight = ROW_HEIGHT;

  await replaceJobs([newJob]);

  expect(await screen.findByText(newJob.ticket_number)).toBeOnTheScreen();
});
