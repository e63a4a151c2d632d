import { getDemoAccount, startTestServer, type RunningServer } from '@sootline/test-support';

import {
  chooseOption,
  expect,
  FAILED_REQUEST,
  getButton,
  getRow,
  submitSignIn,
  test,
} from './fixtures';
import { blockLiveUpdates } from './network';

const SERVER_START_TIMEOUT_MS = 240_000;

let server: RunningServer;

// One worker runs both tests, so that they share one server, whose database holds only the admin.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  // Migrating a database competes with the other worker's browser for the processor.
  test.setTimeout(SERVER_START_TIMEOUT_MS);
  server = await startTestServer();
});

test.afterAll(() => server.stop());

test.beforeEach(async ({ page, baseURL }) => {
  await page.route(`${baseURL}/api/**`, (route) =>
    route.continue({ url: route.request().url().replace(baseURL!, server.url) }),
  );
  await blockLiveUpdates(page);
  await page.goto('/');
  await submitSignIn(page, (await getDemoAccount('admin')).credentials);
});

test('the checklist leads the first admin to a centre and its staff', async ({ page }) => {
  const dialog = page.getByRole('dialog');
  const checklist = page.getByRole('region', { name: 'Set up Sootline' });

  await checklist.getByRole('link', { name: 'Add a centre' }).click();
  await expect(page.getByText('No centres yet')).toBeVisible();
  await dialog.getByLabel('Name').fill('Hosur Filter Works');
  await chooseOption(page, 'City', 'Tamil Nadu', 'hosur');
  await getButton(dialog, 'Add centre').click();

  await checklist.getByRole('link', { name: 'Add staff' }).click();
  await dialog.getByLabel('Name').fill('Asha Jadhav');
  await dialog.getByLabel('E-mail').fill('asha@sootline.example');
  await chooseOption(page, 'Centre', 'Hosur Filter Works');
  await getButton(dialog, 'Add employee').click();
  await getButton(dialog, 'Done').click();

  await expect(getRow(page, 'Asha Jadhav')).toContainText('Hosur Filter Works');
  await expect(checklist).toBeHidden();
});

test('the last admin cannot be deactivated', FAILED_REQUEST, async ({ page }) => {
  await page.getByRole('link', { name: 'Employees' }).click();

  await getRow(page, 'Administrator')
    .getByRole('button', { name: /^Deactivate / })
    .click();
  await getButton(page, 'Deactivate').click();

  await expect(page.getByRole('alert')).toContainText('the only active administrator');
});
