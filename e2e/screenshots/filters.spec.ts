import { getJob } from '@sootline/api-client';
import {
  completeFilterQc,
  createApprovedOem,
  createJobScenario,
  getDemoAccount,
  moveJobToStatus,
} from '@sootline/test-support';

import { fillFields, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { captureLoadingState, captureWhenShown } from './capture';
import { LONG_VEHICLE } from './long-vehicle';

const REPEAT_SERIAL = 'A0014907492-21B';
const FILTERS_URL = /\/api\/filters/;

test("an OEM's filters", async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('oem'), path: '/filters' });
  await captureWhenShown(page, 'Last on', 'filters');

  await page.getByPlaceholder('Serial or vehicle').fill('ZZ 99');
  await captureWhenShown(page, 'No filter found', 'filters-no-match');

  await page.getByPlaceholder('Serial or vehicle').fill(REPEAT_SERIAL);
  await pressButton(page, new RegExp(REPEAT_SERIAL));
  await captureWhenShown(page, 'Next cleaning due', 'filter-history', 1100);

  await pressButton(page, 'Back');
  await pressButton(page, 'Clear search');
  await goOffline(page);
  await captureWhenShown(page, 'Last synced', 'filters-offline');

  await page.getByPlaceholder('Serial or vehicle').fill('ka51');
  await captureWhenShown(page, 'were searched', 'filters-offline-search');

  await pressButton(page, 'Export history');
  await captureWhenShown(page, 'Connect to the internet to export', 'export-offline');
});

test('a filter with long text', async ({ openApp }) => {
  const { oem } = await createJobScenario('Closed', { submission: LONG_VEHICLE });
  const page = await openApp({ account: oem, path: '/filters' });
  await captureWhenShown(page, 'Last on', 'filters-long-text');

  await pressButton(page, /Last on/);
  await captureWhenShown(page, 'Back-pressure, kPa', 'filter-history-long-text', 1000);
});

test('filters that are due soon', async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('oem', 1), path: '/filters' });
  await page.getByRole('tab', { name: 'Due soon' }).click();
  await captureWhenShown(page, 'Due near', 'filters-due-soon');

  await pressButton(page, /Due near/);
  await captureWhenShown(page, 'Next cleaning due', 'filter-history-due-soon');
});

test("a centre's filters", async ({ openApp }) => {
  const account = await getDemoAccount('technician');
  const page = await openApp({ account, path: '/filters' });
  await captureWhenShown(page, 'Last on', 'filters-staff');

  await page.getByPlaceholder('Serial or vehicle').fill(REPEAT_SERIAL);
  await pressButton(page, new RegExp(REPEAT_SERIAL));
  await captureWhenShown(page, 'Back-pressure, kPa', 'filter-history-staff', 1000);
});

test('filters without an estimate', async ({ openApp }) => {
  const scenario = await createJobScenario('QualityCheck');
  const [failedFilter, passedFilter] = (await getJob(scenario.technician.client, scenario.job.id))
    .filters;
  await completeFilterQc(scenario, failedFilter, {
    back_pressure_after_kpa: '16.9',
    qc_pass: false,
    failure_reason: 'still_restricted',
  });
  await moveJobToStatus(scenario, 'Delivered');
  const page = await openApp({ account: scenario.oem, path: '/filters' });
  await captureWhenShown(page, 'Failed', 'filters-failed-filter');

  await pressButton(page, new RegExp(failedFilter.serial));
  await captureWhenShown(page, 'failed its last check', 'filter-history-failed-filter');
  await pressButton(page, 'Back');

  await pressButton(page, new RegExp(passedFilter.serial));
  await captureWhenShown(page, 'No estimate yet', 'filter-history-no-basis');

  await pressButton(page, 'Set a cleaning interval');
  await fillFields(page, { Distance: '60,000', 'Engine hours': '4.5' });
  await pressButton(page, 'Save');
  await captureWhenShown(page, 'Enter a whole number', 'cleaning-interval-invalid');

  await fillFields(page, { 'Engine hours': '' });
  await pressButton(page, 'Save');
  await expect(page.getByText('Cleaning interval saved')).toBeVisible();
  await expect(page.getByText('Cleaning interval saved')).toBeHidden();
  await captureWhenShown(page, 'company’s interval', 'filter-history-company-interval');
});

test('Filters without data', async ({ openApp }) => {
  const page = await openApp({ account: await createApprovedOem(), path: '/filters' });
  await captureWhenShown(page, 'No filters yet', 'filters-empty');

  await failRequests(page, FILTERS_URL);
  await page.getByRole('tab', { name: 'Due soon' }).click();
  await captureWhenShown(page, 'Filters did not load', 'filters-load-failed');

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await captureWhenShown(page, 'Nothing is due soon', 'filters-due-soon-empty');

  await pressButton(page, 'Export history');
  await pressButton(page, 'Export');
  await captureWhenShown(page, 'nothing to export', 'export-empty');

  await page.goto(`/filters/${REPEAT_SERIAL}`);
  await captureWhenShown(page, 'No history yet', 'filter-history-empty');

  await failRequests(page, FILTERS_URL);
  await page.goto('/filters/AB-1234');
  await captureWhenShown(page, 'This did not load', 'filter-history-failed');

  await stallRequests(page, FILTERS_URL);
  await page.reload();
  await captureLoadingState(page, 'filter-history-loading');

  await goOffline(page);
  await captureWhenShown(page, 'not on your phone', 'filter-history-offline');
});

test('Filters and the cleaning interval before they load', async ({ openApp }) => {
  const page = await openApp({
    account: await getDemoAccount('oem'),
    path: '/filters',
    prepare: (page) => stallRequests(page, FILTERS_URL),
  });
  await captureLoadingState(page, 'filters-loading');

  await failRequests(page, /\/api\/.*cleaning-interval/);
  await pressButton(page, 'Cleaning interval');
  await captureWhenShown(page, 'This did not load', 'cleaning-interval-failed');

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await captureWhenShown(page, 'Distance', 'cleaning-interval');
});

test('Export history', async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('oem'), path: '/export-history' });
  await captureWhenShown(page, 'One row for each', 'export');

  await stallRequests(page, /history\.xlsx/);
  await pressButton(page, 'Export');
  await captureWhenShown(page, 'Exporting', 'export-progress');
  await pressButton(page, 'Cancel');

  await failRequests(page, /history\.xlsx/);
  await pressButton(page, 'Export');
  await captureWhenShown(page, 'Could not reach', 'export-failed');

  await page.unrouteAll();
  await pressButton(page, 'Export');
  await captureWhenShown(page, 'Your file is ready', 'export-ready');
});
