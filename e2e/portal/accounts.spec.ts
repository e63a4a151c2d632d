import { getMe, inviteColleague, listInvitations, updateOrganisation } from '@sootline/api-client';
import {
  approveOem,
  createApprovedOem,
  createColleague,
  createPendingOem,
  createSubmittedJob,
  createUniqueEmail,
  createUniqueGstin,
} from '@sootline/test-support';
import { randomUUID } from 'node:crypto';

import { expect, getButton, getRow, test } from './fixtures';

test('Approve approves the organisation', async ({ page, openSearch }) => {
  const oem = await createPendingOem();
  await openSearch('/accounts', oem.organisation.gstin);

  await getButton(page, 'Approve').click();

  await expect(page.getByText(`${oem.organisation.name} approved`)).toBeVisible();
  expect((await getMe(oem.client)).organisation?.status).toBe('Approved');
});

test('Reject passes the reason to the organisation', async ({ page, openSearch }) => {
  const oem = await createPendingOem();
  await openSearch('/accounts', oem.organisation.gstin);

  await getButton(page, 'Reject').click();
  await page.getByLabel('Reason').fill('The address is incomplete.');
  await getButton(page, 'Reject account').click();

  await expect(page.getByText(`${oem.organisation.name} rejected`)).toBeVisible();
  expect((await getMe(oem.client)).organisation?.reject_reason).toBe('The address is incomplete.');
});

test('a wrong check character is flagged', async ({ openSearch }) => {
  const gstin = createUniqueGstin().replace(/.$/, (character) => (character === 'A' ? 'B' : 'A'));
  await createPendingOem({ gstin });

  await expect(await openSearch('/accounts', gstin)).toContainText('Possible typo');
});

test('a GSTIN that an approved organisation holds cannot be approved', async ({
  page,
  openSearch,
}) => {
  const gstin = createUniqueGstin();
  await createPendingOem({ gstin });
  await approveOem(await createPendingOem({ gstin }));

  await openSearch('/accounts', gstin);

  await expect(page.getByText('An approved company already has this GSTIN')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeDisabled();
});

test('a GSTIN that changes during the review blocks approval', async ({ page, openSearch }) => {
  const { client, organisation, user } = await createPendingOem({ company_name: randomUUID() });
  await openSearch('/accounts', organisation.name);
  await expect(page.getByRole('link', { name: user.email })).toBeVisible();

  await updateOrganisation(client, organisation.id, { gstin: createUniqueGstin() });

  await expect(page.getByText('The company has just changed its GSTIN')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeDisabled();
});

test('a revoked approval leaves the organisation rejected', async ({ page, openSearch }) => {
  const oem = await createApprovedOem();
  await openSearch('/accounts?status=Approved', oem.organisation.gstin);

  await getButton(page, 'Revoke approval').click();
  await page.getByLabel('Reason').fill('The GSTIN was cancelled.');
  await getButton(page, 'Revoke').click();

  await expect(page.getByText(/^Approval of .* revoked$/)).toBeVisible();
  expect((await getMe(oem.client)).organisation?.status).toBe('Rejected');
});

test('Make owner replaces the owner', async ({ page, openSearch }) => {
  const oem = await createApprovedOem();
  const colleague = (await createColleague(oem)).user;
  await openSearch('/accounts?status=all', oem.organisation.gstin);

  await getButton(page, `Make owner: ${colleague.name}`).click();
  await getButton(page, 'Make owner').click();

  await expect(page.getByText(`${colleague.name} is now the owner`)).toBeVisible();
  expect((await getMe(oem.client)).is_owner).toBe(false);
});

test("the admin can invite an owner's successor", async ({ page, openSearch }) => {
  const { client, organisation } = await createApprovedOem();
  const email = createUniqueEmail();
  await openSearch('/accounts?status=all', organisation.gstin);

  await getButton(page, 'Invite someone').click();
  await page.getByLabel('Their e-mail').fill(email);
  await getButton(page, 'Send invitation').click();

  await expect(page.getByText(`Invitation sent to ${email}`)).toBeVisible();
  expect((await listInvitations(client, organisation.id)).results).toMatchObject([{ email }]);
});

test('an invitation can be withdrawn', async ({ page, openSearch }) => {
  const { client, organisation } = await createApprovedOem();
  const { email } = await inviteColleague(client, organisation.id, { email: createUniqueEmail() });
  await openSearch('/accounts?status=all', organisation.gstin);

  await getButton(page, `Withdraw: ${email}`).click();
  await getButton(page, 'Withdraw').click();

  await expect(page.getByText('Invitation withdrawn')).toBeVisible();
  expect((await listInvitations(client, organisation.id)).results).toEqual([]);
});

test('a search of the waiting accounts widens to all accounts', async ({ page, openPortal }) => {
  const { organisation } = await createApprovedOem();
  await openPortal('/accounts');

  await page.getByRole('searchbox').fill(organisation.gstin);
  await page.getByRole('link', { name: 'Search all accounts' }).click();

  await expect(getRow(page, organisation.gstin)).toContainText('Approved');
});

test("an account's jobs leave out those of a namesake", async ({ page, openSearch }) => {
  const [oem, namesake] = await Promise.all([createApprovedOem(), createApprovedOem()]);
  const [job] = await Promise.all([createSubmittedJob(oem), createSubmittedJob(namesake)]);
  await openSearch('/accounts?status=all', oem.organisation.gstin);

  await page.getByRole('link', { name: 'See its jobs' }).click();

  await expect(page.getByRole('table').getByRole('link')).toContainText([job.ticket_number]);
  await expect(page.getByRole('row')).toHaveCount(2);
});

test('a job links to its account after the GSTIN has changed', async ({ page, openPortal }) => {
  const oem = await createApprovedOem();
  const job = await createSubmittedJob(oem);
  const gstin = createUniqueGstin();
  await updateOrganisation(oem.client, oem.organisation.id, { gstin });
  await openPortal(`/jobs/${job.id}`);

  await page.getByRole('link', { name: oem.organisation.name }).click();

  await expect(page.getByRole('region', { name: 'Review account' })).toContainText(gstin);
});
