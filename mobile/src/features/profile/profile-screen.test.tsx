import { fireEvent, screen } from '@testing-library/react-native';

import { buildMe, buildStaffMe, createInMemoryApi } from '@/dev/in-memory-api';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

const OTHER_GSTIN = '29AAGCB7383J1Z4';

async function openProfile(user = buildMe()) {
  const api = createInMemoryApi();
  const app = await renderApp({ api, credentials: api.addUser(user), url: '/profile' });
  await screen.findByText(user.email);
  return { api, user, ...app };
}

async function openForm(buttonName, firstLabel) {
  const app = await openProfile();
  pressButton(buttonName);
  await screen.findByLabelText(firstLabel);
  return app;
}

it("shows a staff member's centre", async () => {
  const { user } = await openProfile(buildStaffMe());

  expect(screen.getByText(user.centre.name)).toBeOnTheScreen();
});

it('offers no company editing to a colleague of the owner', async () => {
  await openProfile(buildMe({ is_owner: false }));

  expect(screen.queryByText('Edit company details')).toBeNull();
});

it("offers a technician neither account deletion nor the centre's figures", async () => {
  await openProfile(buildStaffMe());

  expect(screen.queryByText(/Delete account|Intake and figures/)).toBeNull();
});

it('opens the notification toggles', async () => {
  const { api } = await openProfile();
  api.stubResponse('GET /notification-preferences', () => ({
    is_action_push_enabled: true,
    is_progress_push_enabled: true,
    is_account_push_enabled: true,
  }));

  pressButton('Notifications');

  expect(await screen.findAllByRole('switch')).toHaveLength(3);
});

describe('change password', () => {
  it('shows a wrong current password under its field', async () => {
    const { api } = await openForm('Change password', 'Current password');
    api.stubError('POST /me/change-password', 400, 'incorrect_password', 'current_password');

    fillFields({ 'Current password': 'wrong', 'New password': 'soot and ash 42' });
    pressButton('Save');

    expect(await screen.findByHintText('This is not your current password.')).toBeOnTheScreen();
  });
});

describe('contact details', () => {
  const openContactForm = () => openForm('Edit contact details', 'Your name');

  it('shows the saved name in Profile', async () => {
    const { api, user } = await openContactForm();
    api.stubResponse('PATCH /me', ({ body }) => Object.assign(user, body));

    fillFields({ 'Your name': ' Asha Rao ' });
    pressButton('Save');

    expect(await screen.findByText('Asha Rao')).toBeOnTheScreen();
  });

  it('keeps the typed name when the save fails', async () => {
    const { api } = await openContactForm();
    api.stubError('PATCH /me', 503, 'error');

    fillFields({ 'Your name': 'Asha Rao' });
    pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Asha Rao');
  });
});

describe('company details', () => {
  async function openCompanyForm(savedFields) {
    const { api, user } = await openForm('Edit company details', 'GSTIN');
    api.stubResponse('PATCH /organisations/:id', ({ body }) => {
      const organisation = { ...user.organisation, ...body, ...savedFields };
      api.stubResponse('GET /me', () => ({ ...user, organisation }));
      return organisation;
    });
    return { api, user };
  }

  it('saves without a warning when the GSTIN differs only in case', async () => {
    const { user } = await openCompanyForm();

    fillFields({ 'Company name': 'Deccan Trucks', GSTIN: user.organisation.gstin.toLowerCase() });
    pressButton('Save');

    expect(await screen.findByText('Deccan Trucks')).toBeOnTheScreen();
  });

  it('warns before it sends a new GSTIN', async () => {
    const { api } = await openCompanyForm();

    fillFields({ GSTIN: OTHER_GSTIN });
    pressButton('Save');

    expect(await screen.findByText('Change the GSTIN?')).toBeOnTheScreen();
    expect(api.listRequests('PATCH /organisations/:id')).toEqual([]);
  });

  it('opens Awaiting Approval after a confirmed GSTIN change', async () => {
    await openCompanyForm({ status: 'Pending' });

    fillFields({ GSTIN: OTHER_GSTIN });
    pressButton('Save');
    fireEvent.press(await screen.findByRole('button', { name: 'Change GSTIN' }));

    expect(await screen.findByText('We are checking your details')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('warns about a job that has not been sent', async () => {
    const api = createInMemoryApi();
    await renderApp({ api, credentials: api.addUser() });
    fireEvent.press(await screen.findByRole('button', { name: 'New Job' }));
    fireEvent.changeText(await screen.findByLabelText('Registration'), 'MH 12 AB 1234');
    pressButton('Back');
    fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));

    pressButton('Sign out');

    expect(await screen.findByText('1 item has not been sent')).toBeOnTheScreen();
  });

  it('returns to Sign-in after a confirmation', async () => {
    await openProfile();

    pressButton('Sign out');
    fireEvent.press(await screen.findByRole('button', { name: 'Yes, sign out' }));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
