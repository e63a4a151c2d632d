import { approveJob, getJob } from '@sootline/api-client';
import type { JobDetail } from '@sootline/api-client';
import { createApprovedOem, createSubmittedJob, getDemoAccount } from '@sootline/test-support';

import {
  test as base,
  expect,
  FAILED_REQUEST,
  getButton,
  getRow,
  searchForRow,
  waitUntilLoaded,
} from './fixtures';
import { changeOdometer, createWaitingJobs } from './scenarios';
import { TABLET_VIEWPORT } from './viewports';

/** `job` is a new Submitted job, open in the review panel. */
const test = base.extend<{ job: JobDetail }>({
  job: async ({ page, openSearch }, use) => {
    const job = await createSubmittedJob(await createApprovedOem());
    await (await openSearch('/job-approvals', job.ticket_number)).click();
    await expect(page.getByText(job.filters[0].serial, { exact: true })).toBeVisible();
    await use(job);
  },
});

async function reloadJob(job: JobDetail) {
  return getJob((await getDemoAccount('admin')).client, job.id);
}

async function getStatuses(jobs: JobDetail[]) {
  return (await Promise.all(jobs.map(reloadJob))).map((job) => job.status);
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

test('a job that another admin decides leaves the list', async ({ page, job }) => {
  await approveJob((await getDemoAccount('admin')).client, job.id, { from_status: 'Submitted' });

  await expect(getRow(page, job.ticket_number)).toBeHidden();
  // The page polls only while it shows this.
  await expect(page.getByText('Reconnecting…')).toBeHidden();
});

test(
  'a typed reason survives the decision of another admin',
  FAILED_REQUEST,
  async ({ page, job }) => {
    await getButton(page, 'Reject').click();
    await page.getByLabel('Reason').fill('The serial is not visible.');
    await approveJob((await getDemoAccount('admin')).client, job.id, { from_status: 'Submitted' });
    await expect(getRow(page, job.ticket_number)).toBeHidden();

    await getButton(page, 'Reject job').click();

    await expect(page.getByRole('alert')).toHaveText('This job has changed since you opened it.');
    await expect(page.getByLabel('Reason')).toHaveValue('The serial is not visible.');
  },
);

test(
  'an edit that the admin has not seen is not approved',
  FAILED_REQUEST,
  async ({ page, openPortal }) => {
    const oem = await createApprovedOem();
    const job = await createSubmittedJob(oem);
    const uneditedJob = await reloadJob(job);
    await page.route(`**/api/jobs/${job.id}`, (route) => route.fulfill({ json: uneditedJob }));
    await openPortal(`/job-approvals?search=${job.ticket_number}`);
    await changeOdometer(oem, job);

    await getButton(page, 'Approve').click();

    await expect(page.getByText(`${job.ticket_number} was not approved`)).toBeVisible();
    expect((await reloadJob(job)).status).toBe('Submitted');
  },
);

test('several jobs are approved at once', async ({ page, openPortal }) => {
  const { jobs, path } = await createWaitingJobs(3);
  await openPortal(path);

  await page.getByLabel(`Select ${jobs[0].ticket_number}`).check();
  await page.getByLabel(`Select ${jobs[2].ticket_number}`).check();
  await getButton(page, 'Approve 2 selected').click();
  await getButton(page, 'Approve 2 jobs').click();

  await expect(page.getByText('2 jobs approved')).toBeVisible();
  expect(await getStatuses(jobs)).toEqual(['Approved', 'Submitted', 'Approved']);
});

test('a job that is edited during a bulk approval is named and left waiting', async ({
  page,
  openPortal,
}) => {
  const { oem, jobs, path } = await createWaitingJobs(2);
  await openPortal(path);
  await expect(getRow(page, jobs[1].ticket_number)).toBeVisible();
  await page.getByLabel('Select all').check();
  await getButton(page, 'Approve 2 selected').click();
  await changeOdometer(oem, jobs[1]);

  await getButton(page, 'Approve 2 jobs').click();

  await expect(page.getByRole('alert')).toContainText(jobs[1].ticket_number);
  expect(await getStatuses(jobs)).toEqual(['Approved', 'Submitted']);
});

for (const width of [1280, 768]) {
  test(`jobs are decided by keyboard alone at ${width} px`, async ({ page, openPortal }) => {
    const { jobs, path } = await createWaitingJobs(4);
    const waitForReview = (job: JobDetail) =>
      expect(page.getByText(job.filters[0].serial, { exact: true })).toBeVisible();
    await page.setViewportSize({ width, height: 900 });
    await openPortal(path);
    await waitUntilLoaded(page);
    const firstRowButton = getRow(page, jobs[0].ticket_number).getByRole('button');
    while (!(await firstRowButton.evaluate((button) => button.matches(':focus')))) {
      await page.keyboard.press('Tab');
    }

    await page.keyboard.press('Enter');
    await waitForReview(jobs[0]);
    await page.keyboard.press('j');
    await waitForReview(jobs[1]);
    await page.keyboard.press('r');
    await expect(page.getByLabel('Reason')).toBeFocused();
    await page.keyboard.type('A serial is blurred.');
    for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
    await waitForReview(jobs[2]);
    await page.keyboard.press('a');
    await waitForReview(jobs[3]);

    expect(await getStatuses(jobs)).toEqual(['Submitted', 'Rejected', 'Approved', 'Submitted']);
  });
}

test('a click anywhere on the selected row enables the shortcuts', async ({ page, job }) => {
  await page.keyboard.press('r');

  await expect(page.getByRole('dialog')).toContainText(`Reject ${job.ticket_number}?`);
});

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
  test.use({ viewport: TABLET_VIEWPORT });

  test('the drawer closes after the last approval', async ({ page, job }) => {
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
