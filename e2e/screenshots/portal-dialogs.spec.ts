import { approveJob, updateEmployee } from '@sootline/api-client';
import {
  createApprovedOem,
  createColleague,
  createPendingOem,
  createStaffedCentre,
  createUniqueEmail,
  getDemoAccount,
  pauseCreatedCentres,
} from '@sootline/test-support';

import {
  chooseOption,
  expect,
  FAILED_REQUEST,
  getButton,
  getRow,
  test,
  waitUntilLoaded,
} from '../portal/fixtures';
import { changeOdometer, createWaitingJobs } from '../portal/scenarios';
import { saveBothWidths } from '../portal/screenshots';
import { TABLET_VIEWPORT } from '../portal/viewports';
import { failRequests, stallRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';

test('portal job review', async ({ page, openPortal }) => {
  await openPortal('/job-approvals');
  await getRow(page, 'MH 12 RT 2204').filter({ hasText: 'Deccan Motors' }).click();
  await expect(page.getByText('is on another open job')).toBeVisible();
  await saveScreenshot(page, 'portal/job-review');

  await page.getByAltText(/^Photo 1/).click();
  await saveScreenshot(page, 'portal/job-photo');
  await getButton(page, 'Close').click();

  await page.setViewportSize(TABLET_VIEWPORT);
  await saveScreenshot(page, 'portal/job-review-768');

  await getButton(page, 'Reject').click();
  await page.getByLabel('Reason').fill('The photos do not show the second serial.');
  await saveScreenshot(page, 'portal/job-reject-768');

  await getButton(page, 'Cancel').click();
  await saveScreenshot(page, 'portal/job-reject-discard-768');
});

test('portal rejection of a decided job', FAILED_REQUEST, async ({ page, openPortal }) => {
  const { jobs, path } = await createWaitingJobs(2);
  await openPortal(path);
  await getButton(page, 'Reject').click();
  await page.getByLabel('Reason').fill('The photos do not show the second serial.');
  const admin = await getDemoAccount('admin');
  await approveJob(admin.client, jobs[0].id, { from_status: 'Submitted' });
  await expect(getRow(page, jobs[0].ticket_number)).toBeHidden();

  await getButton(page, 'Reject job').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'portal/job-reject-decided');
});

test('portal job review that fails to load', FAILED_REQUEST, async ({ page, openPortal }) => {
  const jobUrl = /\/api\/jobs\/[\da-f-]{36}$/;
  await stallRequests(page, jobUrl);
  await openPortal('/job-approvals');
  await expect(page.getByRole('region').locator('[aria-busy]')).toBeVisible();
  await saveScreenshot(page, 'portal/job-review-loading');

  await failRequests(page, jobUrl);
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot(page, 'portal/job-review-failed');
});

test('portal account review', async ({ page, openPortal }) => {
  const companyName =
    'Shree Siddhivinayak Heavy Haulage and Earthmoving Contractors Private Limited';
  const { organisation } = await createPendingOem({ company_name: companyName });
  await createPendingOem({ gstin: organisation.gstin });
  await openPortal('/accounts');
  await getRow(page, 'Aravalli').click();
  await waitUntilLoaded(page);
  await saveScreenshot(page, 'portal/account-review-typo');

  await page.getByRole('searchbox').fill(organisation.gstin);
  await expect(page.getByRole('heading', { name: companyName })).toBeVisible();
  await saveScreenshot(page, 'portal/account-review-duplicate');

  await getButton(page, 'Approve').click();
  await expect(page.getByText(`${companyName} approved`)).toBeVisible();
  await waitUntilLoaded(page);
  await saveScreenshot(page, 'portal/account-review-gstin-taken');
});

test('portal account whose people fail to load', FAILED_REQUEST, async ({ page, openSearch }) => {
  await failRequests(page, '**/api/organisations/*/users*');
  await page.setViewportSize(TABLET_VIEWPORT);
  await (await openSearch('/accounts', 'Aravalli')).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot(page, 'portal/account-people-failed-768');
});

test('portal centre without staff', async ({ page, openPortal }) => {
  const { technician } = await createStaffedCentre({ name: 'Talegaon Filter Works' });
  const admin = await getDemoAccount('admin');
  await updateEmployee(admin.client, technician.user.id, { is_active: false });
  await openPortal('/centres');
  await saveBothWidths(page, 'centres-no-staff');

  await getRow(page, 'Talegaon Filter Works').getByRole('link', { name: 'Add staff' }).click();
  await expect(page.getByRole('dialog', { name: 'Add employee' })).toBeVisible();
  await saveScreenshot(page, 'portal/employee-add-for-centre');
  await pauseCreatedCentres();
});

test('portal centre dialogs', async ({ page, openPortal }) => {
  await openPortal('/centres?search=Chakan');
  await page.getByRole('button', { name: /^Deactivate Chakan/ }).click();
  await expect(page.getByText('not yet accepted')).toBeVisible();
  await saveScreenshot(page, 'portal/centre-deactivate');
  await getButton(page, 'Cancel').click();

  await page.getByRole('button', { name: /^Edit Chakan/ }).click();
  await expect(page.getByRole('dialog', { name: 'Edit centre' })).toBeVisible();
  await saveScreenshot(page, 'portal/centre-edit');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Add centre').click();
  await page.getByLabel('Phone').fill('12345');
  await getButton(page.getByRole('dialog'), 'Add centre').click();
  await saveScreenshot(page, 'portal/centre-add-errors');

  await page.getByRole('combobox', { name: 'City' }).fill('Aurang');
  await expect(page.getByRole('option', { name: /Aurang/ }).first()).toBeVisible();
  await saveScreenshot(page, 'portal/centre-add-city');
  await page.getByRole('option').first().click();

  await page.getByLabel('Type the town').check();
  await page.getByLabel('Latitude, longitude').fill('73.86, 18.76');
  await getButton(page.getByRole('dialog'), 'Add centre').click();
  await saveScreenshot(page, 'portal/centre-add-coordinates', { height: 1000 });
});

test('portal employee dialogs', async ({ page, openPortal }) => {
  await openPortal('/employees');
  await getButton(page, 'Add employee').click();
  await page.getByLabel('Name', { exact: true }).fill('Asha Jadhav');
  await page.getByLabel('E-mail', { exact: true }).fill(createUniqueEmail());
  await chooseOption(page, 'Centre', 'Hosur', 'Hosur');
  await saveScreenshot(page, 'portal/employee-add');

  await getButton(page.getByRole('dialog'), 'Add employee').click();
  await expect(page.getByRole('code')).toBeVisible();
  await saveScreenshot(page, 'portal/employee-temporary-password');
  await getButton(page, 'Done').click();

  await getButton(page, 'Deactivate Asha Jadhav').first().click();
  await saveScreenshot(page, 'portal/employee-deactivate');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Reset password Asha Jadhav').first().click();
  await saveScreenshot(page, 'portal/employee-reset-password');
});

test('portal approval of several jobs', async ({ page, openPortal }) => {
  const { oem, jobs, path } = await createWaitingJobs(3, { is_vehicle_off_road: true });
  await openPortal(path);
  await expect(getButton(page, 'Approve')).toBeVisible();
  await changeOdometer(oem, jobs[0]);
  await expect(getButton(page, 'I have checked')).toBeVisible();
  await saveScreenshot(page, 'portal/job-review-edited');

  await page.getByLabel('Select all').check();
  await saveScreenshot(page, 'portal/job-approvals-selected');
  await getButton(page, 'Approve 3 selected').click();
  await changeOdometer(oem, jobs[1]);
  await saveScreenshot(page, 'portal/job-approvals-confirm');
  await getButton(page, 'Approve 3 jobs').click();
  await expect(page.getByText('1 job not approved')).toBeVisible();
  await saveScreenshot(page, 'portal/job-approvals-partial');
});

test('portal approved and rejected accounts', async ({ page, openPortal }) => {
  const oem = await createApprovedOem();
  const colleague = (await createColleague(oem)).user;
  await openPortal(`/accounts?status=all&search=${oem.organisation.gstin}`);
  await expect(page.getByText(colleague.name)).toBeVisible();
  await saveScreenshot(page, 'portal/account-approved');

  await getButton(page, `Make owner: ${colleague.name}`).click();
  await saveScreenshot(page, 'portal/account-make-owner');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Invite someone').click();
  await page.getByLabel('Their e-mail').fill(createUniqueEmail());
  await saveScreenshot(page, 'portal/account-invite');
  await getButton(page, 'Send invitation').click();
  await expect(page.getByText(/^Invited by/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await saveScreenshot(page, 'portal/account-invited');
  await page.getByRole('button', { name: /^Withdraw:/ }).click();
  await saveScreenshot(page, 'portal/account-withdraw-invitation');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Revoke approval').click();
  await page.getByLabel('Reason').fill('The GSTIN was cancelled in December.');
  await saveScreenshot(page, 'portal/account-revoke');
  await getButton(page, 'Revoke').click();
  await expect(page.getByText('Reason given to the company')).toBeVisible();
  await saveScreenshot(page, 'portal/account-rejected');
});
