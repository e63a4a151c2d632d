import type { Page } from '@playwright/test';

import { findSeriousViolations } from './accessibility';
import { expect, test, waitUntilLoaded } from './fixtures';

// The searches select demo rows, which parallel tests neither change nor push off the first page.
const PAGES = [
  { path: '/job-approvals', text: 'waiting, oldest first' },
  { path: '/accounts', text: 'waiting, oldest first' },
  { path: '/jobs?search=KA 51 AF 7710', text: 'Deccan Motors' },
  { path: '/filters?search=KA 51 AF 7710', text: 'Deccan Motors' },
  { path: '/centres?search=Chakan', text: 'Chakan Service Centre' },
  { path: '/employees?search=Chakan', text: 'ravi@chakan.example' },
  { path: '/roles', text: 'What each role may do' },
  { path: '/analytics', text: 'accepted to delivered' },
  { path: '/audit-log?search=Chakan Service', text: 'Centre added' },
  { path: '/change-password', text: 'Current password' },
];

const ROW_PAGES = [
  { listPath: '/jobs?search=KA 51 AF 7710&status=Delivered', text: 'less back-pressure' },
  { listPath: '/filters?search=KA 51 AF 7710', text: 'Back-pressure at each cleaning' },
];

/** The `page` fixture runs axe again on the final state, which is the narrow one. */
async function checkBothWidths(page: Page, text: string) {
  await expect(page.getByRole('main')).toContainText(text);
  await waitUntilLoaded(page);
  expect(await findSeriousViolations(page)).toEqual([]);

  await page.setViewportSize({ width: 768, height: 1024 });

  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 768);
}

for (const { path, text } of PAGES) {
  test(`${path} is accessible at 1280 and 768 px`, async ({ page, openPortal }) => {
    await openPortal(path);

    await checkBothWidths(page, text);
  });
}

for (const { listPath, text } of ROW_PAGES) {
  test(`a row's page from ${listPath} is accessible at both widths`, async ({
    page,
    openPortal,
  }) => {
    await openPortal(listPath);

    await page.getByRole('table').getByRole('link').first().click();

    await checkBothWidths(page, text);
  });
}
