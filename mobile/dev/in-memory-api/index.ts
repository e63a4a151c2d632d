import type { LoginRequest, Me } from '@sootline/api-client';
import type { AxiosAdapter } from 'axios';

import { createAccountRoutes } from './account-routes';
import { createDatabase } from './database';
import type { Database } from './database';
import { createAdapter, HttpError, matchRoute } from './http';
import type { ApiRequest, Route, RouteHandler, RouteTable } from './http';
import { createJobRoutes } from './job-routes';
import { buildMe } from './samples';
import { createTransitionRoutes } from './transition-routes';

export * from './samples';

type RemoveStub = () => void;

export interface InMemoryApi extends Database {
  adapter: AxiosAdapter;
  /** Add an account and return its credentials. */
  addUser(user?: Me): LoginRequest;
  /** Answer `route` with 200 and the result of `getBody`. The latest matching stub wins. */
  stubResponse<Body>(
    route: Route,
    getBody: (request: ApiRequest) => Body | Promise<Body>,
  ): RemoveStub;
  stubError(route: Route, status: number, code: string, attr?: string): RemoveStub;
  /** Return the requests that matched `route`, oldest first. */
  listRequests(route: Route): ApiRequest[];
}

/** Create a stand-in for the server with the spec's routes. Any other route needs a stub. */
export function createInMemoryApi(): InMemoryApi {
  const database = createDatabase();
  const requests: ApiRequest[] = [];
  let routeTables: RouteTable[] = [
    createAccountRoutes(database),
    createJobRoutes(database),
    createTransitionRoutes(database),
  ];

  function addStub(route: Route, handler: RouteHandler): RemoveStub {
    const stubTable: RouteTable = { [route]: handler };
    routeTables = [stubTable, ...routeTables];
    return () => {
      routeTables = routeTables.filter((table) => table !== stubTable);
    };
  }

  return {
    ...database,
    adapter: createAdapter(async (request) => {
      requests.push(request);
      for (const [route, handler] of routeTables.flatMap((table) => Object.entries(table))) {
        const match = matchRoute(route, request);
        if (match && handler) return handler(request as ApiRequest<never>, match[1] ?? '');
      }
      throw new Error(
        `The in-memory API has no route or stub for ${request.method} ${request.path}`,
      );
    }),
    addUser(user = buildMe()) {
      const password = `password-${user.id}`;
      database.accounts.push({ user, password });
      return { email: user.email, password };
    },
    stubResponse: (route, getBody) =>
      addStub(route, async (request) => ({ status: 200, body: await getBody(request) })),
    stubError: (route, status, code, attr) =>
      addStub(route, () => new HttpError(status, code, [attr ?? null]).response),
    listRequests: (route) => requests.filter((request) => matchRoute(route, request)),
  };
}
