import { createJobScenario, createStaffedCentre, createUniqueSerial } from '@sootline/test-support';

import { expect, test } from './fixtures';

test("Analytics shows the chosen centre's figures", async ({ page, openPortal }) => {
  const { centre } = await createJobScenario('Delivered');
  await openPortal('/analytics');

  await page.getByLabel('Show centre').selectOption(centre.name);

  await expect(page.getByRole('group', { name: 'QC pass rate' })).toContainText(
    '100%2 of 2 filters',
  );
  // From 18.4 kPa to 4.2 kPa.
  await expect(page.getByRole('group', { name: 'Back-pressure reduction' })).toContainText('77.2%');
});

test('Analytics says so when typed dates hold no jobs', async ({ page, openPortal }) => {
  await openPortal('/analytics');

  await page.getByLabel('Period').selectOption('Choose dates…');
  await page.getByLabel('First day').fill('2015-01-01');
  await page.getByLabel('Last day').fill('2015-03-31');
  await page.keyboard.press('Enter');

  await expect(page.getByText('No jobs in this period')).toBeVisible();
});

test("a serial's history covers every organisation that uses it", async ({ page, openPortal }) => {
  const serial = createUniqueSerial();
  const options = { serials: [serial], staffedCentre: await createStaffedCentre() };
  const scenarios = await Promise.all([
    createJobScenario('Delivered', options),
    createJobScenario('Delivered', options),
  ]);

  await openPortal(`/filters/${serial}`);

  for (const { job } of scenarios) await expect(page.getByText(job.ticket_number)).toBeVisible();
});
