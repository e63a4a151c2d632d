import { ApiError } from '@sootline/api-client';

const CONNECTION_MESSAGE = 'Sootline could not be reached. Check your connection and try again.';
const SERVER_MESSAGE = 'Something went wrong on our side. Try again in a moment.';
const FIELD_MESSAGE = 'This was not accepted. Check it and try again.';

const MESSAGES_BY_CODE: Record<string, string> = {
  network_error: CONNECTION_MESSAGE,
  timeout: CONNECTION_MESSAGE,
  throttled: 'Too many attempts. Wait a few minutes, then try again.',
  permission_denied: 'Only an administrator can do this.',
  not_found: 'This no longer exists.',

  invalid_credentials: 'That e-mail and password do not match.',
  account_deactivated: 'This account has been deactivated. Ask another administrator.',
  temporary_password_expired: 'This temporary password has expired. Ask another administrator.',
  password_too_short: 'Use at least 8 characters.',
  password_too_common: 'That password is too easy to guess. Choose another.',
  password_entirely_numeric: 'Use some letters as well as digits.',
  password_unchanged: 'Choose a password that is not the temporary one.',

  invalid_transition: 'This job has changed since you opened it.',
  invalid_organisation_status: 'Someone has already decided on this account.',
  gstin_changed: 'The company has just changed its GSTIN. Check the new one first.',
  gstin_taken: 'An approved company already has this GSTIN.',

  email_taken: 'Someone already has an account with this e-mail address.',
  invalid_phone: 'This is not a valid phone number. Check the digits.',
  centre_required: 'Choose a centre.',
  centre_inactive: 'This centre has been deactivated. Choose another.',
  last_admin: 'This is the only active administrator. Add another one first.',
};

/** Describe a failure in the admin's words. The server's `detail` is for programmers. */
export function getErrorMessage(error: unknown): string {
  return (error instanceof ApiError && MESSAGES_BY_CODE[error.code]) || SERVER_MESSAGE;
}

interface FormErrors {
  fieldErrors: Record<string, string>;
  errorMessage: string | undefined;
}

/** Split a failure into the first message for each of `fieldNames`, and one for the rest. */
export function splitFormErrors(error: unknown, fieldNames: string[]): FormErrors {
  if (!(error instanceof ApiError)) return { fieldErrors: {}, errorMessage: SERVER_MESSAGE };

  const fieldErrors: Record<string, string> = {};
  let errorMessage: string | undefined;
  for (const { attr, code } of error.errors) {
    if (attr && fieldNames.includes(attr)) {
      fieldErrors[attr] ??= MESSAGES_BY_CODE[code] ?? FIELD_MESSAGE;
    } else {
      errorMessage ??= MESSAGES_BY_CODE[code] ?? SERVER_MESSAGE;
    }
  }
  return { fieldErrors, errorMessage };
}
