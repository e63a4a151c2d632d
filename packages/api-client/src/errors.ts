import { AxiosError } from 'axios';
import type { AxiosResponse } from 'axios';

import type { ErrorItem, ErrorResponse } from './generated';

/** A failed API call. Callers branch on `code`, never on `message`. */
export class ApiError extends Error {
  /** HTTP status, or null when no response arrived. */
  readonly status: number | null;
  /** Code of the first item: the server's, or `network_error`, `timeout` or `unexpected_response`. */
  readonly code: string;
  readonly errors: ErrorItem[];

  constructor(status: number | null, errors: [ErrorItem, ...ErrorItem[]]) {
    super(errors[0].detail);
    this.name = 'ApiError';
    this.status = status;
    this.code = errors[0].code;
    this.errors = errors;
  }

  /** True when the same request may succeed later without a change. */
  get isTransient(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.errors.some((item) => item.code === code);
}

export function hasErrorStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** A download's response arrives as bytes, also when it is the API's JSON error. */
function readErrorBody({ config, data }: AxiosResponse): Partial<ErrorResponse> | null {
  if (config.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(new Uint8Array(data)));
  } catch {
    return null;
  }
}

export function convertAxiosError(error: AxiosError): ApiError {
  const { response, message: detail } = error;
  if (!response) {
    const isTimeout = error.code === AxiosError.ETIMEDOUT || error.code === AxiosError.ECONNABORTED;
    return new ApiError(null, [
      { code: isTimeout ? 'timeout' : 'network_error', detail, attr: null },
    ]);
  }
  // A proxy or a captive portal answers without the API's error body.
  const [firstItem = { code: 'unexpected_response', detail, attr: null }, ...otherItems] =
    readErrorBody(response)?.errors ?? [];
  return new ApiError(response.status, [firstItem, ...otherItems]);
}
