import type { Client } from '@hourwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { diallable } from '@/lib/dialling';
import { useServices } from '@/services/services';
import { IconButton } from './IconButton';
import { showToast } from './toasts';

interface ContactButtonsProps {
  client: Pick<Client, 'id' | 'name' | 'phone'>;
  /** What the message starts out as. */
  text?: string;
  onContact?: () => void;
}

/** Call and message, or the way to add a number where there is none. */
export function ContactButtons({
  client: { id, name, phone },
  text,
  onContact,
}: ContactButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { launcher } = useServices();

  function launch(opening: Promise<void>): void {
    opening.then(onContact, () =>
      showToast({ tone: 'error', text: t('contact.failed', { phone }) }),
    );
  }

  if (!phone) {
    return (
      <IconButton
        icon="person-add-outline"
        label={t('contact.addPhone', { name })}
        onPress={() => router.push(`/clients/${id}/edit`)}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="call-outline"
        label={t('contact.call', { name })}
        onPress={() => launch(launcher.call(diallable(phone)))}
      />
      <IconButton
        icon="chatbubble-outline"
        label={t('contact.message', { name })}
        onPress={() => launch(launcher.message(diallable(phone), text))}
      />
    </>
  );
}
