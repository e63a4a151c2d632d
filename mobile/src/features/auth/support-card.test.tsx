import { screen } from '@testing-library/react-native';

import type { SupportContact } from '@/config/support-contact';
import { buildMe, buildOrganisation, createInMemoryApi } from '@/dev/in-memory-api';
import { submitSignIn } from '@/dev/testing/account-actions';
import { createFakeServices } from '@/dev/testing/fake-services';
import { pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

const CONTACT = { phone: '+91 20 2612-3456', email: 'support@example.com' };
const SUPPORT_BUTTON = { name: /^(Call|E-mail) support/ };

describe('a rejected company', () => {
  async function openRejection(supportContact: SupportContact) {
    const api = createInMemoryApi();
    const services = { ...createFakeServices(api), supportContact };
    const organisation = buildOrganisation({ status: 'Rejected', reject_reason: 'Wrong name.' });
    await renderApp({ services, credentials: api.addUser(buildMe({ organisation })) });
    await screen.findByText('Your details were not approved');
    return services;
  }

  it.each([
    [/^Call support/, 'tel:+912026123456'],
    [/^E-mail support/, 'mailto:support@example.com'],
  ])('presses %s to open %s', async (name, expectedUrl) => {
    const { linking } = await openRejection(CONTACT);

    pressButton(name);

    expect(linking.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('is told when no app opens the contact', async () => {
    const { linking } = await openRejection(CONTACT);
    linking.openUrl.mockRejectedValue(new Error('No handler for mailto.'));

    pressButton(/^E-mail support/);

    expect(await screen.findByText(/can open support@example\.com/)).toBeOnTheScreen();
  });

  it('is offered only the contact that is set', async () => {
    await openRejection({ phone: '', email: CONTACT.email });

    expect(screen.getByRole('button', SUPPORT_BUTTON)).toHaveTextContent(/^E-mail support/);
  });

  it('is offered none when neither is set', async () => {
    await openRejection({});

    expect(screen.queryByRole('button', SUPPORT_BUTTON)).toBeNull();
  });
});

describe('Sign-in', () => {
  async function failSignIn(errorCode: string) {
    const api = createInMemoryApi();
    api.stubError('POST /auth/login', 401, errorCode);
    await renderApp({ services: { ...createFakeServices(api), supportContact: CONTACT } });
    await submitSignIn({ email: 'staff@example.com', password: 'a password' });
  }

  it.each(['account_deactivated', 'temporary_password_expired'])(
    'offers support after %s',
    async (code) => {
      await failSignIn(code);

      expect(await screen.findAllByRole('button', SUPPORT_BUTTON)).toHaveLength(2);
    },
  );

  it('offers no support after a wrong password', async () => {
    await failSignIn('invalid_credentials');

    await screen.findByText('The e-mail or password is not right.');
    expect(screen.queryByRole('button', SUPPORT_BUTTON)).toBeNull();
  });
});
