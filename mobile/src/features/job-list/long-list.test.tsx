import type { PaginatedJobSummaryList } from '@sootline/api-client';
import { screen } from '@testing-library/react-native';

import { buildJobSummary, createInMemoryApi } from '@/dev/in-memory-api';
import { renderApp } from '@/dev/testing/render-app';

// Under Jest every view measures 0 pt, so all rows would fit. FlashList's own jestSetup.js has these
// measurements, but also replaces FlashList with an export that the package lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 140 }),
}));

test('a list of 1,000 jobs mounts only the cards near the viewport', async () => {
  const api = createInMemoryApi();
  const results = Array.from({ length: 1000 }, () => buildJobSummary());
  api.stubResponse<PaginatedJobSummaryList>('GET /jobs', () => ({ results, next: null }));

  await renderApp({ api, credentials: api.addUser() });

  await screen.findByText(results[5].ticket_number);
  expect(screen.getAllByText(/^DPF-/).length).toBeLessThan(20);
});
