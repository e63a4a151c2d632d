import { getMe, inviteColleague, previewInvitation, removeColleague } from '@sootline/api-client';
import {
  createAnonymousClient,
  createApprovedOem,
  createColleague,
  createSubmittedJob,
  createUniqueEmail,
  readMailedCode,
} from '@sootline/test-support';
import { fireEvent, screen } from '@testing-library/react-native';

import { submitSignIn } from '@/dev/testing/account-actions';
import { createServicesWithoutLiveUpdates } from '@/dev/testing/fake-services';
import { fillFields, findAndPressButton, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

async function openColleagues() {
  const owner = await createApprovedOem();
  const colleague = await createColleague(owner, 'Kiran Desai');
  await renderApp({ credentials: owner.credentials, url: '/colleagues' });
  await screen.findByText('Kiran Desai');
  return colleague;
}

test("an invited colleague joins from Sign-in and sees the organisation's jobs", async () => {
  const owner = await createApprovedOem();
  const job = await createSubmittedJob(owner);
  const email = createUniqueEmail();
  await inviteColleague(owner.client, owner.organisation.id, { email });
  const code = (await readMailedCode(email)).toLowerCase().replace('-', ' ');
  await renderApp();

  pressButton('I have an invitation');
  await screen.findByLabelText('Invitation code');
  fillFields({ 'E-mail': email, 'Invitation code': code });
  pressButton('Continue');
  await screen.findByLabelText('Your name');
  fillFields({ 'Your name': 'Dev Nair', Phone: '98220 12345', Password: 'soot and ash 42' });
  pressButton('Join');

  expect(await screen.findByText(job.ticket_number)).toBeOnTheScreen();
});

test('the code of a withdrawn invitation no longer works', async () => {
  const email = createUniqueEmail();
  await renderApp({ credentials: (await createApprovedOem()).credentials, url: '/colleagues' });
  pressButton('Invite a colleague');
  fillFields({ 'Their e-mail': email });
  pressButton('Send invitation');
  await screen.findByText(`Invitation sent to ${email}`);
  const body = { email, code: await readMailedCode(email) };

  await findAndPressButton(/^Withdraw the invitation/);
  pressButton('Withdraw invitation');

  await screen.findByText('Invitation withdrawn');
  await expect(previewInvitation(createAnonymousClient(), body)).rejects.toMatchObject({
    code: 'invalid_code',
  });
});

test('the former owner can only read after handing ownership over', async () => {
  const colleague = await openColleagues();

  pressButton('Make Kiran Desai the owner');
  pressButton('Hand over');

  expect(await screen.findByText(/^Only the account owner can invite/)).toBeOnTheScreen();
  expect((await getMe(colleague.client)).is_owner).toBe(true);
});

test('a colleague whom the owner removes loses access', async () => {
  const colleague = await openColleagues();

  pressButton('Remove Kiran Desai');
  pressButton('Remove colleague');

  await screen.findByText('Work with your team');
  await expect(getMe(colleague.client)).rejects.toMatchObject({ status: 401 });
});

test("a removed colleague's next request returns to Sign-in", async () => {
  const owner = await createApprovedOem();
  const colleague = await createColleague(owner);
  await renderApp({
    services: createServicesWithoutLiveUpdates(),
    credentials: colleague.credentials,
  });
  const filtersTab = await screen.findByRole('tab', { name: 'Filters' });

  await removeColleague(owner.client, owner.organisation.id, colleague.user.id);
  fireEvent.press(filtersTab);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test("a removed colleague deletes the account, and the phone's copies, from Sign-in", async () => {
  const owner = await createApprovedOem();
  const { credentials, user } = await createColleague(owner);
  await removeColleague(owner.client, owner.organisation.id, user.id);
  const { services } = await renderApp();
  await services.storage.setItem(`account/${user.id}/drafts`, '[]');

  await submitSignIn(credentials);
  await findAndPressButton('Delete my account');
  pressButton('Delete for good');

  await screen.findByText('Your account has been deleted');
  expect(JSON.stringify([...services.storage.items])).not.toContain(user.id);
});
