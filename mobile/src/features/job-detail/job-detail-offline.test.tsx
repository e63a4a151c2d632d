import type { JobDetail } from '@sootline/api-client';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildJobDetail, createInMemoryApi } from '@/dev/in-memory-api';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { buildCentreJob, buildPassedFilter, renderJob } from '@/dev/testing/job-screens';
import { renderApp } from '@/dev/testing/render-app';

const POLL_INTERVAL_MS = 10_000;

it.each<['oem' | 'staff', string[], Partial<JobDetail>]>([
  ['oem', ['Choose Centre'], { status: 'Approved', allowed_actions: ['select_centre'] }],
  [
    'oem',
    ['Close Ticket', 'Raise Issue'],
    { status: 'Delivered', allowed_actions: ['close', 'dispute'] },
  ],
  [
    'staff',
    ['Accept', 'Transfer', 'Reject'],
    { status: 'CentreSelected', allowed_actions: ['accept', 'transfer', 'reject'] },
  ],
  [
    'staff',
    ['Advance to Logistics'],
    { status: 'Accepted', allowed_actions: ['advance'], next_status: 'Logistics' },
  ],
])('disables the %s buttons %j offline, with the reason', async (role, names, overrides) => {
  const { services } = await renderJob(role, buildCentreJob(overrides));
  await screen.findByText('Timeline');

  await act(async () => services.network.setOnline(false));

  for (const name of names) expect(screen.getByRole('button', { name })).toBeDisabled();
  expect(screen.getByText('You need a connection to change this job.')).toBeVisible();
});

it('opens a job that is not on the phone once the connection returns', async () => {
  const api = createInMemoryApi();
  const job = buildJobDetail();
  api.jobs.push(job);
  const { services, restartApp } = await renderApp({ api, credentials: api.addUser() });
  await act(async () => services.network.setOnline(false));
  await restartApp(`/jobs/${job.id}`);
  await screen.findByText('This job is not on your phone');

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText('Waiting for approval')).toBeVisible();
});

it('polls the job every 10 seconds while the socket is down', async () => {
  // The app under test needs real timers, so the test runs the poll's callbacks itself.
  const intervalSpy = jest.spyOn(globalThis, 'setInterval');
  const job = buildJobDetail();
  await renderJob('oem', job);
  await screen.findByText('Waiting for approval');
  job.status = 'Approved';

  for (const [callback, intervalMs] of [...intervalSpy.mock.calls]) {
    if (intervalMs === POLL_INTERVAL_MS) callback();
  }

  const waitOptions = { timeout: POLL_INTERVAL_MS / 2 };
  expect(await screen.findByText('Choose a cleaning centre', {}, waitOptions)).toBeVisible();
});

it('holds the report and the next stage while QC is queued', async () => {
  const filter = buildPassedFilter({ is_editable: true });
  const { api } = await renderJob(
    'staff',
    buildCentreJob({
      status: 'Processing',
      allowed_actions: ['advance'],
      next_status: 'QualityCheck',
      can_edit_qc: true,
      filters: [filter],
      missing_requirements: [{ code: 'missing_report', filter_id: null, serial: null }],
    }),
  );
  api.stubResponse('PATCH /jobs/:id/filters/:id', () => new Promise(() => {}));
  fireEvent.press(await screen.findByText(filter.serial));
  await screen.findByLabelText('Weight after');
  fillFields({ 'Weight after': '14.5' });

  pressButton('Save QC');

  await screen.findByText('0 of 2 done');
  expect(screen.getByText(/^Waiting to send/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Create report' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Advance to Quality check' })).toBeDisabled();
});
