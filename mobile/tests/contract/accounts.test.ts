import {
  getMe,
  obtainTokens,
  registerOrganisation,
  revokeRefreshToken,
} from '@sootline/api-client';

import { BACKENDS } from './backends';
import { buildRegistration, buildTokenConfig } from './requests';

describe.each(BACKENDS)('%s', (_, backend) => {
  const { anonymousClient } = backend;

  it('registers a Pending organisation with 201', async () => {
    const { status, data } = await anonymousClient.post('/auth/register', buildRegistration());

    const me = await anonymousClient.get('/me', buildTokenConfig(data.access));
    expect([status, me.data.organisation.status]).toEqual([201, 'Pending']);
  });

  it.each([
    [{ gstin: '12ABC' }, 'gstin_invalid_format'],
    [{ state_code: '29' }, 'gstin_state_mismatch'],
  ])('refuses a registration with %j', async (overrides, code) => {
    const request = registerOrganisation(anonymousClient, { ...buildRegistration(), ...overrides });

    await expect(request).rejects.toMatchObject({ status: 400, code });
  });

  it('answers a wrong password with 401', async () => {
    const registration = buildRegistration();
    await registerOrganisation(anonymousClient, registration);

    const request = obtainTokens(anonymousClient, { email: registration.email, password: 'wrong' });

    await expect(request).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
  });

  it('issues a working access token for a refresh token', async () => {
    const { refresh } = await registerOrganisation(anonymousClient, buildRegistration());

    const { data } = await anonymousClient.post('/auth/refresh', { refresh });

    expect((await anonymousClient.get('/me', buildTokenConfig(data.access))).status).toBe(200);
  });

  it('refuses a refresh token after logout', async () => {
    const { refresh } = await registerOrganisation(anonymousClient, buildRegistration());
    await revokeRefreshToken(anonymousClient, refresh);

    await expect(anonymousClient.post('/auth/refresh', { refresh })).rejects.toMatchObject({
      status: 401,
    });
  });

  it('answers a request without a token with 401', async () => {
    await expect(getMe(anonymousClient)).rejects.toMatchObject({
      status: 401,
      code: 'not_authenticated',
    });
  });
});
