import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildCentre,
  buildJobReport,
  createInMemoryApi,
  createSampleId,
} from '@/dev/in-memory-api';
import { signOutFromProfile } from '@/dev/testing/account-actions';
import { buildDeliveredJob, renderJob } from '@/dev/testing/job-screens';
import { waitForStoredCache } from '@/dev/testing/stored-cache';

const PDF_BYTES = new TextEncoder().encode('%PDF-1.7');

function findPdfView() {
  return screen.findByLabelText(/^Report for DPF-/);
}

async function openReport(role: 'oem' | 'staff' = 'oem') {
  const api = createInMemoryApi();
  api.stubResponse('GET /jobs/:id/report', () => PDF_BYTES.buffer);
  const job = buildDeliveredJob({ report: buildJobReport({ size_bytes: PDF_BYTES.length }) });
  const app = await renderJob(role, job, { path: '/report', api });
  await findPdfView();
  return { ...app, job, url: `/jobs/${job.id}/report` };
}

it('opens a report offline after a restart when it was opened before', async () => {
  const { job, services, restartApp, url } = await openReport();
  await waitForStoredCache(services.storage, job.report.id);
  act(() => services.network.setOnline(false));

  await restartApp(url);

  expect(await findPdfView()).toBeVisible();
});

it('downloads a later revision', async () => {
  const { api, job, services } = await openReport();
  job.report = buildJobReport({ revision: 2, size_bytes: PDF_BYTES.length });

  act(() => services.socketServer.sendEvent({ type: 'job.changed', job_id: job.id }));

  await waitFor(() => expect(api.listRequests('GET /jobs/:id/report')).toHaveLength(2));
});

it('downloads the report again after the system has cleared the cache', async () => {
  const { api, services, restartApp, url } = await openReport();
  services.documents.contentByUri.clear();

  await restartApp(url);

  await findPdfView();
  expect(api.listRequests('GET /jobs/:id/report')).toHaveLength(2);
});

it("stores the report in its account's directory", async () => {
  const { api, services } = await openReport();

  expect([...services.documents.contentByUri.keys()]).toEqual([
    expect.stringContaining(`/${api.accounts[0].user.id}/`),
  ]);
});

it('deletes the report at sign-out', async () => {
  const { services } = await openReport();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  await signOutFromProfile();

  await waitFor(() => expect(services.documents.contentByUri.size).toBe(0));
});

it('deletes the report when the session expires', async () => {
  const { api, job, services } = await openReport();
  api.usersByToken.clear();

  act(() => services.socketServer.sendEvent({ type: 'job.changed', job_id: job.id }));

  await waitFor(() => expect(services.documents.contentByUri.size).toBe(0));
});

it('deletes the report when a staff member is moved to another centre', async () => {
  const { api, services } = await openReport('staff');
  const centre = buildCentre({ id: createSampleId() });
  api.stubResponse('GET /me', () => ({ ...api.accounts[0].user, centre }));
  api.jobs.pop();

  act(() => services.socketServer.sendEvent({ type: 'account.changed' }));

  await waitFor(() => expect(services.documents.contentByUri.size).toBe(0));
});
