import {
  EVERYONE,
  endingsOf,
  paymentMethods,
  type Id,
  type ReportFilter,
  type RowReader,
  type Split,
} from '@hourwell/core';
import { t } from '@/i18n';
import { dotted } from '@/lib/phrases';

/** The names of a business's services, practitioners and branches, retired ones too, by id. */
export type Names = Readonly<Record<Id, string>>;

export function namesIn(rows: RowReader, businessId: Id): Names {
  const tables = ['services', 'practitioners', 'branches'] as const;
  const named = tables.flatMap((table) => rows.where(table, 'businessId', businessId));
  return Object.fromEntries(named.map(({ id, name }) => [id, name]));
}

export function nameOf(names: Names, id: Id): string {
  return names[id] ?? t('reports.bars.unnamed');
}

/** What a bar, or a kind within a slice, is called. */
export function partName(names: Names, by: Split, key: string): string {
  const method = by === 'method' && paymentMethods.find((known) => known === key);
  const ending =
    by === 'ending' &&
    Object.values(endingsOf)
      .flat()
      .find((known) => known === key);
  if (method) return t(`method.${method}`);
  return ending ? t(`reports.endings.${ending}`) : nameOf(names, key);
}

/** "All branches · You". `own` is what to call the user. */
export function describeScope(names: Names, filter: ReportFilter, own: string): string {
  const { branchId, practitionerId } = filter;
  const other =
    practitionerId === EVERYONE
      ? t('reports.filter.everyone')
      : practitionerId && nameOf(names, practitionerId);
  return dotted(branchId ? nameOf(names, branchId) : t('reports.filter.allBranches'), other ?? own);
}
