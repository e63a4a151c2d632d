import { getMe, updateOrganisation } from '@sootline/api-client';
import { approveOem, createPendingOem, createUniqueGstin } from '@sootline/test-support';

import { expect, FAILED_REQUEST, getButton, searchForRow, test } from './fixtures';

test.beforeEach(({ openPortal }) => openPortal('/accounts'));

test('Approve approves the organisation', async ({ page }) => {
  const oem = await createPendingOem();
  await searchForRow(page, oem.organisation.gstin);

  await getButton(page, 'Approve').click();

  await expect(page.getByText(`${oem.organisation.name} approved`)).toBeVisible();
  expect((await getMe(oem.client)).organisation?.status).toBe('Approved');
});

test('Reject passes the reason to the organisation', async ({ page }) => {
  const oem = await createPendingOem();
  await searchForRow(page, oem.organisation.gstin);

  await getButton(page, 'Reject').click();
  await page.getByLabel('Reason').fill('The address is incomplete.');
  await getButton(page, 'Reject account').click();

  await expect(page.getByText(`${oem.organisation.name} rejected`)).toBeVisible();
  expect((await getMe(oem.client)).organisation?.reject_reason).toBe('The address is incomplete.');
});

test('a wrong check character is flagged', async ({ page }) => {
  const gstin = createUniqueGstin().replace(/.$/, (character) => (character === 'A' ? 'B' : 'A'));
  await createPendingOem({ gstin });

  await expect(await searchForRow(page, gstin)).toContainText('Possible typo');
});

test('a GSTIN that an approved organisation holds cannot be approved', async ({ page }) => {
  const gstin = createUniqueGstin();
  await createPendingOem({ gstin });
  await approveOem(await createPendingOem({ gstin }));

  await searchForRow(page, gstin);

  await expect(page.getByText('An approved company already has this GSTIN')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeDisabled();
});

test('a GSTIN that changed during the review is not approved', FAILED_REQUEST, async ({ page }) => {
  const { client, organisation } = await createPendingOem();
  await searchForRow(page, organisation.gstin);
  await updateOrganisation(client, organisation.id, { gstin: createUniqueGstin() });

  await getButton(page, 'Approve').click();

  await expect(page.getByText('The company has just changed its GSTIN.')).toBeVisible();
});
