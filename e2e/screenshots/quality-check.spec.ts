import { uploadReport } from '@sootline/api-client';
import { completeFilterQc, createJobScenario, readFixture } from '@sootline/test-support';

import { addPhotos, pickFiles, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';
import { captureWhenShown } from './capture';

const serials = ['A0014907492-21B', '5295609-0417'];

test('from a blocked checklist to Delivery', async ({ openApp }) => {
  const scenario = await createJobScenario('QualityCheck', { serials });
  const { technician, job } = scenario;
  await completeFilterQc(scenario, job.filters[0]!);
  const page = await openApp({ account: technician, path: `/jobs/${job.id}` });
  await captureWhenShown(page, '1 of 3 done', 'checklist-blocked');

  await pressButton(page, /5295609-0417/);
  await saveScreenshot(page, 'app/qc-entry-empty');
  await page.getByLabel('Back-pressure before').fill('16.2');
  await page.getByLabel('Back-pressure after').fill('4,2');
  await page.getByLabel('Weight before').fill('14.820');
  await page.getByLabel('Weight after').fill('14.550');
  await page.getByRole('radio', { name: 'Pass' }).click();
  await addPhotos(page, ['filter-after.jpg']);
  await expect(page.getByRole('button', { name: 'View or remove photo 1' })).toBeVisible();
  await saveScreenshot(page, 'app/qc-entry-filled');

  await pressButton(page, 'Save QC');
  await captureWhenShown(page, '2 of 3 done', 'checklist-needs-report');
  await pickFiles(page, /Upload the PDF/, ['filter-after.jpg']);
  await expect(page.getByText(/not a readable PDF/)).toBeVisible();
  await saveScreenshot(page, 'app/checklist-invalid-report');

  await pressButton(page, 'Create report');
  await captureWhenShown(page, '3 of 3 done', 'checklist-complete');
  await pressButton(page, 'Advance to Delivery');
  await saveScreenshot(page, 'app/staff-advance');
});

test('outdated report and rework', async ({ openApp }) => {
  const scenario = await createJobScenario('QualityCheck', { serials });
  const { technician, job } = scenario;
  for (const filter of job.filters) await completeFilterQc(scenario, filter);
  await uploadReport(technician.client, job.id, readFixture('report.pdf'));
  const page = await openApp({ account: technician, path: `/jobs/${job.id}` });

  await pressButton(page, /5295609-0417/);
  await page.getByLabel('Weight after').fill('14.9');
  await saveScreenshot(page, 'app/qc-entry-report-warning');
  await pressButton(page, 'Save QC');
  await saveScreenshot(page, 'app/qc-entry-increase');
  await pressButton(page, 'Save these values');
  await captureWhenShown(page, 'The report is out of date.', 'checklist-outdated-report');

  await pressButton(page, 'Create a new report');
  await pressButton(page, /^Earlier reports/);
  await saveScreenshot(page, 'app/earlier-reports');
  await pressButton(page, 'Close');

  await pressButton(page, /^Send back for rework/);
  await page.getByRole('checkbox').first().click();
  await page.getByLabel('Reason').fill('The weight went up, so it needs another bake.');
  await saveScreenshot(page, 'app/staff-rework');
  await pressButton(page, 'Start Rework');
  await expect(page.getByText(/Round 2/)).toBeVisible();
  await page.reload();
  await captureWhenShown(page, 'Round 2', 'checklist-second-round');
});
