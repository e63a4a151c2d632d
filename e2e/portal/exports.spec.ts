import { createApprovedOem, createSubmittedJob } from '@sootline/test-support';

import { downloadFile, expect, getButton, test, waitUntilLoaded } from './fixtures';
import { stallWorkbookHalfway, throttleDownloads } from './network';

test('the CSV holds one row for each filter of the jobs on screen', async ({
  page,
  openPortal,
}) => {
  const job = await createSubmittedJob(await createApprovedOem({ company_name: 'मालवा परिवहन' }));
  await openPortal(`/jobs?search=${job.ticket_number}`);

  await getButton(page, 'Export').click();
  const { text } = await downloadFile(page, 'Download CSV');

  const [, ...rows] = text.trim().split('\n');
  expect(rows).toEqual(
    job.filters.map(({ serial }) => expect.stringMatching(`मालवा परिवहन.*${serial}`)),
  );
});

test('Analytics exports a workbook', async ({ page, openPortal }) => {
  await openPortal('/analytics');

  await getButton(page, 'Export').click();
  const { name, text } = await downloadFile(page, 'Download Excel');

  expect(name).toMatch(/\.xlsx$/);
  expect(text).toContain('xl/workbook.xml');
});

test('a slow CSV download shows its progress', async ({ page, openPortal }) => {
  // Unlike Jobs, this page refetches nothing large that would share the throttled connection.
  await openPortal('/analytics');
  await waitUntilLoaded(page);
  await getButton(page, 'Export').click();
  await expect(getButton(page, 'Download CSV')).toBeVisible();
  await throttleDownloads(page, 4000);

  await getButton(page, 'Download CSV').click();

  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
});

test('a double click on Download does not cancel the export', async ({ page, openPortal }) => {
  await stallWorkbookHalfway(page);
  await openPortal('/jobs');
  await getButton(page, 'Export').click();

  await getButton(page, 'Download Excel').dblclick({ delay: 100 });

  await expect(page.getByRole('progressbar')).toBeVisible();
});

test('a workbook shows its progress while the server writes it', async ({ page, openPortal }) => {
  await stallWorkbookHalfway(page);
  await openPortal('/jobs');
  await getButton(page, 'Export').click();

  await getButton(page, 'Download Excel').click();

  // Writing counts as 80% of the export.
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '40');
});
