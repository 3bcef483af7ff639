import { clientDetailsSchema, type Id } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { looksLikePhone } from '@/clients/phoneSearch';
import { useServices } from '@/services/services';
import { Button } from '../Button';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Sheet } from '../sheets/Sheet';
import { useAct } from '../sync/useAct';
import { ClientFields } from './ClientFields';

interface NewClientSheetProps {
  /** What was searched for in vain, which starts the name or the number. */
  typed: string;
  /** While booking, a client who already has the number can be chosen instead. */
  booking?: boolean;
  onChoose: (clientId: Id) => void;
  onClose: () => void;
}

export function NewClientSheet({
  typed,
  booking,
  onChoose,
  onClose,
}: NewClientSheetProps): ReactNode {
  const { t } = useTranslation();
  const act = useAct();
  const [id] = useState(useServices().newId);
  const isNumber = looksLikePhone(typed);
  const form = useSchemaForm(clientDetailsSchema, {
    name: isNumber ? '' : typed,
    phone: isNumber ? typed : '',
    email: '',
    notes: '',
  });
  const { isDirty } = useFormState({ control: form.control });

  const save = form.handleSubmit((details) => {
    if (act({ type: 'addClient', input: { id, ...details } })) onChoose(id);
  });

  return (
    <Sheet
      title={t('booking.client.new')}
      edited={isDirty}
      onClose={onClose}
      footer={<Button label={t('booking.client.add')} onPress={() => void save()} />}
    >
      <ClientFields form={form} clientId={id} onBook={booking ? onChoose : undefined} />
    </Sheet>
  );
}
