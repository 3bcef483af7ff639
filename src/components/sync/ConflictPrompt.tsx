import { timeConflicts, type Appointment, type Instant, type Refusal } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRefusal } from '@/lib/describe';
import { formatMoment } from '@/lib/formatTimes';
import { useHaptic } from '@/lib/useHaptic';
import { useAccount } from '@/stores/useAccount';
import { useQueue } from '@/stores/useQueue';
import type { LedgerView } from '@/sync/Ledger';
import { remedyFor } from '@/sync/remedies';
import { TimeSheet } from '../booking/TimeSheet';
import { showToast } from '../toasts';

interface Conflict {
  key: string;
  appointment: Appointment;
  refusal: Refusal;
  zone: string;
}

function conflictToAskAbout({ rows, steps }: LedgerView): Conflict | null {
  for (const { queued } of steps) {
    const { command, refusal, asked } = queued;
    if (!refusal || asked) continue;
    const remedy = remedyFor(rows, queued);
    if (remedy.kind !== 'newTime') continue;
    const zone = rows.get('branches', remedy.appointment.branchId)?.timezone;
    if (zone) return { key: command.key, appointment: remedy.appointment, refusal, zone };
  }
  return null;
}

/** Asks once for a new time when the server refuses one. The question can wait. */
export function ConflictPrompt(): ReactNode {
  const conflict = useQueue(conflictToAskAbout);
  return conflict && <NewTimeSheet key={conflict.key} conflict={conflict} />;
}

function NewTimeSheet({ conflict }: { conflict: Conflict }): ReactNode {
  const { t } = useTranslation();
  const { refusals } = useAccount();
  const haptic = useHaptic();
  const letWait = (): void => refusals.letWait();

  function reschedule(start: Instant): void {
    const outcome = refusals.reschedule(conflict.key, start);
    haptic(outcome.ok ? 'saved' : 'refused');
    if (outcome.ok) {
      const when = formatMoment(start, conflict.zone);
      showToast({ tone: 'success', text: t('timePicker.moved', { when }) });
    } else if (timeConflicts.includes(outcome.refusal.code)) {
      // The sheet counts every queued change, and a mended one goes ahead of those made after it.
      showToast({ tone: 'error', text: t('sync.conflict.notFreeYet') });
    } else showToast({ tone: 'error', text: describeRefusal(outcome.refusal) });
  }

  return (
    <TimeSheet
      session={conflict.appointment}
      refusal={conflict.refusal}
      title={t('sync.remedy.newTime')}
      confirmLabel={t('timePicker.useTime')}
      otherAction={{ label: t('sync.conflict.later'), onPress: letWait }}
      onPick={reschedule}
      onClose={letWait}
    />
  );
}
