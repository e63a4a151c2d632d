import type { Page } from '@playwright/test';

import { failRequests, stallRequests } from '../support/network';
import { expect, EXPECTED_CRASH, getButton, test, waitUntilLoaded } from './fixtures';

function openMenuItem(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
}

test('a page opens at its top', async ({ page, openPortal }) => {
  await openPortal('/audit-log');
  await waitUntilLoaded(page);
  await openMenuItem(page, 'Analytics');
  await page.getByText('Why filters failed').scrollIntoViewIfNeeded();

  await openMenuItem(page, 'Audit log');

  await expect(page.getByRole('heading', { name: 'Audit log' })).toBeInViewport();
});

test(
  'the menu still works after a page fails to load',
  EXPECTED_CRASH,
  async ({ page, openPortal }) => {
    await failRequests(page, /roles-page/);
    await openPortal('/roles');
    await expect(page.getByText('This page did not load')).toBeVisible();

    await openMenuItem(page, 'Centres');

    await expect(getButton(page, 'Add centre')).toBeVisible();
  },
);

test('a skeleton and a dialog are still when the admin prefers reduced motion', async ({
  page,
  openPortal,
}) => {
  await stallRequests(page, '**/api/jobs?*');
  await openPortal('/jobs');

  await getButton(page, 'Export').click();

  await expect(page.getByRole('dialog')).toHaveCSS('animation-name', 'none');
  const countAnimations = (main: Element) => main.getAnimations({ subtree: true }).length;
  await expect.poll(() => page.getByRole('main').evaluate(countAnimations)).toBe(0);
});
