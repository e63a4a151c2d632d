import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJobDetail, createInMemoryApi } from '@/dev/in-memory-api';
import { pressButton } from '@/dev/testing/interactions';
import { buildDeliveredJob, renderJob } from '@/dev/testing/job-screens';

async function openReport() {
  const { services } = await renderJob('oem', buildDeliveredJob(), { path: '/report' });
  return { services, pdfView: await screen.findByLabelText(/^Report for DPF-/) };
}

it('saves the report to the device', async () => {
  const { services } = await openReport();

  pressButton('Save to device');

  await screen.findByText('Saved report.pdf');
  expect(services.sharing.savedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
});

it('shares the report', async () => {
  const { services } = await openReport();

  pressButton('Share');

  await waitFor(() => expect(services.sharing.sharedFiles).toMatchObject([{ name: 'report.pdf' }]));
});

it('still offers to share a PDF that it cannot show', async () => {
  const { pdfView } = await openReport();

  fireEvent(pdfView, 'error');

  expect(screen.getByText('Could not show this PDF')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

it('downloads the report on Retry after a failure', async () => {
  const api = createInMemoryApi();
  const removeStub = api.stubError('GET /jobs/:id/report', 500, 'error');
  await renderJob('oem', buildDeliveredJob(), { path: '/report', api });
  await screen.findByText('Could not download the report');

  removeStub();
  pressButton('Retry');

  expect(await screen.findByLabelText(/^Report for DPF-/)).toBeVisible();
});

it('downloads the report when the connection returns', async () => {
  const api = createInMemoryApi();
  const removeStub = api.stubError('GET /jobs/:id/report', 500, 'error');
  const { services } = await renderJob('oem', buildDeliveredJob(), { path: '/report', api });
  await screen.findByText('Could not download the report');
  act(() => services.network.setOnline(false));
  await screen.findByText('This report is not on your phone yet');

  removeStub();
  act(() => services.network.setOnline(true));

  expect(await screen.findByLabelText(/^Report for DPF-/)).toBeVisible();
});

it('says so when the job has no report', async () => {
  await renderJob('oem', buildJobDetail(), { path: '/report' });

  expect(await screen.findByText('No report yet')).toBeVisible();
});
