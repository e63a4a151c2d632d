import type { Page } from '@playwright/test';
import { createApprovedOem, createStaffedCentre, getDemoAccount } from '@sootline/test-support';

import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';

const JOB_LIST_URL = /\/api\/jobs\?/;

async function waitForCards(page: Page) {
  await expect(page.getByText(/^DPF-\d{4}-/).first()).toBeVisible();
}

async function selectTab(page: Page, name: RegExp) {
  await page.getByRole('tab', { name }).click();
}

test('Jobs', async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('oem') });
  await waitForCards(page);
  await saveScreenshot(page, 'app/jobs');
  await saveScreenshot(page, 'app/jobs-long', { height: 1900 });

  await selectTab(page, /Closed/);
  await waitForCards(page);
  await saveScreenshot(page, 'app/jobs-closed');

  await page.getByRole('searchbox').fill('ka51');
  await expect(page.getByRole('tab', { name: 'Closed' })).toBeHidden();
  await waitForCards(page);
  await saveScreenshot(page, 'app/jobs-search');

  await page.getByRole('searchbox').fill('ZZ 99');
  await expect(page.getByText('No matching jobs')).toBeVisible();
  await saveScreenshot(page, 'app/jobs-no-match');
});

test('Jobs on a narrow phone', async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('oem'), width: 320 });
  await waitForCards(page);
  await saveScreenshot(page, 'app/jobs-320');
});

test('Jobs on first use', async ({ openApp }) => {
  const page = await openApp({ account: await createApprovedOem() });
  await expect(page.getByText('No jobs yet')).toBeVisible();
  await saveScreenshot(page, 'app/jobs-empty');
});

test('Jobs while loading and after failures', async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('oem') });
  await waitForCards(page);

  await failRequests(page, JOB_LIST_URL);
  await selectTab(page, /Closed/);
  await expect(page.getByText('Jobs did not load')).toBeVisible();
  await saveScreenshot(page, 'app/jobs-failed');

  await selectTab(page, /Active/);
  await expect(page.getByText('This list may be out of date')).toBeVisible();
  await saveScreenshot(page, 'app/jobs-refresh-failed');

  await stallRequests(page, JOB_LIST_URL);
  await selectTab(page, /All/);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await saveScreenshot(page, 'app/jobs-loading');
});

test('Queue', async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('technician') });
  await waitForCards(page);
  await saveScreenshot(page, 'app/queue-incoming');

  await selectTab(page, /In progress/);
  await waitForCards(page);
  await saveScreenshot(page, 'app/queue-in-progress');

  await selectTab(page, /Done/);
  await waitForCards(page);
  await saveScreenshot(page, 'app/queue-done');
});

test('Queue on first use, on a narrow phone', async ({ openApp }) => {
  const { technician } = await createStaffedCentre({ is_accepting_jobs: false });
  const page = await openApp({ account: technician, width: 320 });
  await expect(page.getByText('No incoming jobs')).toBeVisible();
  await saveScreenshot(page, 'app/queue-empty-320');
});
