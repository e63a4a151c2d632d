import type { Page } from '@playwright/test';

import { stallRequests } from '../support/network';

/** Limit the download rate, so that a small export shows its progress. */
export async function throttleDownloads(page: Page, bytesPerSecond: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: bytesPerSecond,
    uploadThroughput: -1,
  });
}

/** Leave the socket unanswered, so that the page learns of changes only by polling. */
export async function blockLiveUpdates(page: Page) {
  await page.routeWebSocket('**/ws', () => undefined);
}

/** Fake a long Excel export, of which the server has written half of the rows. */
export async function stallWorkbookHalfway(page: Page) {
  const size = { row_count: 180_000, estimated_csv_bytes: 1, estimated_xlsx_bytes: 1 };
  await page.route('**/api/exports/history-size*', (route) => route.fulfill({ json: size }));
  await page.route('**/api/exports/progress/*', (route) =>
    route.fulfill({ json: { written_row_count: size.row_count / 2 } }),
  );
  await stallRequests(page, '**/api/exports/history.xlsx*');
}
