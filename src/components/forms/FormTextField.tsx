import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { describeFieldError } from '@/lib/describe';
import type { Bound } from './FormField';
import { TextField, type TextFieldProps } from './TextField';

export type FormTextFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onChange' | 'onBlur' | 'error' | 'ref'>;

/** Takes the focus when it is the first faulty field, or on `form.setFocus(name)`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={error && describeFieldError(error.message, value)}
      {...props}
    />
  );
}
