import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCentre, buildStaffMe, createInMemoryApi } from '@/dev/in-memory-api';
import { renderApp } from '@/dev/testing/render-app';

const EMPTY_TOTALS = {
  delivered_job_count: 0,
  turnaround_days: null,
  dispute_count: 0,
  filter_count: 0,
  passed_count: 0,
  pass_rate_percent: null,
  first_round_pass_rate_percent: null,
  back_pressure_reduction_percent: null,
};

async function openCentre(totals = {}) {
  const api = createInMemoryApi();
  api.stubResponse('GET /centres/:id', () => buildCentre({ open_job_count: 4 }));
  api.stubResponse('GET /analytics', () => ({
    job_count: 0,
    totals: { ...EMPTY_TOTALS, ...totals },
    stages: [],
    failure_reasons: [],
  }));
  const credentials = api.addUser(buildStaffMe({ role: 'centre_manager' }));
  await renderApp({ api, credentials, url: '/centre' });
  await screen.findByText('jobs submitted');
  return api;
}

it('explains that results are absent when no job was delivered', async () => {
  await openCentre();

  expect(screen.getByText(/^No job was delivered/)).toBeOnTheScreen();
  expect(screen.queryByText('pass rate')).toBeNull();
});

it('shows no percentage when there is no data', async () => {
  await openCentre({ delivered_job_count: 1 });

  expect(screen.getAllByText('No data')).toHaveLength(4);
  expect(screen.queryByText(/%/)).toBeNull();
});

it('shows 0% when every filter failed', async () => {
  await openCentre({ delivered_job_count: 1, filter_count: 2, pass_rate_percent: 0 });

  expect(screen.getByText('0%')).toBeOnTheScreen();
});

it('requests the figures of the selected period', async () => {
  const api = await openCentre();

  fireEvent.press(screen.getByRole('tab', { name: 'All time' }));

  await waitFor(() =>
    expect(api.listRequests('GET /analytics').at(-1).query.date_from).toBeUndefined(),
  );
});

it('leaves intake on when the pause fails', async () => {
  const api = await openCentre();
  api.stubError('POST /centres/:id/intake', 503, 'error');

  fireEvent(screen.getByRole('switch'), 'valueChange', false);

  await screen.findByText(/^Sootline has a problem/);
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
});
