import { fireEvent, screen } from '@testing-library/react-native';

import { buildMe, buildOrganisation, createInMemoryApi } from '@/dev/in-memory-api';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

const EXPIRED_INVITATION = {
  id: 'invitation',
  email: 'kiran@example.com',
  invited_by_name: 'Asha Rao',
  expires_at: '2026-01-04T08:00:00Z',
  is_expired: true,
};

async function openColleagues(user = buildMe()) {
  const api = createInMemoryApi();
  const colleague = buildMe({ name: 'Dev Nair', is_owner: !user.is_owner });
  api.stubResponse('GET /organisations/:id/users', () => ({ results: [user, colleague] }));
  api.stubResponse('GET /organisations/:id/invitations', () => ({ results: [EXPIRED_INVITATION] }));
  await renderApp({ api, credentials: api.addUser(user), url: '/colleagues' });
  await screen.findByText('Dev Nair');
  return api;
}

it('is read-only for a colleague of the owner', async () => {
  await openColleagues(buildMe({ is_owner: false }));

  expect(screen.queryByRole('button', { name: /Invite|Remove|Make|Withdraw/ })).toBeNull();
});

it.each(['Invite a colleague', 'Send the invitation to kiran@example.com again'])(
  'disables "%s" while the organisation awaits approval',
  async (name) => {
    await openColleagues(buildMe({ organisation: buildOrganisation({ status: 'Pending' }) }));

    expect(await screen.findByRole('button', { name })).toBeDisabled();
  },
);

it('sends an expired invitation again', async () => {
  const api = await openColleagues();
  api.stubResponse('POST /organisations/:id/invitations', () => EXPIRED_INVITATION);

  fireEvent.press(await screen.findByRole('button', { name: /^Send the invitation to kiran/ }));

  expect(await screen.findByText('Invitation sent to kiran@example.com')).toBeOnTheScreen();
});

it('says why an address cannot be invited', async () => {
  const api = await openColleagues();
  api.stubError('POST /organisations/:id/invitations', 400, 'already_colleague', 'email');

  pressButton('Invite a colleague');
  fillFields({ 'Their e-mail': 'dev@example.com' });
  pressButton('Send invitation');

  expect(await screen.findByText('This person is already your colleague.')).toBeOnTheScreen();
});

it('starts the next invitation with an empty address', async () => {
  const api = await openColleagues();
  api.stubResponse('POST /organisations/:id/invitations', () => EXPIRED_INVITATION);
  pressButton('Invite a colleague');
  fillFields({ 'Their e-mail': 'dev@example.com' });
  pressButton('Send invitation');
  await screen.findByText('Invitation sent to dev@example.com');

  pressButton('Invite a colleague');

  expect(await screen.findByLabelText('Their e-mail')).toHaveDisplayValue('');
});

it('keeps the confirmation open when a removal fails', async () => {
  const api = await openColleagues();
  api.stubError('DELETE /organisations/:id/users/:userId', 503, 'error');

  pressButton('Remove Dev Nair');
  pressButton('Remove colleague');

  await screen.findByText(/^Sootline has a problem/);
  expect(screen.getByText('Remove Dev Nair?')).toBeOnTheScreen();
});
