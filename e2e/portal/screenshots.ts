import type { Page } from '@playwright/test';

import { saveScreenshot } from '../support/screenshots';
import { waitUntilLoaded } from './fixtures';
import { TABLET_VIEWPORT } from './viewports';

/** The menu's pages, other than Job approvals. Each name is also the page's path. */
export const PAGE_NAMES = [
  'accounts',
  'jobs',
  'filters',
  'centres',
  'employees',
  'roles',
  'analytics',
  'audit-log',
];

export async function saveWholePage(page: Page, name: string) {
  await waitUntilLoaded(page);
  const height = await page.locator('html').evaluate((element) => element.scrollHeight);
  await saveScreenshot(page, `portal/${name}`, { height });
}

export async function saveBothWidths(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  await saveWholePage(page, name);
  await page.setViewportSize(TABLET_VIEWPORT);
  await saveWholePage(page, `${name}-768`);
  await page.setViewportSize(viewport);
}
