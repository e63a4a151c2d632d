import type { Page } from '@playwright/test';

import { findSeriousViolations } from './accessibility';
import { expect, test, waitUntilLoaded } from './fixtures';
import { TABLET_VIEWPORT, ZOOMED_VIEWPORT } from './viewports';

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

/** The `page` fixture runs axe again on the final state, which is the tablet's. */
async function checkAllWidths(page: Page, text: string) {
  await expect(page.getByRole('main')).toContainText(text);
  await waitUntilLoaded(page);
  expect(await findSeriousViolations(page)).toEqual([]);

  for (const viewport of [ZOOMED_VIEWPORT, TABLET_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', viewport.width);
  }
}

for (const { path, text } of PAGES) {
  test(`${path} is accessible at 1280 and 768 px, and fits 200% zoom`, async ({
    page,
    openPortal,
  }) => {
    await openPortal(path);

    await checkAllWidths(page, text);
  });
}

for (const { listPath, text } of ROW_PAGES) {
  test(`a row's page from ${listPath} is accessible and fits each width`, async ({
    page,
    openPortal,
  }) => {
    await openPortal(listPath);

    await page.getByRole('table').getByRole('link').first().click();

    await checkAllWidths(page, text);
  });
}
