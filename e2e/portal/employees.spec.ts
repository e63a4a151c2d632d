import type { Page } from '@playwright/test';
import { getMe, obtainTokens, updateEmployee } from '@sootline/api-client';
import {
  createAnonymousClient,
  createStaffedCentre,
  createUniqueEmail,
  getDemoAccount,
} from '@sootline/test-support';

import { chooseOption, expect, FAILED_REQUEST, getButton, getRow, test } from './fixtures';

async function submitNewTechnician(page: Page, email: string, centreName: string) {
  await getButton(page, 'Add employee').click();
  await page.getByLabel('Name', { exact: true }).fill('Asha Jadhav');
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await chooseOption(page, 'Centre', centreName, centreName);
  await getButton(page.getByRole('dialog'), 'Add employee').click();
}

test('the server recognises the temporary password that is shown', async ({ page, openPortal }) => {
  const { centre } = await createStaffedCentre();
  const email = createUniqueEmail();
  await openPortal(`/employees?centre_id=${centre.id}`);

  await submitNewTechnician(page, email, centre.name);

  const password = await page.getByRole('code').innerText();
  await expect(obtainTokens(createAnonymousClient(), { email, password })).rejects.toMatchObject({
    code: 'password_change_required',
  });
});

test(
  'a taken e-mail address is reported at its field',
  FAILED_REQUEST,
  async ({ page, openPortal }) => {
    const { centre, technician } = await createStaffedCentre();
    await openPortal(`/employees?centre_id=${centre.id}`);

    await submitNewTechnician(page, technician.user.email.toUpperCase(), centre.name);

    const emailInput = page.getByLabel('E-mail', { exact: true });
    await expect(emailInput).toHaveAccessibleDescription(/already has an account/);
    await expect(emailInput).toBeFocused();
  },
);

test('an edit assigns another role and centre', async ({ page, openSearch }) => {
  const [{ technician }, { centre }] = await Promise.all([
    createStaffedCentre(),
    createStaffedCentre(),
  ]);
  const row = await openSearch('/employees', technician.user.email);

  await getButton(row, `Edit ${technician.user.name}`).click();
  await chooseOption(page, 'Role', 'Centre manager');
  await chooseOption(page, 'Centre', centre.name, centre.name);
  await getButton(page, 'Save changes').click();

  await expect(row).toContainText(centre.name);
  expect(await getMe(technician.client)).toMatchObject({
    role: 'centre_manager',
    centre: { id: centre.id },
  });
});

test("deactivation refuses the employee's next request", async ({ page, openSearch }) => {
  const { technician } = await createStaffedCentre();
  const row = await openSearch('/employees', technician.user.email);

  await getButton(row, `Deactivate ${technician.user.name}`).click();
  await getButton(page, 'Deactivate').click();

  await expect(row).toContainText('Deactivated');
  await expect(getMe(technician.client)).rejects.toMatchObject({ status: 401 });
});

test('Show more loads the next page from the server', async ({ page, openPortal }) => {
  await page.route('**/api/employees?*', (route) =>
    route.continue({ url: `${route.request().url()}&page_size=2` }),
  );
  await openPortal('/employees');

  await getButton(page, 'Show more').click();

  await expect(page.locator('tbody tr')).toHaveCount(4);
});

test('a password reset shows a new temporary password', async ({ page, openSearch }) => {
  const { name, email } = (await createStaffedCentre()).technician.user;
  const row = await openSearch('/employees', email);

  await getButton(row, `Reset password ${name}`).click();
  await getButton(page, 'Reset password').click();

  const password = await page.getByRole('code').innerText();
  await expect(obtainTokens(createAnonymousClient(), { email, password })).rejects.toMatchObject({
    code: 'password_change_required',
  });
});

test('the audit log names who changed a role', async ({ page, openPortal }) => {
  const admin = await getDemoAccount('admin');
  const { user } = (await createStaffedCentre()).technician;
  await updateEmployee(admin.client, user.id, { role: 'centre_manager' });

  await openPortal(`/audit-log?subject_id=${user.id}`);

  await expect(getRow(page, 'Technician → Centre manager')).toContainText(admin.user.name);
});

test('the Roles page lists the holders of the chosen role', async ({ page, openPortal }) => {
  const manager = await getDemoAccount('centre_manager');
  await openPortal('/roles');

  await page.getByRole('button', { name: /^Centre manager/ }).click();

  await expect(getRow(page, manager.user.email)).toContainText(manager.user.centre!.name);
});
