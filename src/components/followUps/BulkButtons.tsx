import {
  balanceOf,
  paymentMethods,
  sumMoney,
  type Appointment,
  type FollowUpStage,
  type Intent,
} from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DirectStep } from '@/appointments/stepIntents';
import { useMoney } from '@/lib/useMoney';
import { useServices } from '@/services/services';
import { useCommands } from '@/stores/useCommands';
import { useDirectSteps } from '../appointments/useDirectSteps';
import { Button } from '../Button';
import { Cluster } from '../Cluster';
import { choose } from '../dialogs/ask';
import { useRecordPayments } from '../invoices/useRecordPayments';

type BulkStep = Exclude<DirectStep, 'reopen'> | 'pay';

/** The last is the main one. */
const stepsOfStage: Record<FollowUpStage, BulkStep[]> = {
  request: ['accept'],
  outcome: ['noShow', 'complete'],
  decision: ['waive', 'billNoShow'],
  invoice: ['invoice'],
  payment: ['pay'],
};

interface BulkButtonsProps {
  stage: FollowUpStage;
  sessions: Appointment[];
  onDone: () => void;
}

/** What can be done to all the selected sessions at once. */
export function BulkButtons({ stage, sessions, onDone }: BulkButtonsProps): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const { newId } = useServices();
  const { currentRows } = useCommands();
  const takeDirectly = useDirectSteps();
  const recordPayments = useRecordPayments();

  async function payInFull(): Promise<void> {
    const invoices = sessions.flatMap(
      ({ invoiceId }) => (invoiceId && currentRows().get('invoices', invoiceId)) || [],
    );
    const total = sumMoney(invoices.map(balanceOf));
    const method = await choose({
      title: t('followUps.paidBy', { amount: money(total) }),
      choices: paymentMethods.map((value) => ({
        value,
        label: t(`method.${value}`),
        kind: 'secondary',
      })),
    });
    if (!method) return;
    const payments = invoices.map((invoice): Intent => ({
      type: 'addPayment',
      input: {
        id: newId(),
        clientId: invoice.clientId,
        invoiceId: invoice.id,
        amount: balanceOf(invoice),
        method,
      },
    }));
    if (recordPayments(payments, total)) onDone();
  }

  function take(step: BulkStep): void {
    if (step === 'pay') void payInFull();
    else if (takeDirectly(step, sessions)) onDone();
  }

  return (
    <Cluster>
      {stepsOfStage[stage].map((step, index, steps) => (
        <Button
          key={step}
          grow
          kind={index === steps.length - 1 ? 'primary' : 'secondary'}
          label={t(`followUps.bulk.${step}`, { count: sessions.length })}
          disabled={sessions.length === 0}
          onPress={() => take(step)}
        />
      ))}
    </Cluster>
  );
}
