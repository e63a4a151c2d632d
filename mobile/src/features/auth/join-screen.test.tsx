import { screen } from '@testing-library/react-native';

import { createInMemoryApi } from '@/dev/in-memory-api';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

async function submitInvitationCode(api) {
  await renderApp({ api, url: '/join' });
  fillFields({ 'E-mail': 'kiran@example.com', 'Invitation code': 'K7QM-2XHD' });
  pressButton('Continue');
}

it('says that an invitation has expired before asking for details', async () => {
  const api = createInMemoryApi();
  api.stubError('POST /auth/preview-invitation', 400, 'invitation_expired', 'code');

  await submitInvitationCode(api);

  expect(await screen.findByText(/^This invitation has expired/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your name')).toBeNull();
});

it('warns that joining deletes an unapproved registration', async () => {
  const api = createInMemoryApi();
  api.stubResponse('POST /auth/preview-invitation', () => ({
    organisation_name: 'Deccan Motors',
    invited_by_name: 'Asha Rao',
    replaced_organisation_name: 'Kiran Haulage',
  }));

  await submitInvitationCode(api);

  expect(await screen.findByText(/^You registered Kiran Haulage/)).toBeOnTheScreen();
});
