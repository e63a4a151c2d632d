import { getDemoAccount, startTestServer, type RunningServer } from '@sootline/test-support';

import {
  blockLiveUpdates,
  chooseOption,
  expect,
  FAILED_REQUEST,
  getButton,
  getRow,
  submitSignIn,
  test,
} from './fixtures';

let server: RunningServer;

// One worker runs both tests, so that they share one server, whose database holds only the admin.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  server = await startTestServer();
});

test.afterAll(() => server.stop());

test.beforeEach(async ({ page, baseURL }) => {
  await page.route(`${baseURL}/api/**`, async (route) => {
    const url = route.request().url().replace(baseURL!, server.url);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await blockLiveUpdates(page);
  await page.goto('/');
  await submitSignIn(page, (await getDemoAccount('admin')).credentials);
});

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'wait' }));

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

  await getRow(page, 'Administrator')
    .getByRole('button', { name: /^Deactivate / })
    .click();
  await getButton(page, 'Deactivate').click();

  await expect(page.getByRole('alert')).toContainText('the only active administrator');
});
