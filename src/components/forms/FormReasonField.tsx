import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '../Chip';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

type FormReasonFieldProps<Values extends FieldValues, Output> = FormTextFieldProps<
  Values,
  Output
> & {
  /** Each fills the field in one tap. */
  common: Record<string, string>;
};

export function FormReasonField<Values extends FieldValues, Output>({
  common,
  ...props
}: FormReasonFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: props.control, name: props.name });
  const options = Object.values(common).map((reason) => ({ value: reason, label: reason }));
  return (
    <>
      <ChipChoice<string>
        label={t('tracking.reason.common')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <FormTextField {...props} />
    </>
  );
}
