import { listJobs, type JobStatus } from '@sootline/api-client';
import { getDemoAccount } from '@sootline/test-support';

import { expect, test, type OpenAppOptions } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';
import { captureWhenShown } from './capture';

const CENTRE_LIST_URL = /\/api\/centres/;
const PICKUP_URL = /pickup-defaults$/;

async function getAppOptions(status: JobStatus = 'Approved'): Promise<OpenAppOptions> {
  const account = await getDemoAccount('oem');
  const { results } = await listJobs(account.client, { status: [status] });
  return { account, path: `/jobs/${results[0]!.id}/choose-centre` };
}

test('Choose Centre', async ({ openApp }) => {
  const page = await openApp(await getAppOptions());
  const chakanCentre = page.getByRole('radio', { name: /Chakan Service Centre/ });
  await expect(chakanCentre).toBeVisible();
  await saveScreenshot(page, 'app/choose-centre');

  await page.getByLabel('Sending from').fill('Atlantis');
  await captureWhenShown(page, 'We do not know this town', 'choose-centre-unknown-city');

  await page.getByLabel('Sending from').fill('Pun');
  await expect(chakanCentre).toContainText('km');
  await saveScreenshot(page, 'app/choose-centre-suggestions');

  await page.getByRole('button', { name: 'Pune, Maharashtra' }).click();
  await chakanCentre.click();
  await saveScreenshot(page, 'app/choose-centre-selected');

  await page.getByText(/^Pickup from/).click();
  await page.getByLabel('Contact’s phone').fill('12345');
  await page.getByRole('button', { name: 'Use these details' }).click();
  await saveScreenshot(page, 'app/choose-centre-pickup');
  await page.getByRole('button', { name: 'Close' }).click();

  await failRequests(page, /select-centre$/);
  await page.getByRole('button', { name: 'Send to Chakan Service Centre' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'app/choose-centre-send-failed');

  await goOffline(page);
  await expect(page.getByRole('button', { name: /^Send to/ })).toBeDisabled();
  await saveScreenshot(page, 'app/choose-centre-offline');
});

test('Choose Centre without centres', async ({ openApp }) => {
  const page = await openApp({
    ...(await getAppOptions()),
    prepare: (newPage) => failRequests(newPage, CENTRE_LIST_URL),
  });
  await captureWhenShown(page, 'Centres did not load', 'choose-centre-failed');

  await page.route(CENTRE_LIST_URL, (route) =>
    route.fulfill({ json: { results: [], next: null } }),
  );
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureWhenShown(page, 'No centre is taking jobs', 'choose-centre-empty');

  await failRequests(page, PICKUP_URL);
  await page.reload();
  await expect(page.getByText(/Your pickup address did not load/)).toBeVisible();
  await saveScreenshot(page, 'app/choose-centre-pickup-failed');

  await stallRequests(page, PICKUP_URL);
  await stallRequests(page, CENTRE_LIST_URL);
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key !== 'session')
      .forEach((key) => localStorage.removeItem(key)),
  );
  await page.reload();
  await expect(page.getByLabel('Sending from')).toBeVisible();
  await saveScreenshot(page, 'app/choose-centre-loading');

  await goOffline(page);
  await captureWhenShown(page, 'not on your phone', 'choose-centre-offline-not-loaded');
});

test('Choose Centre with long text', async ({ openApp }) => {
  const name = 'Shri Venkateshwara Emission Control and Diesel Filter Works';
  const page = await openApp({
    ...(await getAppOptions()),
    prepare: (newPage) =>
      newPage.route(CENTRE_LIST_URL, async (route) => {
        const response = await route.fetch();
        const list = await response.json();
        Object.assign(list.results[0], { name, distance_km: 1840 });
        await route.fulfill({ response, json: list });
      }),
  });
  await page.getByText(name).click();
  await captureWhenShown(page, `Send to ${name}`, 'choose-centre-long-text');
});

test('Choose Centre for a job that has a centre', async ({ openApp }) => {
  const page = await openApp(await getAppOptions('Processing'));
  await captureWhenShown(page, 'No centre to choose', 'choose-centre-unavailable');
});
