import type { City, JobDetail, PaginatedCentreList, PickupDefaults } from '@sootline/api-client';
import { act, screen, userEvent } from '@testing-library/react-native';

import {
  buildCentre,
  buildJobDetail,
  createInMemoryApi,
  type InMemoryApi,
} from '@/dev/in-memory-api';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

const location = { latitude: 19.88, longitude: 75.34 };
const largerCity: City = { id: 1, name: 'Aurangabad', state: 'Maharashtra', ...location };
const smallerCity: City = { id: 2, name: 'Aurangabad', state: 'Bihar', ...location };

const DEFAULTS_ROUTE = 'GET /jobs/:id/pickup-defaults';
const defaults: PickupDefaults = {
  address: 'Plot 14, MIDC Bhosari',
  contact_name: 'Asha Rao',
  contact_phone: '+919876543210',
  city: null,
};

let api: InMemoryApi;

beforeEach(() => {
  api = createInMemoryApi();
  api.centres.push(buildCentre());
  api.stubResponse(DEFAULTS_ROUTE, () => defaults);
});

function openChooseCentre(overrides: Partial<JobDetail> = {}) {
  const job = buildJobDetail({
    status: 'Approved',
    allowed_actions: ['select_centre'],
    ...overrides,
  });
  api.jobs.push(job);
  return renderApp({ api, credentials: api.addUser(), url: `/jobs/${job.id}/choose-centre` });
}

async function searchCities(cities: City[]) {
  const distancesByCityId: Record<string, number> = { 1: 198, 2: 1240 };
  api.stubResponse('GET /cities', () => ({ results: cities, next: null }));
  api.stubResponse<PaginatedCentreList>('GET /centres', ({ query }) => ({
    results: [buildCentre({ distance_km: distancesByCityId[String(query.city_id)] ?? null })],
    next: null,
  }));
  await openChooseCentre();
  await userEvent.paste(await screen.findByLabelText('Sending from'), 'aurangabad');
}

async function selectCentre() {
  await userEvent.press(await screen.findByRole('radio', { name: /Chakan Service Centre/ }));
}

function getSendButton() {
  return screen.getByRole('button', { name: 'Send to Chakan Service Centre' });
}

test('the button is disabled, with the reason, until a centre is selected', async () => {
  await openChooseCentre();

  expect(await screen.findByRole('button', { name: 'Send job' })).toBeDisabled();
  expect(screen.getByText('Choose a centre to continue.')).toBeOnTheScreen();
});

test('a centre shows its capacity status', async () => {
  api.centres.splice(0, 1, buildCentre({ capacity_status: 'busy' }));
  await openChooseCentre();

  expect(await screen.findByRole('radio')).toHaveTextContent(/Busy/);
});

test('a centre shows its usual turnaround and pass rate', async () => {
  api.centres.splice(0, 1, buildCentre({ usual_turnaround_days: 3, pass_rate_percent: 96.8 }));
  await openChooseCentre();

  expect(await screen.findByText('Usually 3 days · 97% pass')).toBeOnTheScreen();
});

test('an invalid pickup phone is named under its field', async () => {
  await openChooseCentre();
  await userEvent.press(await screen.findByText('Pickup from Plot 14, MIDC Bhosari'));
  fillFields({ 'Contact’s phone': '12345' });

  pressButton('Use these details');

  expect(await screen.findByText(/^Enter 10 digits/)).toBeOnTheScreen();
});

test('the job can be sent when the pickup defaults do not load', async () => {
  api.stubError(DEFAULTS_ROUTE, 500, 'error');
  await openChooseCentre();
  await screen.findByText(/Your pickup address did not load/);
  await selectCentre();

  await userEvent.press(getSendButton());

  expect(await screen.findByText('Sent to Chakan Service Centre')).toBeOnTheScreen();
});

test('a typed city gives distances from its best match', async () => {
  await searchCities([largerCity, smallerCity]);

  expect(await screen.findByText('198 km')).toBeOnTheScreen();
});

test('selecting another suggestion gives distances from it', async () => {
  await searchCities([largerCity, smallerCity]);

  await userEvent.press(await screen.findByRole('button', { name: 'Aurangabad, Bihar' }));

  expect(await screen.findByText('1,240 km')).toBeOnTheScreen();
});

test('an unknown city still lists the centres', async () => {
  await searchCities([]);

  expect(await screen.findByText(/We do not know this town/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Chakan Service Centre/ })).toBeOnTheScreen();
});

test('sending gives the job to the selected centre', async () => {
  await openChooseCentre();
  await selectCentre();

  await userEvent.press(getSendButton());

  expect(await screen.findByText('Sent to Chakan Service Centre')).toBeOnTheScreen();
  expect(api.jobs[0]).toMatchObject({ status: 'CentreSelected', centre: { id: buildCentre().id } });
});

test('a second press while sending makes no second request', async () => {
  api.stubResponse('POST /jobs/:id/select-centre', () => new Promise(() => {}));
  await openChooseCentre();
  await selectCentre();

  await userEvent.press(getSendButton());
  await userEvent.press(getSendButton());

  expect(api.listRequests('POST /jobs/:id/select-centre')).toHaveLength(1);
});

test('a centre that has stopped taking jobs is removed, with the reason', async () => {
  await openChooseCentre();
  await selectCentre();
  api.centres.length = 0;
  api.stubError('POST /jobs/:id/select-centre', 409, 'centre_unavailable');

  await userEvent.press(getSendButton());

  expect(await screen.findByText('No centre is taking jobs')).toBeOnTheScreen();
  expect(screen.getByText(/has stopped taking jobs/)).toBeOnTheScreen();
});

test('the button is disabled offline', async () => {
  const { services } = await openChooseCentre();
  await selectCentre();

  await act(async () => services.network.setOnline(false));

  expect(getSendButton()).toBeDisabled();
});

test('going offline replaces the error of an earlier attempt with the reason', async () => {
  const { services } = await openChooseCentre();
  await selectCentre();
  api.stubError('POST /jobs/:id/select-centre', 500, 'error');
  await userEvent.press(getSendButton());
  await screen.findByRole('alert');

  await act(async () => services.network.setOnline(false));

  expect(screen.getByText('You need a connection to send this job.')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('going offline replaces the failed state of the centres', async () => {
  api.stubError('GET /centres', 500, 'error');
  const { services } = await openChooseCentre();
  await screen.findByText('Centres did not load');

  await act(async () => services.network.setOnline(false));

  expect(screen.getByText(/not on your phone/)).toBeOnTheScreen();
  expect(screen.queryByText('Centres did not load')).toBeNull();
});

test('Retry loads the centres after a failure', async () => {
  const removeStub = api.stubError('GET /centres', 500, 'error');
  await openChooseCentre();
  await screen.findByText('Centres did not load');

  removeStub();
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('radio')).toBeOnTheScreen();
});

test('a job that already has a centre offers no centres', async () => {
  await openChooseCentre({ status: 'CentreSelected', allowed_actions: [] });

  expect(await screen.findByText(/Its status is “Centre selected”/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});
