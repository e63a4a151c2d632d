import { screen } from '@testing-library/react-native';

import { buildJobDetail, buildMe, buildStaffMe, createInMemoryApi } from '@/dev/in-memory-api';
import { pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';
import {
  buildFilterCleaning,
  buildFilterRecord,
  buildNextCleaning,
} from '@/dev/testing/sample-filters';

async function openHistory(records, user = buildMe()) {
  const api = createInMemoryApi();
  api.stubResponse('GET /filters/:id', () => ({ serial: 'AB-1234', records }));
  await renderApp({ api, credentials: api.addUser(user), url: '/filters/AB-1234' });
  await screen.findAllByText('Cleanings');
  return api;
}

it.each([
  [{}, 'Based on this filter’s last 2 intervals.'],
  [
    { basis: 'organisation_interval', unit: 'hours', interval: 4500 },
    'Based on the company’s interval of 4,500 hours.',
  ],
])('says what the estimate %j rests on', async (estimate, expected) => {
  await openHistory([buildFilterRecord({ next_cleaning: buildNextCleaning(estimate) })]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('gives no estimate without a basis', async () => {
  await openHistory([buildFilterRecord()]);

  expect(screen.getByText('No estimate yet')).toBeOnTheScreen();
});

describe('the chart', () => {
  const listBarLabels = () =>
    screen.getAllByRole('img', { name: /kPa/ }).map(({ props }) => props['aria-label']);

  it('starts with the oldest cleaning', async () => {
    const latestCleaning = buildFilterCleaning({ delivered_at: '2027-01-09T08:00:00Z' });
    await openHistory([buildFilterRecord({ cleanings: [latestCleaning, buildFilterCleaning()] })]);

    expect(listBarLabels()).toEqual([
      'Jun 2026: 18.4\u00a0kPa before, 4.2\u00a0kPa after',
      'Jan 2027: 18.4\u00a0kPa before, 4.2\u00a0kPa after',
    ]);
  });

  it('has no after value for a filter that was not cleaned', async () => {
    const cleanings = [buildFilterCleaning({ is_not_cleaned: true })];
    await openHistory([buildFilterRecord({ cleanings })]);

    expect(listBarLabels()).toEqual(['Jun 2026: 18.4\u00a0kPa, not cleaned']);
  });
});

describe('Send for cleaning', () => {
  it("starts a new job with the last job's vehicle", async () => {
    const job = buildJobDetail({ status: 'Closed' });
    const cleanings = [buildFilterCleaning({ job_id: job.id })];
    const api = await openHistory([buildFilterRecord({ cleanings })]);
    api.jobs.push(job);

    pressButton('Send for cleaning');

    expect(await screen.findByLabelText('Registration')).toHaveDisplayValue(
      job.vehicle_registration,
    );
  });

  it.each([
    ['for a failed filter', buildFilterRecord({ qc_pass: false }), buildMe()],
    ['to staff', buildFilterRecord(), buildStaffMe()],
  ])('is not offered %s', async (_, record, user) => {
    await openHistory([record], user);

    expect(screen.queryByRole('button', { name: 'Send for cleaning' })).toBeNull();
  });
});

it('shows engine hours for a machine without an odometer', async () => {
  const cleanings = [buildFilterCleaning({ odometer_km: 0, engine_hours: 5200 })];
  await openHistory([buildFilterRecord({ cleanings })]);

  expect(screen.getByText('21 Jun 2026 · 5,200 hours')).toBeOnTheScreen();
});

it("shows staff each organisation's record of a serial under its name", async () => {
  const otherRecord = buildFilterRecord({ organisation_id: 'other', organisation_name: 'Narmada' });
  await openHistory([buildFilterRecord(), otherRecord], buildStaffMe());

  expect(screen.getAllByRole('heading', { name: /Deccan|Narmada/ })).toHaveLength(2);
});
