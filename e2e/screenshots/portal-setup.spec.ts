import type { Page } from '@playwright/test';

import { expect, test } from '../portal/fixtures';
import { saveBothWidths, saveWholePage } from '../portal/screenshots';

const EMPTY_LIST = { results: [], next: null };

function fakeResponse(page: Page, url: string, json: object) {
  return page.route(url, (route) => route.fulfill({ json }));
}

test.beforeEach(async ({ page }) => {
  await fakeResponse(page, '**/api/roles', EMPTY_LIST);
  await fakeResponse(page, '**/api/jobs?*', EMPTY_LIST);
  await fakeResponse(page, '**/api/*/counts', { awaiting_approval: 0, pending: 0 });
});

test('portal without a centre', async ({ page, openPortal }) => {
  await fakeResponse(page, '**/api/centres?*', EMPTY_LIST);
  await openPortal('/');
  await expect(page.getByRole('link', { name: 'Add a centre' })).toBeVisible();
  await saveBothWidths(page, 'setup-centre');
});

test('portal without staff', async ({ page, openPortal }) => {
  await openPortal('/centres?search=Hosur Filter Works');
  await expect(page.getByRole('link', { name: 'Add staff' })).toBeVisible();
  await saveWholePage(page, 'setup-staff');
});
