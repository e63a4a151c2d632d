import { getDemoAccount, startTestServer } from '@sootline/test-support';

import {
  test as base,
  blockLiveUpdates,
  chooseOption,
  expect,
  FAILED_REQUEST,
  getButton,
  getRow,
  submitSignIn,
} from './fixtures';

/** `page` is signed in to a server of its own, whose database holds only the first admin. */
const test = base.extend({
  page: async ({ page, baseURL }, use) => {
    const server = await startTestServer();
    try {
      await page.route(`${baseURL}/api/**`, async (route) => {
        const url = route.request().url().replace(baseURL!, server.url);
        await route.fulfill({ response: await route.fetch({ url }) });
      });
      await blockLiveUpdates(page);
      await page.goto('/');
      await submitSignIn(page, (await getDemoAccount('admin')).credentials);
      await use(page);
      await page.unrouteAll({ behavior: 'wait' });
    } finally {
      await server.stop();
    }
  },
});

test('the first admin adds a centre and its technician', async ({ page }) => {
  const dialog = page.getByRole('dialog');

  await page.getByRole('link', { name: 'Centres' }).click();
  await expect(page.getByText('No centres yet')).toBeVisible();
  await getButton(page, 'Add centre').click();
  await dialog.getByLabel('Name').fill('Hosur Filter Works');
  await chooseOption(page, 'City', 'Tamil Nadu', 'hosur');
  await getButton(dialog, 'Add centre').click();

  await page.getByRole('link', { name: 'Employees' }).click();
  await getButton(page, 'Add employee').click();
  await dialog.getByLabel('Name').fill('Asha Jadhav');
  await dialog.getByLabel('E-mail').fill('asha@sootline.example');
  await chooseOption(page, 'Centre', 'Hosur Filter Works');
  await getButton(dialog, 'Add employee').click();
  await getButton(dialog, 'Done').click();

  await expect(getRow(page, 'Asha Jadhav')).toContainText('Hosur Filter Works');
});

test('the last admin cannot be deactivated', FAILED_REQUEST, async ({ page }) => {
  await page.getByRole('link', { name: 'Employees' }).click();

  await page.getByRole('button', { name: /^Deactivate / }).click();
  await getButton(page, 'Deactivate').click();

  await expect(page.getByRole('alert')).toContainText('the only active administrator');
});
