import { ApiError } from '@sootline/api-client';
import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getErrorCodeMessage, getErrorMessage } from '@/localization';
import { useServices } from '@/services/services-context';

export interface FormSubmit {
  submitForm(): Promise<void>;
  isSubmitting: boolean;
  /** The message of a failure that belongs to no field. */
  errorMessage: string | undefined;
  /** True when the same values may succeed on a second attempt. */
  canRetry: boolean;
  hasUnsavedChanges: boolean;
}

/**
 * Validate `form`, call `sendValues` once at a time, and show each server error under its field.
 * `fieldAliases` maps the `attr` of a server error to a field that has another name.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<void>,
  fieldAliases: Partial<Record<string, FieldPath<Values>>> = {},
): FormSubmit {
  const { haptics } = useServices();
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });
  // The keyboard's return key stays active while the button is busy.
  const isPendingRef = useRef(false);

  function isFieldName(name: string | null): name is FieldPath<Values> {
    return name !== null && name in form.getValues();
  }

  function showError(error: unknown): void {
    haptics.notifyError();
    const items = error instanceof ApiError ? error.errors : [];
    const fieldErrors = items.flatMap((item) => {
      const name = fieldAliases[item.attr ?? ''] ?? item.attr;
      return isFieldName(name) ? [{ name, message: getErrorCodeMessage(item.code) }] : [];
    });
    fieldErrors.forEach(({ name, message }, index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) {
      // On a small phone the keyboard leaves no room for the message.
      Keyboard.dismiss();
      const type = error instanceof ApiError && error.isTransient ? 'transient' : 'refused';
      form.setError('root.server', { type, message: getErrorMessage(error) });
    }
  }

  async function submitForm(): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    await form.handleSubmit((values) => sendValues(values).catch(showError), haptics.notifyError)();
    isPendingRef.current = false;
  }

  return {
    submitForm,
    isSubmitting,
    errorMessage: errors.root?.server?.message,
    canRetry: errors.root?.server?.type === 'transient',
    hasUnsavedChanges: isDirty && !isSubmitting && !isSubmitSuccessful,
  };
}
