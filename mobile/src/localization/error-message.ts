import { ApiError } from '@sootline/api-client';

import { i18n } from './i18n';
import { errors } from './locales/en/errors';

function isKnownErrorCode(code: string): code is keyof typeof errors.codes {
  return Object.hasOwn(errors.codes, code);
}

/** Returns the user's wording for one item of an API error, such as a field's. */
export function getErrorCodeMessage(code: string): string {
  return i18n.t(isKnownErrorCode(code) ? `codes.${code}` : 'unknown', { ns: 'errors' });
}

/** Returns the user's wording for any thrown value. The server's own `detail` is never shown. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return i18n.t('unknown', { ns: 'errors' });
  }
  if (error.status !== null && error.status >= 500) {
    return i18n.t('server', { ns: 'errors' });
  }
  return getErrorCodeMessage(error.code);
}
