import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMe, buildOrganisation, createInMemoryApi } from '@/dev/in-memory-api';
import { HttpError } from '@/dev/in-memory-api/http';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

async function openDeletion({ user = buildMe(), colleagues = [], url = '/profile/delete' } = {}) {
  const api = createInMemoryApi();
  api.stubResponse('GET /organisations/:id/users', () => ({ results: [user, ...colleagues] }));
  const { services } = await renderApp({ api, credentials: api.addUser(user), url });
  return { api, services, user };
}

async function confirmDeletion() {
  await screen.findByLabelText('Password');
  fillFields({ Password: 'soot and ash 42' });
  pressButton('Delete my account');
  fireEvent.press(await screen.findByRole('button', { name: 'Delete for good' }));
}

async function savePhoto({ localFiles }, accountId) {
  const path = `accounts/${accountId}/photos/1.jpg`;
  await localFiles.saveFile(localFiles.writeTemporaryFile(new Uint8Array(1)), path);
  return path;
}

it('asks an owner with colleagues to hand ownership over', async () => {
  await openDeletion({ colleagues: [buildMe({ is_owner: false })] });

  expect(await screen.findByText('Hand ownership over first')).toBeOnTheScreen();
});

it('is open to an organisation that awaits approval', async () => {
  const user = buildMe({ organisation: buildOrganisation({ status: 'Pending' }) });
  await openDeletion({ user, url: '/' });

  pressButton(/Account settings/);
  fireEvent.press(await screen.findByRole('button', { name: 'Delete account' }));

  expect(await screen.findByText('Job records and issued reports')).toBeOnTheScreen();
});

it("deletes this account's photos and no other account's", async () => {
  const { api, services, user } = await openDeletion();
  api.stubResponse('POST /me/delete', () => undefined);
  await savePhoto(services, user.id);
  const otherPath = await savePhoto(services, 'other-account');

  await confirmDeletion();

  await screen.findByText('Your account has been deleted');
  expect(services.localFiles.listSavedPaths()).toEqual([otherPath]);
});

it('deletes the downloads', async () => {
  const { api, services } = await openDeletion();
  api.stubResponse('POST /me/delete', () => undefined);
  await services.documents.cacheBytes(new Uint8Array(1), { name: 'a.csv', mimeType: 'text/csv' });

  await confirmDeletion();

  await screen.findByText('Your account has been deleted');
  expect(services.documents.contentByUri.size).toBe(0);
});

it.each([
  [400, 'incorrect_password', 'This is not your current password.'],
  [503, 'error', /^Sootline has a problem/],
])('deletes nothing on the phone after a %i response', async (status, code, message) => {
  const { api, services, user } = await openDeletion();
  api.stubError('POST /me/delete', status, code);
  const path = await savePhoto(services, user.id);

  await confirmDeletion();

  await screen.findByText(message);
  expect(services.localFiles.listSavedPaths()).toEqual([path]);
});

describe('when the server deleted the account but its response was lost', () => {
  async function deleteWithLostResponse() {
    const { api, services } = await openDeletion();
    api.stubResponse('POST /me/delete', () => {
      api.usersByToken.clear();
      throw new HttpError(504, 'error');
    });
    // On a phone the erasure is slow enough for the expired session to open Sign-in first.
    jest.spyOn(services.localFiles, 'deleteDirectory').mockImplementation(async () => {
      await screen.findByText('You have been signed out');
    });
    await confirmDeletion();
  }

  it('completes', async () => {
    await deleteWithLostResponse();

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  });

  it('leaves no address on Sign-in, although the session expired first', async () => {
    await deleteWithLostResponse();

    await screen.findByText('Your account has been deleted');
    await waitFor(() => expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(''));
  });
});
