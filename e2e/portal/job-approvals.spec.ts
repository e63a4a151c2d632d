import { approveJob, getJob } from '@sootline/api-client';
import type { JobDetail } from '@sootline/api-client';
import { createApprovedOem, createSubmittedJob, getDemoAccount } from '@sootline/test-support';

import { test as base, expect, FAILED_REQUEST, getButton, getRow, searchForRow } from './fixtures';

/** `job` is a new Submitted job, open in the review panel. */
const test = base.extend<{ job: JobDetail }>({
  job: async ({ page, openPortal }, use) => {
    const job = await createSubmittedJob(await createApprovedOem());
    await openPortal('/job-approvals');
    await (await searchForRow(page, job.ticket_number)).click();
    await expect(page.getByText(job.filters[0].serial, { exact: true })).toBeVisible();
    await use(job);
  },
});

async function reloadJob(job: JobDetail) {
  return getJob((await getDemoAccount('admin')).client, job.id);
}

test('Approve moves the job to Approved and off the list', async ({ page, job }) => {
  await getButton(page, 'Approve').click();

  await expect(page.getByText(`${job.ticket_number} approved`)).toBeVisible();
  await expect(getRow(page, job.ticket_number)).toBeHidden();
  expect((await reloadJob(job)).status).toBe('Approved');
});

test('Reject stores the reason', async ({ page, job }) => {
  await getButton(page, 'Reject').click();
  await page.getByLabel('Reason').fill('The serial is not visible.');
  await getButton(page, 'Reject job').click();

  await expect(page.getByText(`${job.ticket_number} rejected`)).toBeVisible();
  expect((await reloadJob(job)).events.at(-1)).toMatchObject({
    to_status: 'Rejected',
    note: 'The serial is not visible.',
  });
});

test(
  'a job that another admin has decided leaves the list',
  FAILED_REQUEST,
  async ({ page, job }) => {
    await approveJob((await getDemoAccount('admin')).client, job.id, { from_status: 'Submitted' });

    await getButton(page, 'Approve').click();

    await expect(page.getByText('This job has changed since you opened it.')).toBeVisible();
    await expect(getRow(page, job.ticket_number)).toBeHidden();
  },
);

test('the right arrow key opens the next photo at full size', async ({ page, job }) => {
  await getButton(page, 'Photo 1 of 2').click();
  await expect(getButton(page, 'Close')).toBeFocused();

  await page.keyboard.press('ArrowRight');

  const photo = page.getByRole('dialog').getByAltText('Photo 2 of 2');
  await expect(photo).toHaveJSProperty('naturalWidth', job.images[1].width);
});

test('a serial on another open job names that ticket', async ({ page, job }) => {
  const serials = [job.filters[0].serial];
  const laterJob = await createSubmittedJob(await createApprovedOem(), { serials });

  await searchForRow(page, laterJob.ticket_number);

  await expect(page.getByRole('note')).toContainText(job.ticket_number);
});

test.describe('at 768 px', () => {
  test.use({ viewport: { width: 768, height: 1024 } });

  test('the drawer closes after an approval', async ({ page, job }) => {
    await getButton(page.getByRole('dialog', { name: 'Review job' }), 'Approve').click();

    await expect(page.getByText(`${job.ticket_number} approved`)).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('Escape in the reason dialog does not close the drawer', async ({ page, job }) => {
    await getButton(page, 'Reject').click();
    await page.getByLabel('Reason').fill(job.ticket_number);

    await page.keyboard.press('Escape');
    await getButton(page, 'Keep editing').click();

    await expect(page.getByLabel('Reason')).toHaveValue(job.ticket_number);
  });
});
