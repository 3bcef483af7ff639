import type { clientDetailsSchema, Id } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormTextField } from '../forms/FormTextField';
import { DuplicatePhoneNotice } from './DuplicatePhoneNotice';

type Details = typeof clientDetailsSchema;

interface ClientFieldsProps {
  form: UseFormReturn<z.input<Details>, unknown, z.output<Details>>;
  clientId: Id;
  /** Offers to book the client who already has the number. */
  onBook?: (clientId: Id) => void;
}

export function ClientFields({
  form: { control, setFocus },
  clientId,
  onBook,
}: ClientFieldsProps): ReactNode {
  const { t } = useTranslation();
  const phone = useWatch({ control, name: 'phone' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('booking.client.name')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('booking.client.phone')}
        inputMode="tel"
      />
      <DuplicatePhoneNotice phone={phone} exceptId={clientId} onBook={onBook} />
      <FormTextField
        control={control}
        name="email"
        label={t('booking.client.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField control={control} name="notes" label={t('clients.notes')} multiline />
    </>
  );
}
