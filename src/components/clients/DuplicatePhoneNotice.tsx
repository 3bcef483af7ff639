import type { Id } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientWithPhone } from '@/clients/useClientSearch';
import { Notice } from '../Notice';

interface DuplicatePhoneNoticeProps {
  phone: string | null | undefined;
  /** The client being edited. */
  exceptId?: Id;
  /** Offers to book the client who has the number. */
  onBook?: (clientId: Id) => void;
}

/** Only a warning, since families share numbers. */
export function DuplicatePhoneNotice({
  phone,
  exceptId,
  onBook,
}: DuplicatePhoneNoticeProps): ReactNode {
  const { t } = useTranslation();
  const other = useClientWithPhone(phone ?? '', exceptId);
  if (!other) return null;
  return (
    <Notice
      tone="warning"
      text={t('booking.client.duplicate', { name: other.name })}
      action={onBook && { label: t('booking.client.useExisting'), onPress: () => onBook(other.id) }}
    />
  );
}
