import { expect, it } from 'vitest';

import { createApiError } from '@/testing/render';

import { getErrorMessage, splitFormErrors } from './error-messages';

it("does not show the server's detail for an unknown code", () => {
  expect(getErrorMessage(createApiError(500, 'error'))).toMatch(/^Something went wrong/);
});

it('assigns an error to the field that it names', () => {
  const errors = splitFormErrors(createApiError(400, 'password_too_short', 'password'), [
    'password',
  ]);

  expect(errors).toEqual({ fieldErrors: { password: 'Use at least 8 characters.' } });
});

it('assigns an error to the form when the form lacks its field', () => {
  const errors = splitFormErrors(createApiError(400, 'centre_required', 'centre_id'), ['name']);

  expect(errors).toEqual({ fieldErrors: {}, errorMessage: 'Choose a centre.' });
});
