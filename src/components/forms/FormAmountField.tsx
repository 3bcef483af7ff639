import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useBusiness } from '@/stores/useRows';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** Holds the text as typed. `typedAmountField` in the form's schema turns it into money. */
export function FormAmountField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  const { currency } = useBusiness();
  return <FormTextField inputMode="decimal" selectTextOnFocus unit={currency} {...props} />;
}
