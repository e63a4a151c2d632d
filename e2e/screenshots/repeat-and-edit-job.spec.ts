import { createJobScenario, createSubmittedJob, moveJobToStatus } from '@sootline/test-support';

import { addPhotos, fillFields, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { saveScreenshot } from '../support/screenshots';
import { captureWhenShown } from './capture';

test('New Job for a known vehicle', async ({ openApp }) => {
  const { oem } = await createJobScenario('Closed');
  await createSubmittedJob(oem, {
    submission: { vehicle_registration: 'KA 51 AF 7710', make: 'BharatBenz', model: '3528C' },
  });
  const page = await openApp({ account: oem, path: '/jobs/new' });
  await captureWhenShown(page, 'MH 14 HG 0937', 'new-job-suggestions');

  await pressButton(page, /MH 14 HG 0937/);
  await expect(page.getByRole('textbox', { name: 'Odometer' })).toBeFocused();
  await fillFields(page, { Odometer: '2,46,600' });
  await expect(page.getByText('Cleaned once, 62,400 km ago')).toHaveCount(2);
  await saveScreenshot(page, 'app/new-job-known-vehicle', { height: 1800 });

  await fillFields(page, { Odometer: '24,660' });
  await addPhotos(page, ['filter-before.jpg']);
  await expect(page.getByText('1 of 10')).toBeVisible();
  await pressButton(page, 'Submit');
  await captureWhenShown(page, 'Lower than last time', 'new-job-low-reading');
});

test('Send again, straight after Close Ticket', async ({ openApp }) => {
  const { oem, job } = await createJobScenario('Delivered');
  const page = await openApp({ account: oem });
  await page.getByText(job.ticket_number).click();
  await pressButton(page, 'Close Ticket');
  await pressButton(page, 'Yes, close it');
  await pressButton(page, 'Send again');
  await expect(page.getByText('Ticket closed', { exact: true })).toBeHidden();
  await captureWhenShown(page, 'Last time', 'new-job-send-again', 1300);

  await fillFields(page, { Odometer: '2,46,600' });
  await addPhotos(page, ['filter-before.jpg']);
  await expect(page.getByText('1 of 10')).toBeVisible();
  await pressButton(page, 'Submit');
  await expect(page.getByRole('button', { name: /Submitted/ })).toBeVisible();
  await saveScreenshot(page, 'app/jobs-sent-again');
});

test('a job that can no longer be edited', async ({ openApp }) => {
  const { oem, job } = await createJobScenario('Approved');
  const page = await openApp({ account: oem, path: `/jobs/${job.id}/edit` });
  await captureWhenShown(page, 'can no longer be changed', 'edit-job-locked');
});

test('editing a rejected job', async ({ openApp }) => {
  const { oem, job } = await createJobScenario('Rejected');
  const page = await openApp({ account: oem, path: `/jobs/${job.id}/edit` });
  await pressButton(page, 'View or remove photo 1');
  await page.getByRole('radio').first().click();
  await pressButton(page, 'Close');
  await saveScreenshot(page, 'app/edit-job-rejected', { height: 1400 });

  await page.goto('/');
  await captureWhenShown(page, 'Changes not saved yet', 'jobs-unsaved-edit');

  await pressButton(page, /Changes not saved yet/);
  await pressButton(page, 'Back');
  await saveScreenshot(page, 'app/edit-job-discard');
  await pressButton(page, /^Keep/);

  await goOffline(page);
  await expect(page.getByText(/Connect to the internet to save/)).toBeVisible();
  await saveScreenshot(page, 'app/edit-job-offline');
});

test('a job that changes while it is edited', async ({ openApp }) => {
  const scenario = await createJobScenario('Submitted');
  const options = { account: scenario.oem, path: `/jobs/${scenario.job.id}/edit` };
  const [page, otherPage] = await Promise.all([openApp(options), openApp(options)]);
  await fillFields(page, { 'Notes (optional)': 'The warning lamp stays on.' });
  await fillFields(otherPage, { 'Notes (optional)': 'Fault code P2463.' });
  await pressButton(otherPage, 'Save changes');
  await page.getByText('This job has newer details').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'app/edit-job-other-edit');

  await moveJobToStatus(scenario, 'Approved');
  await page.getByText('Your changes were not saved').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'app/edit-job-approved');
});
