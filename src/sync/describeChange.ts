import { money, type Intent, type Money, type RowReader } from '@hourwell/core';
import type { Queued } from '@/db/AccountCache';
import { t } from '@/i18n';
import { formatDayRange } from '@/lib/formatDays';
import { formatMoney } from '@/lib/formatMoney';
import { formatMoment } from '@/lib/formatTimes';
import { dotted } from '@/lib/phrases';

export interface ChangeWords {
  title: string;
  /** Whom, when and how much. */
  detail: string;
}

function titleOf({ type, input }: Intent): string {
  if (type === 'addOverride' && input.kind === 'available') return t('sync.changes.openTime');
  if (type === 'freeTime' && input.kind === 'available') return t('sync.changes.closeTime');
  return t(`sync.changes.${type}`);
}

function subjectOf(rows: RowReader, { command: { input }, made }: Queued): string | undefined {
  const owned = made.appointments?.[0] ?? made.invoices?.[0] ?? input;
  if ('clientId' in owned) return rows.get('clients', owned.clientId)?.name;
  if ('branchId' in input && input.branchId) return rows.get('branches', input.branchId)?.name;
  return made.clients?.[0]?.name;
}

function amountOf({ command: { input }, made }: Queued): Money | undefined {
  if ('amount' in input) return money(input.amount);
  return made.appointments && made.invoices?.[0]?.total;
}

function timeOf(
  rows: RowReader,
  { command: { input }, made }: Queued,
  zone: string,
): string | undefined {
  if ('from' in input) return formatDayRange(input);
  const appointment = made.appointments?.[0];
  const start = appointment?.start ?? ('start' in input ? input.start : undefined);
  const branchId = appointment?.branchId ?? ('branchId' in input ? input.branchId : undefined);
  const branch = branchId ? rows.get('branches', branchId) : undefined;
  return start ? formatMoment(start, branch?.timezone ?? zone) : undefined;
}

/** A queued command in plain words. `zone` serves for one that covers every branch. */
export function describeChange(
  rows: RowReader,
  queued: Queued,
  { currency, zone }: { currency: string; zone: string },
): ChangeWords {
  const amount = amountOf(queued);
  const figure = amount === undefined ? timeOf(rows, queued, zone) : formatMoney(amount, currency);
  return { title: titleOf(queued.command), detail: dotted(subjectOf(rows, queued), figure) };
}
