import { getMe, listInvitations, updateOrganisation } from '@sootline/api-client';
import {
  approveOem,
  createApprovedOem,
  createPendingOem,
  createUniqueEmail,
  createUniqueGstin,
} from '@sootline/test-support';
import { randomUUID } from 'node:crypto';

import { expect, getButton, searchForRow, test } from './fixtures';
import { createColleague } from './scenarios';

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

test('a GSTIN that changes during the review blocks approval', async ({ page }) => {
  const { client, organisation, user } = await createPendingOem({ company_name: randomUUID() });
  await searchForRow(page, organisation.name);
  await expect(page.getByRole('link', { name: user.email })).toBeVisible();

  await updateOrganisation(client, organisation.id, { gstin: createUniqueGstin() });

  await expect(page.getByText('The company has just changed its GSTIN')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeDisabled();
});

test('a revoked approval leaves the organisation rejected', async ({ page }) => {
  const oem = await createApprovedOem();
  await page.getByRole('button', { name: /^Approved/ }).click();
  await searchForRow(page, oem.organisation.gstin);

  await getButton(page, 'Revoke approval').click();
  await page.getByLabel('Reason').fill('The GSTIN was cancelled.');
  await getButton(page, 'Revoke').click();

  await expect(page.getByText(/^Approval of .* revoked$/)).toBeVisible();
  expect((await getMe(oem.client)).organisation?.status).toBe('Rejected');
});

test('Make owner replaces the owner', async ({ page }) => {
  const oem = await createApprovedOem();
  const colleague = await createColleague(oem);
  await getButton(page, 'All').click();
  await searchForRow(page, oem.organisation.gstin);

  await getButton(page, `Make owner: ${colleague.name}`).click();
  await getButton(page, 'Make owner').click();

  await expect(page.getByText(`${colleague.name} is now the owner`)).toBeVisible();
  expect((await getMe(oem.client)).is_owner).toBe(false);
});

test("the admin can invite an owner's successor", async ({ page }) => {
  const { client, organisation } = await createApprovedOem();
  const email = createUniqueEmail();
  await getButton(page, 'All').click();
  await searchForRow(page, organisation.gstin);

  await getButton(page, 'Invite someone').click();
  await page.getByLabel('Their e-mail').fill(email);
  await getButton(page, 'Send invitation').click();

  await expect(page.getByText(`Invitation sent to ${email}`)).toBeVisible();
  expect((await listInvitations(client, organisation.id)).results).toMatchObject([{ email }]);
});
