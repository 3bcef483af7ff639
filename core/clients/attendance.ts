import { derivedId, type Id } from '../ids';
import type { Draft } from '../rows/Draft';
import type { RowReader } from '../rows/reader';
import type { Appointment, Attendance, FeeDecision } from '../rows/tables';
import { byStart } from '../time/spans';

// More than one is kept so that reopening a session uncovers the decision before it.
const FEES_KEPT = 5;

function feeDecisionOf(appointment: Appointment | undefined): FeeDecision['decision'] | null {
  if (appointment?.status !== 'noShow') return null;
  if (appointment.invoiceId) return 'billed';
  return appointment.feeWaived ? 'waived' : null;
}

/** Keeps the client's record in step with a change to one of their appointments. */
export function tallyAttendance(
  rows: Draft,
  before: Appointment | undefined,
  after: Appointment,
): void {
  const { clientId, practitionerId, branchId } = after;
  const record = rows
    .where('attendance', 'clientId', clientId)
    .find((row) => row.practitionerId === practitionerId && row.branchId === branchId);
  const gained = (status: Appointment['status']): number =>
    Number(after.status === status) - Number(before?.status === status);
  const decision = feeDecisionOf(after);
  const unchanged = !gained('completed') && !gained('noShow') && decision === feeDecisionOf(before);
  if (record && unchanged) return;

  const fees = (record?.fees ?? []).filter((fee) => fee.appointmentId !== after.id);
  if (decision) fees.push({ appointmentId: after.id, start: after.start, decision });
  rows.put('attendance', {
    id: record?.id ?? derivedId('attendance', clientId, practitionerId, branchId),
    version: record?.version ?? 0,
    clientId,
    practitionerId,
    branchId,
    attended: (record?.attended ?? 0) + gained('completed'),
    missed: (record?.missed ?? 0) + gained('noShow'),
    fees: fees.sort(byStart).slice(-FEES_KEPT),
  });
}

export interface AttendanceSummary {
  attended: number;
  /** Attended and missed together. */
  due: number;
  lastFee: FeeDecision['decision'] | null;
}

/** A client's record over all the sessions that the reader holds records for. */
export function attendanceOf(rows: RowReader, clientId: Id): AttendanceSummary {
  const records = rows.where('attendance', 'clientId', clientId);
  const total = (count: (record: Attendance) => number): number =>
    records.reduce((sum, record) => sum + count(record), 0);
  return {
    attended: total(({ attended }) => attended),
    due: total(({ attended, missed }) => attended + missed),
    lastFee:
      records
        .flatMap(({ fees }) => fees)
        .sort(byStart)
        .pop()?.decision ?? null,
  };
}
