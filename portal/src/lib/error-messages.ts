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
  password_unchanged: 'Choose a password that is different from the old one.',
  incorrect_password: 'That is not your current password.',
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  own_password_reset: 'This is your own account. Use Change password in the menu.',

  invalid_transition: 'This job has changed since you opened it.',
  version_conflict: 'The customer has just edited this job. Check it again.',
  already_colleague: 'This person already belongs to the company.',
  organisation_not_approved: 'This company is no longer approved.',
  not_a_colleague: 'This person has left the company.',
  invalid_organisation_status: 'Someone has already decided on this account.',
  gstin_changed: 'The company has just changed its GSTIN. Check the new one first.',
  gstin_taken: 'An approved company already has this GSTIN.',

  file_too_large: 'A photo is larger than 10 MB.',
  too_many_pixels: 'A photo has more than 50 megapixels. Make it smaller first.',
  unsupported_image_format: 'A file is not a JPEG, PNG or WebP photo.',
  invalid_image: 'A photo is damaged and cannot be read.',
  too_many_rows: 'Excel cannot hold this many rows. Choose CSV, or a shorter period.',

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
