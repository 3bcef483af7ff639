import { existing, followUpOf, type Appointment } from '@hourwell/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isBookedAgain } from '@/appointments/nextSession';
import { hasStarted, invoiceableWith, type Step } from '@/appointments/steps';
import { formatRelativeInZone } from '@/lib/formatTimes';
import { useServices } from '@/services/services';
import { useCommands } from '@/stores/useCommands';
import { useBusiness } from '@/stores/useRows';
import { confirm } from '../dialogs/ask';
import { StepSheet, type OpenStep } from './StepSheet';
import { useDirectSteps } from './useDirectSteps';

export type TakeStep = (step: Step, session: Appointment) => void;

interface FlowOptions {
  /** Leads on from an invoice to its payment, and from there to booking the next session. */
  leadsOn?: boolean;
  /** Called when a step is over and nothing follows it. */
  onEnd?: () => void;
}

/** Carries out a session's steps, with the questions and sheets that they need. */
export function useSessionFlow({ leadsOn, onEnd }: FlowOptions = {}): {
  take: TakeStep;
  sheet: ReactNode;
} {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { canAddPayment } = useBusiness();
  const { currentRows } = useCommands();
  const takeDirectly = useDirectSteps();
  const [open, setOpen] = useState<OpenStep | null>(null);

  function show(next: OpenStep | null): void {
    setOpen(next);
    if (!next) onEnd?.();
  }

  function offerAfter(session: Appointment): OpenStep | null {
    const offered =
      leadsOn && session.status === 'completed' && !isBookedAgain(currentRows(), session, clock());
    return offered ? { step: 'bookAgain', session } : null;
  }

  function afterInvoicing({ id }: Appointment): OpenStep | null {
    const session = currentRows().get('appointments', id);
    if (!session || !leadsOn) return null;
    const payable = canAddPayment && followUpOf(currentRows(), session, clock()) === 'payment';
    return payable ? { step: 'pay', session } : offerAfter(session);
  }

  async function recordEarly(step: 'complete' | 'noShow', session: Appointment): Promise<void> {
    const { timezone } = existing(currentRows(), 'branches', session.branchId);
    const when = formatRelativeInZone(session.start, clock(), timezone);
    const confirmed = await confirm({
      title: t('tracking.early.title'),
      message: t('tracking.early.message', { when }),
      confirmLabel: t(`tracking.steps.${step}`),
      cancelLabel: t('tracking.again.notNow'),
    });
    if (confirmed) takeDirectly(step, [session]);
    show(null);
  }

  function take(step: Step, session: Appointment): void {
    switch (step) {
      case 'complete':
      case 'noShow':
        if (!hasStarted(session, clock())) return void recordEarly(step, session);
        takeDirectly(step, [session]);
        return show(null);
      case 'accept':
      case 'billNoShow':
      case 'waive':
      case 'reopen':
        takeDirectly(step, [session]);
        return show(null);
      case 'invoice':
      case 'invoiceAll': {
        const sessions = step === 'invoice' ? [session] : invoiceableWith(currentRows(), session);
        return show(takeDirectly('invoice', sessions) ? afterInvoicing(session) : null);
      }
      case 'openInvoice':
        router.push(`/invoices/${session.invoiceId}`);
        return show(null);
      default:
        return show({ step, session });
    }
  }

  return {
    take,
    sheet: open && (
      <StepSheet
        {...open}
        onClose={() => show(null)}
        onPaid={() => show(offerAfter(open.session))}
      />
    ),
  };
}
