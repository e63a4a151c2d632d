import type { Page } from '@playwright/test';
import { getMe, revokeOrganisationApproval } from '@sootline/api-client';
import type { PaginatedJobSummaryList } from '@sootline/api-client';
import {
  createApprovedOem,
  createJobScenario,
  createStaffedCentre,
  createSubmittedJob,
  getDemoAccount,
} from '@sootline/test-support';

import { addPhotos, fillFields, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';
import { captureLoadingState, captureWhenShown } from './capture';
import { LONG_VEHICLE } from './long-vehicle';

const JOB_LIST_URL = /\/api\/jobs\?/;

async function waitForCards(page: Page) {
  await expect(page.getByText(/^DPF-\d{4}-/).first()).toBeVisible();
}

async function selectTab(page: Page, name: RegExp) {
  await page.getByRole('tab', { name }).click();
}

async function changeJobList(
  page: Page,
  url: RegExp,
  change: (list: PaginatedJobSummaryList) => PaginatedJobSummaryList,
) {
  await page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: change(await response.json()) });
  });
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
  await captureWhenShown(page, 'No matching jobs', 'jobs-no-match');
});

test('Jobs with long text', async ({ openApp }) => {
  const account = await createApprovedOem();
  await createSubmittedJob(account, { submission: LONG_VEHICLE });
  const page = await openApp({ account });
  await waitForCards(page);
  await saveScreenshot(page, 'app/jobs-long-text');

  await pressButton(page, 'New Job');
  await expect(page.getByText(/^Sent before/)).toBeVisible();
  await saveScreenshot(page, 'app/new-job-long-suggestion');

  await pressButton(page, /^EXCAVATOR/);
  await fillFields(page, { Odometer: '99,99,999', 'Engine hours (optional)': '9,99,999' });
  await pressButton(page, 'Done');
  await saveScreenshot(page, 'app/new-job-long-text');

  await pressButton(page, 'Back');
  await saveScreenshot(page, 'app/jobs-draft-long-text');

  await pressButton(page, /Continue this draft/);
  await addPhotos(page, ['filter-before.jpg']);
  await expect(page.getByText('Tap a photo to say')).toBeVisible();
  await goOffline(page);
  await pressButton(page, 'Submit');
  await expect(page.getByText('Queued')).toBeVisible();
  await expect(page.getByText(/^Job saved/)).toBeHidden();
  await saveScreenshot(page, 'app/jobs-queued-long-text');
});

test('Jobs on first use', async ({ openApp }) => {
  const page = await openApp({ account: await createApprovedOem() });
  await captureWhenShown(page, 'No jobs yet', 'jobs-empty');
});

test('Jobs while loading and after failures', async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('oem') });
  await waitForCards(page);

  await failRequests(page, JOB_LIST_URL);
  await selectTab(page, /Closed/);
  await captureWhenShown(page, 'Jobs did not load', 'jobs-failed');

  await selectTab(page, /Active/);
  await captureWhenShown(page, 'This list may be out of date', 'jobs-refresh-failed');

  await stallRequests(page, JOB_LIST_URL);
  await selectTab(page, /All/);
  await captureLoadingState(page, 'jobs-loading');
});

test('Jobs offline', async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('oem') });
  await waitForCards(page);
  await goOffline(page);
  await captureWhenShown(page, 'You are offline', 'jobs-offline');

  await selectTab(page, /Closed/);
  await captureWhenShown(page, 'This is not on your phone', 'jobs-offline-not-loaded');

  await page.getByRole('searchbox').fill('ka51');
  await expect(page.getByText(/were searched/)).toBeVisible();
  await saveScreenshot(page, 'app/jobs-offline-search');

  await page.getByRole('searchbox').fill('ZZ 99');
  await captureWhenShown(page, 'No matching jobs', 'jobs-offline-no-match');
});

test('Jobs with an empty Active tab', async ({ openApp }) => {
  const page = await openApp({ account: (await createJobScenario('Cancelled')).oem });
  await captureWhenShown(page, 'No active jobs', 'jobs-active-empty');
});

test('Jobs with a failed next page, and an empty Closed tab', async ({ openApp }) => {
  const account = await createApprovedOem();
  await createSubmittedJob(account);
  const page = await openApp({
    account,
    prepare: async (page) => {
      await changeJobList(page, /tab=active/, (list) => ({ ...list, next: 'second-page' }));
      await failRequests(page, /cursor=second-page/);
    },
  });
  await captureWhenShown(page, 'More jobs did not load', 'jobs-next-page-failed');

  await selectTab(page, /Closed/);
  await captureWhenShown(page, 'No closed jobs', 'jobs-closed-empty');

  await goOffline(page);
  await selectTab(page, /Active/);
  await captureWhenShown(page, 'More will load', 'jobs-next-page-offline');
});

test('Existing Jobs', async ({ openApp }) => {
  const { oem } = await createJobScenario('Processing');
  const admin = await getDemoAccount('admin');
  const reason = 'The GSTIN was cancelled.';
  await revokeOrganisationApproval(admin.client, oem.user.organisation!.id, { reason });
  const user = await getMe(oem.client);
  const page = await openApp({ account: { ...oem, user }, path: '/existing-jobs' });
  await waitForCards(page);
  await saveScreenshot(page, 'app/existing-jobs');
});

for (const [role, tab, name] of [
  ['technician', /In progress/, 'queue-urgent'],
  ['oem', /All/, 'jobs-urgent'],
] as const) {
  test(`an off-road vehicle and an overdue job, for the ${role}`, async ({ openApp }) => {
    const status_changed_at = new Date(Date.now() - 3 * 86_400_000).toISOString();
    const promised_date = status_changed_at.slice(0, 10);
    const changes = [
      { is_vehicle_off_road: true },
      { status: 'Processing' as const, is_overdue: true, promised_date, status_changed_at },
    ];
    const page = await openApp({ account: await getDemoAccount(role) });
    await changeJobList(page, /tab=(in_progress|all)/, (list) => ({
      ...list,
      results: list.results.map((job, index) => ({ ...job, ...changes[index] })),
    }));
    await selectTab(page, tab);
    await expect(page.getByText(/days overdue/).first()).toBeVisible();
    await saveScreenshot(page, `app/${name}`);
  });
}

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

test('Queue without a match, after a failure, while loading and offline', async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('technician') });
  await page.getByRole('searchbox').fill('ZZ 99');
  await captureWhenShown(page, 'No matching jobs', 'queue-no-match');
  await pressButton(page, 'Clear the search');

  await failRequests(page, JOB_LIST_URL);
  await selectTab(page, /Done/);
  await captureWhenShown(page, 'Jobs did not load', 'queue-failed');

  await stallRequests(page, JOB_LIST_URL);
  await selectTab(page, /In progress/);
  await captureLoadingState(page, 'queue-loading');

  await goOffline(page);
  await selectTab(page, /Incoming/);
  await waitForCards(page);
  await saveScreenshot(page, 'app/queue-offline');
});

test('Queue on first use', async ({ openApp }) => {
  const { technician } = await createStaffedCentre({ is_accepting_jobs: false });
  const page = await openApp({ account: technician });
  await captureWhenShown(page, 'No incoming jobs', 'queue-empty');
});
