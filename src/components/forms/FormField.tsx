import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { describeFieldError } from '@/lib/describe';

export interface Bound<Values extends FieldValues, Output, Name = FieldPath<Values>> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

interface FormFieldProps<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
> extends Bound<Values, Output, Name> {
  render: (field: Binding<FieldPathValue<Values, Name>>) => ReactNode;
}

/** Binds any field to a form: `render={(field) => <DayField label="From" {...field} />}`. */
export function FormField<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  control,
  name,
  render,
}: FormFieldProps<Values, Output, Name>): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return render({ value, onChange, error: error && describeFieldError(error.message, value) });
}
