import { AxiosError } from 'axios';
import { describe, expect, it, vi } from 'vitest';

import { createApiClient } from './client';

function createResponse(config, status, data) {
  const response = { config, status, data, headers: {}, statusText: '' };
  if (status >= 400) throw new AxiosError('Request failed', undefined, config, null, response);
  return response;
}

function createRefusal(config, status, code) {
  return createResponse(config, status, { errors: [{ code, detail: code, attr: null }] });
}

const renewToken = (config) => createResponse(config, 200, { access: 'renewed' });

function createExpiredSessionClient(handleRefresh) {
  const tokens = { access: 'expired', refresh: 'refresh-token' };
  const onExpired = vi.fn();
  const client = createApiClient({
    baseUrl: '',
    session: {
      getTokens: () => tokens,
      setAccessToken: (access) => (tokens.access = access),
      onExpired,
    },
    adapter: async (config) => {
      if (config.url === '/auth/refresh') return handleRefresh(config);
      return config.headers.Authorization === 'Bearer renewed'
        ? createResponse(config, 200, config.data)
        : createRefusal(config, 401, 'token_not_valid');
    },
  });
  return { client, tokens, onExpired };
}

describe('with an expired access token', () => {
  it('repeats the request with its body', async () => {
    const { client } = createExpiredSessionClient(renewToken);

    const response = await client.post('/jobs', { make: 'Tata' });

    expect(response.data).toEqual({ make: 'Tata' });
  });

  it('shares one refresh between five parallel requests', async () => {
    const handleRefresh = vi.fn(renewToken);
    const { client } = createExpiredSessionClient(handleRefresh);

    await Promise.all(Array.from({ length: 5 }, () => client.get('/jobs')));

    expect(handleRefresh).toHaveBeenCalledOnce();
  });

  it('ends the session when the server refuses the refresh token', async () => {
    const { client, onExpired } = createExpiredSessionClient((config) =>
      createRefusal(config, 401, 'token_not_valid'),
    );

    await expect(client.get('/jobs')).rejects.toMatchObject({ status: 401 });

    expect(onExpired).toHaveBeenCalledOnce();
  });

  it('keeps the session when the refresh times out', async () => {
    const { client, onExpired } = createExpiredSessionClient((config) => {
      throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
    });

    await expect(client.get('/jobs')).rejects.toMatchObject({ code: 'timeout' });

    expect(onExpired).not.toHaveBeenCalled();
  });

  it.each([
    ['succeeds', (config) => createResponse(config, 200, { access: 'revoked' })],
    ['is refused', (config) => createRefusal(config, 401, 'token_not_valid')],
  ])('uses tokens that were replaced during a refresh that then %s', async (_, respond) => {
    const { client, tokens } = createExpiredSessionClient((config) => {
      Object.assign(tokens, { access: 'renewed', refresh: 'new-refresh-token' });
      return respond(config);
    });

    await expect(client.get('/jobs')).resolves.toMatchObject({ status: 200 });
  });

  it('does not refresh again when the repeated request gets 401', async () => {
    const handleRefresh = vi.fn((config) => createResponse(config, 200, { access: 'refused' }));
    const { client } = createExpiredSessionClient(handleRefresh);

    await expect(client.get('/jobs')).rejects.toMatchObject({ status: 401 });

    expect(handleRefresh).toHaveBeenCalledOnce();
  });
});

describe('errors', () => {
  const requestJobs = (adapter) => createApiClient({ baseUrl: '', adapter }).get('/jobs');

  it("carries the server's status and code", async () => {
    const request = requestJobs(async (config) => createRefusal(config, 409, 'stale_status'));

    await expect(request).rejects.toMatchObject({ status: 409, code: 'stale_status' });
  });

  it("reports a proxy's HTML page as a transient unexpected response", async () => {
    const request = requestJobs(async (config) => createResponse(config, 502, '<h1>502</h1>'));

    await expect(request).rejects.toMatchObject({ code: 'unexpected_response', isTransient: true });
  });

  it.each([
    ['{"errors": [{"code": "too_many_rows"}]}', 'too_many_rows'],
    ['<h1>Sign in to the Wi-Fi</h1>', 'unexpected_response'],
  ])('reads the refusal %s of a download as %s', async (body, code) => {
    const { buffer } = new TextEncoder().encode(body);
    const adapter = async (config) => createResponse(config, 422, buffer);

    const request = createApiClient({ baseUrl: '', adapter }).get('/exports/history.xlsx', {
      responseType: 'arraybuffer',
    });

    await expect(request).rejects.toMatchObject({ status: 422, code });
  });

  it('reports a missing response as a network error', async () => {
    const request = requestJobs(async (config) => {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    });

    await expect(request).rejects.toMatchObject({ status: null, code: 'network_error' });
  });
});
