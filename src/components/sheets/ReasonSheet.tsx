import { reasonField } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../Button';
import { FormReasonField } from '../forms/FormReasonField';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Sheet } from './Sheet';
import type { SheetProps } from './sheetStack';

const reasonSchema = z.object({ reason: reasonField });

interface ReasonSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose' | 'children'> {
  common: Record<string, string>;
  /** Says whether it went through. */
  onConfirm: (reason: string) => boolean;
}

/** Asks why, before something that cannot be undone. Its button repeats its title. */
export function ReasonSheet({
  common,
  onConfirm,
  children,
  ...sheet
}: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(reasonSchema, { reason: '' });
  const { isDirty } = useFormState({ control });
  const submit = handleSubmit(({ reason }) => {
    if (onConfirm(reason)) sheet.onClose();
  });
  return (
    <Sheet
      {...sheet}
      edited={isDirty}
      footer={<Button kind="danger" label={sheet.title} onPress={() => void submit()} />}
    >
      {children}
      <FormReasonField
        control={control}
        name="reason"
        label={t('tracking.reason.label')}
        common={common}
      />
    </Sheet>
  );
}
