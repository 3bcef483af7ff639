import {
  addPaymentSchema,
  balanceOf,
  dayField,
  decimalText,
  edgeAt,
  owingInvoices,
  sumMoney,
  toInstant,
  typedAmountField,
  type Id,
  type Intent,
  type PaymentMethod,
} from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { describeRefusal } from '@/lib/describe';
import { dotted } from '@/lib/phrases';
import { useMoney } from '@/lib/useMoney';
import { useToday } from '@/lib/useToday';
import { useServices } from '@/services/services';
import { useCommands } from '@/stores/useCommands';
import { useBusiness, useMe, useRow, useRows } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { Button } from '../Button';
import { DayField } from '../forms/DayField';
import { FormAmountField } from '../forms/FormAmountField';
import { FormField } from '../forms/FormField';
import { useSchemaForm } from '../forms/useSchemaForm';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../sheets/Sheet';
import { MethodButtons } from './MethodButtons';
import { useRecordPayments } from './useRecordPayments';

const NOON = 12 * 60;

const paymentFormSchema = z.object({
  amount: typedAmountField.transform(Number).pipe(addPaymentSchema.shape.amount),
  day: dayField,
});

interface PaymentSheetProps {
  clientId: Id;
  /** Without one, the payment goes to whatever the client owes, oldest first. */
  invoiceId?: Id | null;
  onClose: () => void;
  /** Called instead of `onClose` once a payment is saved. */
  onPaid?: () => void;
}

export function PaymentSheet({
  clientId,
  invoiceId,
  onClose,
  onPaid = onClose,
}: PaymentSheetProps): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const me = useMe();
  const { currency } = useBusiness();
  const { preview } = useCommands();
  const recordPayments = useRecordPayments();
  // One id for the sheet's lifetime, so that a double tap cannot pay twice.
  const [id] = useState(useServices().newId);
  const client = useRow('clients', clientId);
  const invoices = useRows((rows) =>
    owingInvoices(rows, me, clientId).filter((invoice) => invoice.id === (invoiceId ?? invoice.id)),
  );
  const selectedBranch = useDesk().branch;
  const { timezone } = useRow('branches', invoices[0]?.branchId) ?? selectedBranch;
  const today = useToday(timezone);
  const owed = sumMoney(invoices.map(balanceOf));
  const { control, handleSubmit, setError } = useSchemaForm(paymentFormSchema, {
    amount: decimalText(owed),
    day: today,
  });
  const { isDirty } = useFormState({ control });

  function save(method: PaymentMethod): void {
    void handleSubmit(({ amount, day }) => {
      const paidAt = day === today ? undefined : toInstant(edgeAt(day, NOON, timezone));
      const expect = invoiceId ? { total: invoices[0]?.total } : undefined;
      const payment: Intent = {
        type: 'addPayment',
        input: { id, clientId, invoiceId, amount, method, paidAt, expect },
      };
      const [outcome] = preview([payment]).outcomes;
      if (outcome?.ok === false)
        setError('amount', { message: describeRefusal(outcome.refusal, currency) });
      else if (recordPayments([payment], amount)) onPaid();
    })();
  }

  return (
    <Sheet
      title={t('invoices.payment.title')}
      subtitle={dotted(client?.name, t('invoices.payment.owed', { amount: money(owed) }))}
      edited={isDirty}
      onClose={onClose}
      footer={
        <>
          <SectionLabel flush title={t('invoices.payment.method')} />
          <MethodButtons onChoose={save} />
          <Button kind="quiet" label={t('invoices.payment.later')} onPress={onClose} />
        </>
      }
    >
      <FormAmountField
        control={control}
        name="amount"
        label={t('invoices.payment.amount')}
        hint={
          invoices.length > 1 ? t('invoices.payment.spread', { count: invoices.length }) : undefined
        }
      />
      <FormField
        control={control}
        name="day"
        render={(field) => <DayField label={t('invoices.payment.day')} latest={today} {...field} />}
      />
    </Sheet>
  );
}
