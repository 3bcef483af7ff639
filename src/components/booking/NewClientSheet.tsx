import { contactSchema, type Id } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { looksLikePhone } from '@/clients/phoneSearch';
import { useServices } from '@/services/services';
import { Button } from '../Button';
import { FormTextField } from '../forms/FormTextField';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Sheet } from '../sheets/Sheet';
import { useAct } from '../sync/useAct';
import { DuplicatePhoneNotice } from './DuplicatePhoneNotice';

interface NewClientSheetProps {
  /** What was searched for in vain, which starts the name or the number. */
  typed: string;
  onChoose: (clientId: Id) => void;
  onClose: () => void;
}

export function NewClientSheet({ typed, onChoose, onClose }: NewClientSheetProps): ReactNode {
  const { t } = useTranslation();
  const act = useAct();
  const [id] = useState(useServices().newId);
  const isNumber = looksLikePhone(typed);
  const { control, handleSubmit, setFocus } = useSchemaForm(contactSchema, {
    name: isNumber ? '' : typed,
    phone: isNumber ? typed : '',
    email: '',
  });
  const phone = useWatch({ control, name: 'phone' });
  const { isDirty } = useFormState({ control });

  const save = handleSubmit((contact) => {
    if (act({ type: 'addClient', input: { id, ...contact } })) onChoose(id);
  });

  return (
    <Sheet
      title={t('booking.client.new')}
      edited={isDirty}
      onClose={onClose}
      footer={<Button label={t('booking.client.add')} onPress={() => void save()} />}
    >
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
      <DuplicatePhoneNotice phone={phone} exceptId={id} onBook={onChoose} />
      <FormTextField
        control={control}
        name="email"
        label={t('booking.client.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => void save()}
      />
    </Sheet>
  );
}
