import type { PaginatedVehicleList, Vehicle } from '@sootline/api-client';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildJobDetail, buildJobFilter, createInMemoryApi } from '@/dev/in-memory-api';
import { enterText, findAndPressButton } from '@/dev/testing/interactions';
import { fillJob, fillSerials, fillVehicle } from '@/dev/testing/new-job-actions';
import { takePhotos } from '@/dev/testing/photo-actions';
import { renderApp } from '@/dev/testing/render-app';

const closedJob = buildJobDetail({
  status: 'Closed',
  odometer_km: 200_000,
  filters: [buildJobFilter({ serial: 'AB-1001', type: 'SCR' })],
});

async function openNewJob(overrides: Partial<Vehicle> = {}, url = '/jobs/new') {
  const api = createInMemoryApi();
  api.jobs.push(closedJob);
  const vehicle = { ...closedJob, last_job_id: closedJob.id, last_submitted_at: '', ...overrides };
  api.stubResponse<PaginatedVehicleList>('GET /vehicles', () => ({
    results: [vehicle],
    next: null,
  }));
  return { api, ...(await renderApp({ api, credentials: api.addUser(), url })) };
}

describe('a suggestion', () => {
  it('leaves typed serials as they are', async () => {
    await openNewJob();
    await fillSerials(['ZZ-9001']);

    await findAndPressButton(/MH 12 QW 4821/);

    expect(await screen.findByDisplayValue('Signa 4825')).toBeOnTheScreen();
    expect(screen.getByLabelText('Filter 1 serial')).toHaveDisplayValue('ZZ-9001');
  });

  it('asks for engine hours when the machine has no odometer', async () => {
    await openNewJob({ odometer_km: 0, engine_hours: 6400 });

    await findAndPressButton(/MH 12 QW 4821/);

    expect(await screen.findByText('Last time: 6,400')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Odometer')).toBeNull();
  });

  it('is hidden when the typed registration differs', async () => {
    await openNewJob();
    await screen.findByText('MH 12 QW 4821');

    await enterText('Registration', 'KA');

    expect(screen.queryByText('MH 12 QW 4821')).toBeNull();
  });

  it('matches the typed registration offline', async () => {
    const { services } = await openNewJob();
    await screen.findByText('MH 12 QW 4821');
    await act(async () => services.network.setOnline(false));

    await enterText('Registration', 'mh12-qw');

    expect(screen.getByText('MH 12 QW 4821')).toBeOnTheScreen();
  });
});

describe('an odometer below the last reading', () => {
  async function submitLowReading() {
    const { api } = await openNewJob();
    await fillJob({ registration: 'mh12qw4821' });
    await findAndPressButton('Done');
    await screen.findByRole('button', { name: 'Edit vehicle' });
    await findAndPressButton('Submit');
    await screen.findByText(/You entered 1,84,200 km, but .* had 2,00,000 km/);
    return api;
  }

  it('is sent once confirmed', async () => {
    const api = await submitLowReading();

    await findAndPressButton('Yes, submit');

    await waitFor(() => expect(api.jobs[0]?.odometer_km).toBe(184_200));
  });

  it('can be corrected instead', async () => {
    const api = await submitLowReading();

    await findAndPressButton('Correct it');

    expect(await screen.findByLabelText('Odometer')).toHaveProp(
      'accessibilityHint',
      'Lower than last time.',
    );
    expect(api.listRequests('POST /jobs')).toEqual([]);
  });
});

it.each([
  [{ qc_pass: true }, /^Cleaned 2 times, last on 8 Jan/],
  [{ qc_pass: false }, /^Failed its last check, on 8 Jan/],
])('a filter from another vehicle with %j shows %s', async (overrides, expectedText) => {
  const { api } = await openNewJob();
  const record = {
    vehicle_registration: 'KA 51 AF 7710',
    cleaning_count: 2,
    last_delivered_at: '2027-01-08T12:00:00Z',
    cleanings: [{ odometer_km: 100_000 }],
    ...overrides,
  };
  api.stubResponse('GET /filters/:serial', () => ({ records: [record] }));
  await fillVehicle();

  await fillSerials(['AB-2002']);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('Send again submits a new job with the vehicle and filters of the closed one', async () => {
  const { api } = await openNewJob({}, `/jobs/new?jobId=${closedJob.id}`);
  await enterText('Odometer', '2,60,000');
  await takePhotos(1);

  await findAndPressButton('Submit');

  await waitFor(() => expect(api.jobs).toHaveLength(2));
  expect(api.jobs[0]).toMatchObject({
    vehicle_registration: 'MH 12 QW 4821',
    odometer_km: 260_000,
    filters: [{ serial: 'AB-1001', type: 'SCR' }],
  });
  expect(api.jobs[0]?.filters[0]?.id).not.toBe(closedJob.filters[0]?.id);
});
