import type { JobDetail } from '@sootline/api-client';
import { screen, userEvent } from '@testing-library/react-native';

import { buildCentre, buildJobDetail, buildStaffMe, createInMemoryApi } from '@/dev/in-memory-api';
import { renderApp } from '@/dev/testing/render-app';

async function openQueue(...jobOverrides: Partial<JobDetail>[]) {
  const api = createInMemoryApi();
  api.jobs.push(...jobOverrides.map((job) => buildJobDetail({ centre: buildCentre(), ...job })));
  await renderApp({ api, credentials: api.addUser(buildStaffMe()) });
}

async function selectTab(name: RegExp) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

test('an empty queue says where jobs come from', async () => {
  await openQueue();

  expect(await screen.findByText(/when a customer chooses your centre/)).toBeOnTheScreen();
});

test('an incoming card names the customer', async () => {
  await openQueue({ status: 'CentreSelected' });

  expect(await screen.findByText('Deccan Motors Pvt Ltd · 1 filter')).toBeOnTheScreen();
});

test('the tabs count incoming jobs and jobs in progress', async () => {
  await openQueue({ status: 'CentreSelected' }, { status: 'Logistics' }, { status: 'Processing' });

  expect(await screen.findByRole('tab', { name: 'Incoming 1' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'In progress 2' })).toBeOnTheScreen();
});

test('a job in progress shows its time in the stage', async () => {
  const fourHoursAgo = new Date(Date.now() - 4 * 3_600_000).toISOString();
  await openQueue({ status: 'Processing', status_changed_at: fourHoursAgo });

  await selectTab(/In progress/);

  expect(await screen.findByText('4 hr in this stage')).toBeOnTheScreen();
});

test('a card marks a vehicle that is off road', async () => {
  await openQueue({ status: 'CentreSelected', is_vehicle_off_road: true });

  expect(await screen.findByText('Vehicle off road')).toBeOnTheScreen();
});

test('a card counts the days since the promised date', async () => {
  const promisedDate = new Date(Date.now() - 48 * 3_600_000).toLocaleDateString('sv', {
    timeZone: 'Asia/Kolkata',
  });
  await openQueue({ status: 'Processing', promised_date: promisedDate, is_overdue: true });

  await selectTab(/In progress/);

  expect(await screen.findByText('2 days overdue')).toBeOnTheScreen();
});

test.each([
  [2, 'Enter QC for 2 filters'],
  [0, 'Get it ready for delivery'],
])('a quality check with %d filters left says "%s"', async (pendingQcCount, expectedText) => {
  await openQueue({ status: 'QualityCheck', pending_qc_count: pendingQcCount });

  await selectTab(/In progress/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the Done tab lists closed jobs', async () => {
  await openQueue({ status: 'Closed', vehicle_registration: 'KA 51 AF 7710' });

  await selectTab(/Done/);

  expect(await screen.findByText('KA 51 AF 7710')).toBeOnTheScreen();
});
