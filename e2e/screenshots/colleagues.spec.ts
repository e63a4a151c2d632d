import {
  inviteColleague,
  listInvitations,
  removeColleague,
  updateOrganisation,
} from '@sootline/api-client';
import {
  createApprovedOem,
  createColleague,
  createPendingOem,
  createUniqueEmail,
  createUniqueGstin,
  getDemoAccount,
  readMailedCode,
} from '@sootline/test-support';

import { fillFields, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { captureLoadingState, captureWhenShown } from './capture';

test("an owner's Colleagues", async ({ openApp }) => {
  const account = await createApprovedOem();
  const page = await openApp({ account, path: '/colleagues' });
  await captureWhenShown(page, 'Work with your team', 'colleagues-alone');

  const colleague = await createColleague(account, 'Kiran Desai');
  await pressButton(page, 'Invite a colleague');
  await fillFields(page, { 'Their e-mail': colleague.user.email });
  await pressButton(page, 'Send invitation');
  await captureWhenShown(page, 'already your colleague', 'colleagues-invite-refused');

  await fillFields(page, { 'Their e-mail': createUniqueEmail() });
  await pressButton(page, 'Send invitation');
  await captureWhenShown(page, 'Expires on', 'colleagues');

  await pressButton(page, /Withdraw the invitation/);
  await captureWhenShown(page, 'will stop working', 'colleagues-withdraw');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Make Kiran Desai the owner');
  await captureWhenShown(page, 'cannot take this back', 'colleagues-hand-over');
  await pressButton(page, 'Cancel');

  await failRequests(page, `**/users/${colleague.user.id}`);
  await pressButton(page, 'Remove Kiran Desai');
  await pressButton(page, 'Remove colleague');
  await captureWhenShown(page, 'Could not reach', 'colleagues-remove-failed');

  await page.goto('/profile/delete');
  await captureWhenShown(page, 'Hand ownership over first', 'delete-account-owner');
});

test('an expired invitation, while the company awaits approval again', async ({ openApp }) => {
  const account = await createApprovedOem();
  const { client, organisation } = account;
  await inviteColleague(client, organisation.id, { email: createUniqueEmail() });
  await updateOrganisation(client, organisation.id, { gstin: createUniqueGstin() });
  const [invitation] = (await listInvitations(client, organisation.id)).results;
  const results = [{ ...invitation, is_expired: true, expires_at: new Date().toISOString() }];
  const page = await openApp({
    account,
    path: '/colleagues',
    prepare: (page) =>
      page.route('**/api/organisations/*/invitations', async (route) =>
        route.fulfill({ response: await route.fetch(), json: { results } }),
      ),
  });
  await captureWhenShown(page, 'Expired on', 'colleagues-expired-unapproved');
});

test('Colleagues before it loads', async ({ openApp }) => {
  const usersUrl = '**/api/organisations/*/users';
  const page = await openApp({
    account: await getDemoAccount('oem'),
    path: '/colleagues',
    prepare: (page) => failRequests(page, usersUrl),
  });
  await captureWhenShown(page, 'This did not load', 'colleagues-failed');

  await stallRequests(page, usersUrl);
  await pressButton(page, 'Retry');
  await captureLoadingState(page, 'colleagues-loading');

  await goOffline(page);
  await captureWhenShown(page, 'not on your phone', 'colleagues-offline');
});

test('joining with an invitation', async ({ openApp }) => {
  const owner = await createApprovedOem({
    company_name: 'Shree Siddhivinayak Earthmovers and Infrastructure Private Limited',
  });
  const { email } = (await createPendingOem({ company_name: 'Desai Haulage' })).credentials;
  await inviteColleague(owner.client, owner.organisation.id, { email });
  const page = await openApp();
  await pressButton(page, 'I have an invitation');
  await captureWhenShown(page, 'It looks like', 'join');

  await fillFields(page, { 'E-mail': email, 'Invitation code': 'K7QM-2XHD' });
  await pressButton(page, 'Continue');
  await captureWhenShown(page, 'This code is wrong', 'join-refused');

  await fillFields(page, { 'Invitation code': await readMailedCode(email) });
  await pressButton(page, 'Continue');
  await captureWhenShown(page, 'will be deleted', 'join-details');

  await fillFields(page, {
    'Your name': 'Venkatanarasimha Rajuvaripeta Subramaniam',
    Phone: '98220 12345',
    Password: 'soot and ash 42',
  });
  await pressButton(page, 'Join');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureWhenShown(page, 'Only the account owner', 'profile-colleague-long-text', 1250);

  await pressButton(page, /Colleagues/);
  await captureWhenShown(page, 'can invite or remove', 'colleagues-read-only');
});

test('Sign-in of a removed colleague', async ({ openApp }) => {
  const owner = await createApprovedOem();
  const { credentials, user } = await createColleague(owner);
  await removeColleague(owner.client, owner.organisation.id, user.id);
  const page = await openApp();
  await fillFields(page, { 'E-mail': credentials.email, Password: credentials.password });
  await pressButton(page, 'Sign in');
  await captureWhenShown(page, 'You were removed', 'sign-in-removed');

  await pressButton(page, 'Delete my account');
  await captureWhenShown(page, 'cannot be undone', 'sign-in-removed-delete');
});
