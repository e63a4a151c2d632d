import { act, screen } from '@testing-library/react-native';

import { createInMemoryApi } from '@/dev/in-memory-api';
import { pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

const EXPORT_ROUTE = 'GET /exports/history.xlsx';

async function openExport(rowCount) {
  const api = createInMemoryApi();
  api.stubResponse('GET /exports/history-size', () => ({
    row_count: rowCount,
    estimated_csv_bytes: 100,
    estimated_xlsx_bytes: 100,
  }));
  const app = await renderApp({ api, credentials: api.addUser(), url: '/export-history' });
  return { ...app, api };
}

it('shows progress until the export is cancelled', async () => {
  const { api } = await openExport(120_000);
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  api.stubResponse(EXPORT_ROUTE, () => response);
  pressButton('Export');
  await screen.findByRole('progressbar', { name: 'Exporting 1,20,000 rows' });

  pressButton('Cancel');
  sendResponse(new ArrayBuffer(1));

  expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('offers no file without rows', async () => {
  const { api } = await openExport(0);
  api.stubResponse(EXPORT_ROUTE, () => new ArrayBuffer(1));

  pressButton('Export');

  expect(await screen.findByText(/nothing to export/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

it('suggests CSV when Excel cannot hold the rows', async () => {
  const { api } = await openExport(2_000_000);
  api.stubError(EXPORT_ROUTE, 422, 'too_many_rows');

  pressButton('Export');

  expect(await screen.findByText(/Export it as CSV/)).toBeOnTheScreen();
});

it('is disabled offline, with the reason', async () => {
  const { services } = await openExport(1);

  await act(async () => services.network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to export.')).toBeOnTheScreen();
});
