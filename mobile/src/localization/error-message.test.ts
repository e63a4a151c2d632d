import { ApiError } from '@sootline/api-client';

import { getErrorMessage } from './error-message';
import { errors } from './locales/en/errors';

function buildApiError(status: number | null, code: string) {
  return new ApiError(status, [{ code, detail: 'Technical detail', attr: null }]);
}

test('a known code has its own wording', () => {
  expect(getErrorMessage(buildApiError(null, 'timeout'))).toBe(errors.codes.timeout);
});

test('an unknown code has the general wording', () => {
  expect(getErrorMessage(buildApiError(400, 'constructor'))).toBe(errors.unknown);
});

test('a 5xx response says that the problem is on the server', () => {
  expect(getErrorMessage(buildApiError(502, 'unexpected_response'))).toBe(errors.server);
});

test('the message of any other error is not shown', () => {
  expect(getErrorMessage(new TypeError('undefined is not a function'))).toBe(errors.unknown);
});
