import type { ErrorResponse } from '@sootline/api-client';
import { AxiosError } from 'axios';
import type { AxiosAdapter, ResponseType } from 'axios';

/** A method and a path under `/api`. `:id` matches one segment: `POST /jobs/:id/close`. */
export type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface ApiRequest<Body = unknown> {
  method: string;
  path: string;
  query: Record<string, unknown>;
  /** The parsed JSON body, or the fields of a multipart body. */
  body: Body;
  accessToken: string | undefined;
}

export interface ApiResponse<Body = unknown> {
  status: number;
  body?: Body;
}

/** `id` is the path's first `:id` segment. A handler declares the body type of its own route. */
export type RouteHandler = (
  request: ApiRequest<never>,
  id: string,
) => ApiResponse | Promise<ApiResponse>;

export type RouteTable = Partial<Record<Route, RouteHandler>>;

/** Thrown by a handler to answer with the server's error shape. */
export class HttpError extends Error {
  readonly response: ApiResponse<ErrorResponse>;

  constructor(status: number, code: string, attrs: (string | null)[] = [null]) {
    super(`HTTP ${status} ${code}`);
    const type = status >= 500 ? 'server_error' : attrs[0] ? 'validation_error' : 'client_error';
    const errors = attrs.map((attr) => ({ code, detail: code, attr }));
    this.response = { status, body: { type, errors } };
  }
}

export function matchRoute(route: string, { method, path }: ApiRequest): RegExpExecArray | null {
  return new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`).exec(`${method} ${path}`);
}

function parseBody(data: unknown): unknown {
  if (data instanceof FormData) return Object.fromEntries(data.entries());
  return typeof data === 'string' ? JSON.parse(data) : {};
}

/** Serialised, so that the app never shares an object with the database. */
function serializeBody(body: unknown, responseType?: ResponseType): ArrayBuffer | string {
  if (body instanceof ArrayBuffer) return body;
  const json = JSON.stringify(body);
  return responseType === 'arraybuffer' ? new TextEncoder().encode(json).buffer : json;
}

export function createAdapter(
  handleRequest: (request: ApiRequest) => Promise<ApiResponse>,
): AxiosAdapter {
  return async (config) => {
    const { status, body } = await handleRequest({
      method: String(config.method).toUpperCase(),
      path: String(config.url),
      query: config.params ?? {},
      body: parseBody(config.data),
      accessToken: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
    }).catch((error: unknown) => {
      if (error instanceof HttpError) return error.response;
      throw error;
    });
    const data = serializeBody(body, config.responseType);
    const response = { config, data, status, statusText: '', headers: {} };
    if (status >= 400) throw new AxiosError(`HTTP ${status}`, undefined, config, null, response);
    return response;
  };
}
