import { expect, FAILED_REQUEST, getButton, test, waitUntilLoaded } from '../portal/fixtures';
import { TABLET_VIEWPORT } from '../portal/viewports';
import { failRequests, stallRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';

const TABLE_PAGES = [
  { name: 'job-approvals', listUrl: '**/api/jobs?*' },
  { name: 'accounts', listUrl: '**/api/organisations?*' },
  { name: 'centres', listUrl: '**/api/centres?*' },
  { name: 'employees', listUrl: '**/api/employees?*' },
  { name: 'jobs', listUrl: '**/api/jobs?*' },
  { name: 'filters', listUrl: '**/api/filters?*' },
  { name: 'audit-log', listUrl: '**/api/audit-entries?*' },
];

for (const { name, listUrl } of TABLE_PAGES) {
  test(`portal ${name}: rows and no match`, async ({ page, openPortal }) => {
    await openPortal(`/${name}`);
    await expect(page.getByRole('table')).toHaveAttribute('aria-busy', 'false');
    await waitUntilLoaded(page);
    await saveScreenshot(page, `portal/${name}`);

    await page.getByRole('searchbox').fill('zebra');
    await expect(page.getByText('Clear search')).toBeVisible();
    await saveScreenshot(page, `portal/${name}-no-match`);

    await page.setViewportSize(TABLET_VIEWPORT);
    await page.getByText('Clear search').click();
    await expect(page.getByRole('table')).toHaveAttribute('aria-busy', 'false');
    await saveScreenshot(page, `portal/${name}-768`);
  });

  test(
    `portal ${name}: loading, empty and failed`,
    FAILED_REQUEST,
    async ({ page, openPortal }) => {
      await stallRequests(page, listUrl);
      await openPortal(`/${name}`);
      await expect(page.getByRole('table')).toBeVisible();
      await saveScreenshot(page, `portal/${name}-loading`);

      await failRequests(page, listUrl);
      await page.reload();
      await expect(page.getByText('Retry')).toBeVisible();
      await saveScreenshot(page, `portal/${name}-failed`);

      await page.route(listUrl, (route) => route.fulfill({ json: { results: [], next: null } }));
      await page.route('**/api/*/counts', (route) =>
        route.fulfill({ json: { awaiting_approval: 0, pending: 0, approved: 0, rejected: 0 } }),
      );
      await page.reload();
      await expect(page.getByRole('heading', { name: /^No / })).toBeVisible();
      await saveScreenshot(page, `portal/${name}-empty`);
    },
  );
}

test('portal filters that are due soon', async ({ page, openPortal }) => {
  await openPortal('/filters?view=due-soon');
  await waitUntilLoaded(page);
  await saveScreenshot(page, 'portal/filters-due-soon');
});

test('portal server error', FAILED_REQUEST, async ({ page, openPortal }) => {
  await page.route('**/api/jobs?*', (route) => route.fulfill({ status: 502 }));
  await openPortal('/jobs');
  await expect(page.getByText('Retry')).toBeVisible();
  await saveScreenshot(page, 'portal/jobs-server-error');
});

test('portal next page that fails to load', FAILED_REQUEST, async ({ page, openPortal }) => {
  await failRequests(page, /\/api\/audit-entries.*cursor=/);
  await openPortal('/audit-log');
  await getButton(page, 'Show more').click();
  await page.getByText('Could not load more').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'portal/audit-log-next-page-failed');
});
