import { getJob, listCentres, updateCentre, updateEmployee } from '@sootline/api-client';
import {
  createJobScenario,
  createStaffedCentre,
  createUniqueEmail,
  getDemoAccount,
} from '@sootline/test-support';
import { randomUUID } from 'node:crypto';

import { failRequests } from '../support/network';
import { chooseOption, expect, FAILED_REQUEST, getButton, getRow, test } from './fixtures';

async function findCentre(name: string) {
  const { results } = await listCentres((await getDemoAccount('admin')).client, { search: name });
  return results[0];
}

test('a new centre takes its coordinates from the gazetteer', async ({ page, openPortal }) => {
  const name = `Whitefield ${randomUUID().slice(0, 8)}`;
  await openPortal(`/centres?search=${name}`);

  await getButton(page, 'Add centre').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await chooseOption(page, 'City', 'Bengaluru, Karnataka', 'bangalore');
  await getButton(page.getByRole('dialog'), 'Add centre').click();

  await expect(getRow(page, name)).toContainText('Bengaluru');
  expect((await findCentre(name)).latitude).toBeCloseTo(12.97, 1);
});

test('an edit changes only the edited field', async ({ page, openSearch }) => {
  const { centre } = await createStaffedCentre();
  await openSearch('/centres', centre.name);

  await getButton(page, `Edit ${centre.name}`).click();
  await page.getByLabel('Capacity').fill('35');
  await getButton(page, 'Save changes').click();

  await expect(getRow(page, centre.name)).toContainText('0 of 35');
  expect(await findCentre(centre.name)).toEqual({
    ...centre,
    has_active_staff: true,
    capacity: 35,
  });
});

test('a failed save keeps the typed values', FAILED_REQUEST, async ({ page, openSearch }) => {
  const { centre } = await createStaffedCentre();
  await openSearch('/centres', centre.name);
  await getButton(page, `Edit ${centre.name}`).click();
  await page.getByLabel('Capacity').fill('35');
  await failRequests(page, '**/api/centres/*');

  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await expect(page.getByLabel('Capacity')).toHaveValue('35');
});

test('a new centre takes typed coordinates', async ({ page, openPortal }) => {
  const name = `Quarry ${randomUUID().slice(0, 8)}`;
  await openPortal(`/centres?search=${name}`);

  await getButton(page, 'Add centre').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Type the town').check();
  await page.getByLabel('Town', { exact: true }).fill('Nighoje');
  await page.getByLabel('Latitude, longitude').fill('18.71, 73.79');
  await getButton(page.getByRole('dialog'), 'Add centre').click();

  await expect(getRow(page, name)).toContainText('Nighoje');
  expect(await findCentre(name)).toMatchObject({ latitude: 18.71, longitude: 73.79 });
});

test('deactivation first counts the jobs that it returns', async ({ page, openSearch }) => {
  const { centre, job, oem } = await createJobScenario('CentreSelected');
  await openSearch('/centres', centre.name);

  await getButton(page, `Deactivate ${centre.name}`).click();
  await expect(page.getByRole('dialog')).toContainText('1not yet accepted');
  await getButton(page, 'Deactivate').click();

  await expect(getRow(page, centre.name)).toContainText('Deactivated');
  expect((await getJob(oem.client, job.id)).status).toBe('Approved');
});

test('closing a dialog returns focus to the button that opened it', async ({
  page,
  openPortal,
}) => {
  await openPortal('/centres');
  await getButton(page, 'Add centre').click();
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Add centre')).toBeFocused();
});

test('an edit keeps what was changed since the dialog opened', async ({ page, openSearch }) => {
  const { centre } = await createStaffedCentre();
  await openSearch('/centres', centre.name);
  await getButton(page, `Edit ${centre.name}`).click();
  await page.getByLabel('Capacity').fill('35');
  await updateCentre((await getDemoAccount('admin')).client, centre.id, {
    is_accepting_jobs: false,
  });

  await getButton(page, 'Save changes').click();

  await expect(getRow(page, centre.name)).toContainText('0 of 35');
  expect((await findCentre(centre.name)).is_accepting_jobs).toBe(false);
});

test('a deactivated centre can be reactivated', async ({ page, openSearch }) => {
  const { centre } = await createStaffedCentre();
  await updateCentre((await getDemoAccount('admin')).client, centre.id, { is_active: false });
  const row = await openSearch('/centres', centre.name);

  await getButton(row, `Reactivate ${centre.name}`).click();
  await getButton(page, 'Reactivate').click();

  await expect(row).toContainText('Has space');
});

test('a centre without active staff is flagged until it gets some', async ({
  page,
  openSearch,
}) => {
  const { centre, technician } = await createStaffedCentre();
  const admin = await getDemoAccount('admin');
  await updateEmployee(admin.client, technician.user.id, { is_active: false });
  const row = await openSearch('/centres', centre.name);
  await expect(row).toContainText('No staff');

  await row.getByRole('link', { name: 'Add staff' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Asha Jadhav');
  await page.getByLabel('E-mail', { exact: true }).fill(createUniqueEmail());
  await getButton(page.getByRole('dialog'), 'Add employee').click();
  await getButton(page, 'Done').click();
  await page.goBack();

  await expect(row).toContainText('Has space');
});

test("a tall dialog's buttons stay in view on a short window", async ({ page, openSearch }) => {
  await page.setViewportSize({ width: 1280, height: 600 });
  await openSearch('/centres', 'Chakan Service Centre');

  await getButton(page, 'Add centre').click();

  await expect(getButton(page.getByRole('dialog'), 'Add centre')).toBeInViewport({ ratio: 1 });
});
