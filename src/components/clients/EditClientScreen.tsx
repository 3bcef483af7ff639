import { clientDetailsSchema, type Client } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { Button } from '../Button';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Page } from '../Page';
import { SectionLabel } from '../SectionLabel';
import { useAct } from '../sync/useAct';
import { ClientFields } from './ClientFields';
import { ClientOfRoute } from './ClientOfRoute';
import { SpecialPrices } from './SpecialPrices';

export function EditClientScreen(): ReactNode {
  return <ClientOfRoute page={EditClientPage} />;
}

function EditClientPage({
  client: { id, name, phone, email, notes },
}: {
  client: Client;
}): ReactNode {
  const { t } = useTranslation();
  const act = useAct();
  const form = useSchemaForm(clientDetailsSchema, {
    name,
    phone,
    email: email ?? '',
    notes: notes ?? '',
  });
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const leave = useLeaveGuard(isDirty);

  const save = form.handleSubmit((details) => {
    // Sending only what was edited keeps a colleague's change to another field.
    const edited = Object.fromEntries(
      Object.entries(details).filter(([field]) => field in dirtyFields),
    );
    if (
      !isDirty ||
      act({ type: 'editClient', input: { id, ...edited } }, { done: t('clients.saved') })
    )
      leave();
  });

  return (
    <Page
      title={t('clients.edit')}
      footer={<Button label={t('common.save')} onPress={() => void save()} />}
    >
      <ClientFields form={form} clientId={id} />
      <SectionLabel title={t('clients.lists.special-prices')} />
      <SpecialPrices clientId={id} />
    </Page>
  );
}
