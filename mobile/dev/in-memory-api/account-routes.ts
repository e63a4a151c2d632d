import { parseGstin } from '@sootline/api-client';
import type { LoginRequest, Me, RegistrationRequest, TokenPair } from '@sootline/api-client';

import { getActor } from './database';
import type { Database } from './database';
import { HttpError } from './http';
import type { ApiRequest, RouteTable } from './http';
import { buildMe, buildOrganisation, createSampleId } from './samples';

type RefreshRequest = ApiRequest<Pick<TokenPair, 'refresh'>>;

export function createAccountRoutes(database: Database): RouteTable {
  function issueToken(user: Me): string {
    const token = createSampleId();
    database.usersByToken.set(token, user);
    return token;
  }

  function issueTokenPair(user: Me): TokenPair {
    return { access: issueToken(user), refresh: issueToken(user) };
  }

  return {
    'POST /auth/register': ({ body }: ApiRequest<RegistrationRequest>) => {
      const { company_name, gstin, state_code, address, name, phone, email, password } = body;
      const result = parseGstin(gstin, state_code);
      if (!result.ok) throw new HttpError(400, `gstin_${result.error}`, ['gstin']);
      const organisation = buildOrganisation({
        id: createSampleId(),
        name: company_name,
        gstin: result.value,
        state_code,
        address,
        status: 'Pending',
      });
      const user = buildMe({ name, phone, email, organisation });
      database.accounts.push({ user, password });
      return { status: 201, body: issueTokenPair(user) };
    },

    'POST /auth/login': ({ body }: ApiRequest<LoginRequest>) => {
      const account = database.accounts.find(({ user }) => user.email === body.email.toLowerCase());
      if (account?.password !== body.password) throw new HttpError(401, 'invalid_credentials');
      return { status: 200, body: issueTokenPair(account.user) };
    },

    'POST /auth/refresh': ({ body }: RefreshRequest) => {
      const user = database.usersByToken.get(body.refresh);
      if (!user) throw new HttpError(401, 'token_not_valid');
      return { status: 200, body: { access: issueToken(user) } };
    },

    'POST /auth/logout': ({ body }: RefreshRequest) => {
      database.usersByToken.delete(body.refresh);
      return { status: 204 };
    },

    'GET /me': (request) => ({ status: 200, body: getActor(database, request) }),

    'GET /centres': (request) => {
      getActor(database, request);
      const results = database.centres.filter((row) => row.is_active && row.is_accepting_jobs);
      return { status: 200, body: { results, next: null } };
    },
  };
}
