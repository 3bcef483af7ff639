import {
  money,
  timeConflicts,
  type Appointment,
  type Id,
  type Intent,
  type Money,
  type RowReader,
} from '@hourwell/core';
import type { Queued } from '@/db/AccountCache';
import { placementOf } from './mending';

/** What the user can do about a refusal, beside discarding the change. */
export type Remedy =
  | { kind: 'newTime'; appointment: Appointment }
  | { kind: 'newTotal' | 'lowerAmount'; amount: Money; fields: Partial<Intent['input']> }
  | { kind: 'look'; appointmentId: Id }
  | { kind: 'retry' };

export function remedyFor(rows: RowReader, { command, made, refusal }: Queued): Remedy {
  const { input } = command;
  const expect = 'expect' in input ? input.expect : undefined;
  const appointment = made.appointments?.[0];
  const current = appointment && rows.get('appointments', appointment.id);
  const amount = (): Money => money(Number(refusal?.params.amount));

  switch (refusal?.code) {
    case 'totalChanged':
      return {
        kind: 'newTotal',
        amount: amount(),
        fields: { expect: { ...expect, total: amount() } },
      };
    case 'overpayment':
      return { kind: 'lowerAmount', amount: amount(), fields: { amount: amount() } };
    case 'changedMeanwhile':
    case 'wrongStatus':
    case 'alreadyInvoiced':
    case 'alreadyWaived':
    case 'noticeWasGiven':
      return current ? { kind: 'look', appointmentId: current.id } : { kind: 'retry' };
  }
  if (!refusal || !appointment || !timeConflicts.includes(refusal.code)) return { kind: 'retry' };

  // Another time cannot save a command that was meant for the appointment as it no longer is.
  const isAsSeen = (now: Appointment): boolean =>
    (expect?.start ?? now.start) === now.start && (expect?.status ?? now.status) === now.status;
  return current && !(placementOf(command) && isAsSeen(current))
    ? { kind: 'look', appointmentId: current.id }
    : { kind: 'newTime', appointment };
}
