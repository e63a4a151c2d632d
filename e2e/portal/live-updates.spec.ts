import { getJobCounts } from '@sootline/api-client';
import { createApprovedOem, createSubmittedJob, getDemoAccount } from '@sootline/test-support';
import { randomUUID } from 'node:crypto';

import { expect, getRow, test } from './fixtures';
import { blockLiveUpdates } from './network';

test('a submission reaches the list and the count without polling', async ({
  page,
  openPortal,
}) => {
  const admin = await getDemoAccount('admin');
  const oem = await createApprovedOem({ company_name: randomUUID() });
  await openPortal(`/job-approvals?search=${oem.organisation.name}`);
  await expect(page.getByText('No jobs match')).toBeVisible();

  const job = await createSubmittedJob(oem);

  await expect(getRow(page, job.ticket_number)).toBeVisible();
  // Other tests change the count meanwhile.
  await expect(async () => {
    const { awaiting_approval: count } = await getJobCounts(admin.client);
    await expect(page.getByRole('navigation')).toContainText(`approvals${count} `, {
      timeout: 1500,
    });
  }).toPass();
  await expect(page.getByText('Reconnecting…')).toBeHidden();
});

test('a submission reaches the list by polling while the socket is down', async ({
  page,
  openPortal,
}) => {
  const oem = await createApprovedOem({ company_name: randomUUID() });
  await blockLiveUpdates(page);
  await page.clock.install();
  await openPortal(`/job-approvals?search=${oem.organisation.name}`);
  await expect(page.getByText('No jobs match')).toBeVisible();
  const job = await createSubmittedJob(oem);

  await page.clock.fastForward(10_000);

  await expect(getRow(page, job.ticket_number)).toBeVisible();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
});
