import { schemaResolver, useForm, type UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { SubmitEvent } from 'react';
import type { ZodType } from 'zod';

import { splitFormErrors } from '@/lib/error-messages';

interface ApiFormOptions<Values, Body, Result> {
  initialValues: Values;
  /** Validates the values and converts them to the request body. */
  schema: ZodType<Body>;
  send: (body: Body) => Promise<Result>;
  onSuccess: (result: Result) => void;
}

export interface FormSubmission {
  handleSubmit: (event: SubmitEvent<HTMLFormElement>) => void;
  isPending: boolean;
  isDirty: boolean;
  /** The part of the last failure that belongs to no field. */
  errorMessage: string | undefined;
}

interface ApiForm<Values> {
  form: UseFormReturnType<Values>;
  submission: FormSubmission;
}

/** A form that shows client and server errors at their fields and focuses the first of them. */
export function useApiForm<Values extends Record<string, unknown>, Body, Result>(
  options: ApiFormOptions<Values, Body, Result>,
): ApiForm<Values> {
  const { initialValues, schema, send, onSuccess } = options;
  const fieldNames = Object.keys(initialValues);
  const form = useForm({ initialValues, validate: schemaResolver(schema, { sync: true }) });

  function focusFirstError(errors: Record<string, unknown>) {
    const fieldName = fieldNames.find((name) => name in errors);
    if (fieldName) form.getInputNode(fieldName)?.focus();
  }

  const mutation = useMutation({
    mutationFn: send,
    onSuccess: (result) => onSuccess(result),
    onError: (error) => {
      const { fieldErrors } = splitFormErrors(error, fieldNames);
      form.setErrors(fieldErrors);
      focusFirstError(fieldErrors);
    },
  });

  const handleSubmit = form.onSubmit((values) => {
    if (!mutation.isPending) mutation.mutate(schema.parse(values));
  }, focusFirstError);

  return {
    form,
    submission: {
      handleSubmit,
      isPending: mutation.isPending,
      isDirty: form.isDirty(),
      errorMessage: mutation.error
        ? splitFormErrors(mutation.error, fieldNames).errorMessage
        : undefined,
    },
  };
}
