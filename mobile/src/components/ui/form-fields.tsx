import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { SelectField, type SelectFieldProps } from './select-field';
import { TextField, type TextFieldProps } from './text-field';

type FormBinding<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
};

type FormTextFieldProps<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<TextFieldProps, 'value' | 'ref'> & {
    /** The field that the return key focuses. */
    nextField?: FieldPath<Values>;
  };

/** A failed submit focuses the first invalid input, which Screen then scrolls into view. */
export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextField,
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control: form.control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message ?? error}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
      {...(nextField && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextField),
      })}
      {...fieldProps}
    />
  );
}

type FormSelectFieldProps<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<SelectFieldProps<string>, 'value' | 'onChange' | 'error' | 'ref'>;

export function FormSelectField<Values extends FieldValues, Output>({
  form,
  name,
  ...fieldProps
}: FormSelectFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });

  return (
    <SelectField
      ref={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
