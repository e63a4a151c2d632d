import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildJobDetail, buildJobFilter, createInMemoryApi } from '@/dev/in-memory-api';
import { findAndPressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';
import { waitForStoredCache } from '@/dev/testing/stored-cache';

async function openJobs() {
  const api = createInMemoryApi();
  const job = buildJobDetail({ filters: [buildJobFilter({ serial: 'AB-1234' })] });
  api.jobs.push(job, buildJobDetail({ vehicle_registration: 'KA 51 AF 7710' }));
  const { services, restartApp } = await renderApp({ api, credentials: api.addUser() });
  await screen.findByText(job.ticket_number);
  const setOnline = (isOnline: boolean) => act(async () => services.network.setOnline(isOnline));
  return { api, job, services, restartApp, setOnline };
}

async function searchOffline(text: string) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
  await screen.findByText(/saved on this phone/);
}

test('going offline replaces the failed refresh notice, and keeps the rows', async () => {
  const { api, job, setOnline } = await openJobs();
  api.stubError('GET /jobs', 400, 'invalid');
  await setOnline(false);
  await setOnline(true);
  await screen.findByText('This list may be out of date');

  await setOnline(false);

  expect(screen.queryByText('This list may be out of date')).toBeNull();
  expect(screen.getByText(job.ticket_number)).toBeOnTheScreen();
});

test('a cold start without a connection shows the saved rows and their time', async () => {
  const { job, services, restartApp, setOnline } = await openJobs();
  await waitForStoredCache(services.storage, job.ticket_number);
  await setOnline(false);

  await restartApp();

  expect(await screen.findByText(job.ticket_number)).toBeOnTheScreen();
  expect(screen.getByText(/^Last synced/)).toBeOnTheScreen();
});

test('a cold start shows the saved rows before any response', async () => {
  const { job, services, restartApp } = await openJobs();
  await waitForStoredCache(services.storage, job.ticket_number);
  services.httpAdapter = () => new Promise(() => {});

  await restartApp();

  expect(await screen.findByText(job.ticket_number)).toBeOnTheScreen();
});

test('a list that was never loaded waits for the connection', async () => {
  const { job, setOnline } = await openJobs();
  await setOnline(false);
  fireEvent.press(screen.getByRole('tab', { name: 'All' }));
  await screen.findByText('This is not on your phone');

  await setOnline(true);

  expect(await screen.findByText(job.ticket_number)).toBeOnTheScreen();
});

test('an offline search finds a saved job by its registration', async () => {
  const { job, setOnline } = await openJobs();
  await setOnline(false);

  await searchOffline('ka-51af');

  expect(screen.getByText('KA 51 AF 7710')).toBeOnTheScreen();
  expect(screen.queryByText(job.ticket_number)).toBeNull();
});

test('an offline search finds a job that was opened by its serial', async () => {
  const { job, setOnline } = await openJobs();
  await findAndPressButton(/MH 12 QW 4821/);
  await screen.findAllByText(/AB-1234/);
  await findAndPressButton('Back');
  await setOnline(false);

  await searchOffline('ab1234');

  expect(screen.getByText(job.ticket_number)).toBeOnTheScreen();
});

test('an offline search without a match says that it covered saved jobs only', async () => {
  const { setOnline } = await openJobs();
  await setOnline(false);

  await searchOffline('ZZ 99');

  expect(screen.getByText(/Connect to search all jobs/)).toBeOnTheScreen();
});
