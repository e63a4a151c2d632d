import { getMe } from '@sootline/api-client';

import { buildMe, buildStaffMe, createInMemoryApi } from '@/dev/in-memory-api';
import { createFakeServices } from '@/dev/testing/fake-services';

import { createSessionStore } from './session-store';

async function createSignedInStore() {
  const api = createInMemoryApi();
  const services = createFakeServices(api);
  const store = createSessionStore(services);
  await store.getState().signIn(api.addUser());
  return { api, services, store, session: store.getState().session };
}

async function restoreSession(services) {
  const store = createSessionStore(services);
  await store.getState().restoreSession();
  return store.getState().session;
}

it('restores the user without a connection', async () => {
  const { services, session } = await createSignedInStore();
  services.network.setOnline(false);

  expect((await restoreSession(services)).user).toEqual(session.user);
});

it('restores no session from unreadable storage', async () => {
  const { services } = await createSignedInStore();
  await services.storage.setItem('session', '{"tok');

  expect(await restoreSession(services)).toBeNull();
});

it('ends the session when the server refuses the refresh token', async () => {
  const { api, services, store, session } = await createSignedInStore();
  api.usersByToken.clear();

  await expect(getMe(session.client)).rejects.toMatchObject({ status: 401 });

  expect(store.getState()).toMatchObject({ session: null, endReason: 'expired' });
  expect(await restoreSession(services)).toBeNull();
});

it('keeps the session when the refresh fails with a server error', async () => {
  const { api, store, session } = await createSignedInStore();
  api.stubError('GET /me', 401, 'token_not_valid');
  api.stubError('POST /auth/refresh', 503, 'error');

  await expect(getMe(session.client)).rejects.toMatchObject({ status: 503 });

  expect(store.getState().session).toBe(session);
});

it('revokes the refresh token at sign-out', async () => {
  const { api, store, session } = await createSignedInStore();

  await store.getState().signOut();
  await new Promise(setImmediate);

  expect(api.listRequests('POST /auth/logout')[0].body).toEqual({
    refresh: session.tokens.refresh,
  });
});

it('signs out without a connection', async () => {
  const { services, store } = await createSignedInStore();
  services.network.setOnline(false);

  await store.getState().signOut();

  expect(await restoreSession(services)).toBeNull();
});

describe('after another person has signed in', () => {
  async function switchAccount() {
    const { api, store, session: earlierSession } = await createSignedInStore();
    await store.getState().signOut();
    api.usersByToken.clear();
    const user = buildStaffMe();
    await store.getState().signIn(api.addUser(user));
    return { store, earlierSession, user };
  }

  it('ignores a 401 for the earlier session', async () => {
    const { store, earlierSession, user } = await switchAccount();

    await expect(getMe(earlierSession.client)).rejects.toMatchObject({ status: 401 });

    expect(store.getState().session.user).toEqual(user);
  });

  it('ignores a late copy of the earlier user', async () => {
    const { store, earlierSession, user } = await switchAccount();

    store.getState().updateUser(earlierSession.user);

    expect(store.getState().session.user).toEqual(user);
  });
});

describe('replaceTokens', () => {
  /** Start an exchange whose old tokens are revoked at once, and whose response the test delivers. */
  async function startExchange() {
    const { api, services, store, session } = await createSignedInStore();
    const newTokens = { access: 'new-access', refresh: 'new-refresh' };
    api.usersByToken.clear();
    api.usersByToken.set(newTokens.access, session.user);
    let respond;
    const exchange = store
      .getState()
      .replaceTokens(() => new Promise((resolve) => (respond = resolve)));
    function completeExchange() {
      respond(newTokens);
      return exchange;
    }
    return { services, session, newTokens, completeExchange };
  }

  it('repeats a request that met 401 before the new tokens arrived', async () => {
    const { session, completeExchange } = await startExchange();
    const request = getMe(session.client);
    await new Promise(setImmediate);

    await completeExchange();

    expect(await request).toEqual(session.user);
  });

  it('stores the new tokens', async () => {
    const { services, newTokens, completeExchange } = await startExchange();

    await completeExchange();

    expect((await restoreSession(services)).tokens).toEqual(newTokens);
  });
});

it('ends the session of a user who has become an admin', async () => {
  const { store, session } = await createSignedInStore();

  store.getState().updateUser(buildMe({ id: session.user.id, role: 'admin' }));

  expect(store.getState()).toMatchObject({ session: null, endReason: 'admin' });
});
