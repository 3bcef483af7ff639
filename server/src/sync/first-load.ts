import {
  addDays,
  listRows,
  type Day,
  type Id,
  type RowReader,
  type RowsByTable,
  type TableRow,
} from '@hourwell/core';
import sql from 'sql-template-tag';
import type { SignedIn } from '../auth/callers';
import { clientsWithinReach } from '../clients/within-reach';
import type { LoadingReader } from '../rows/loading-reader';
import { shownTo, withoutRepeats } from '../rows/readers.service';
import type { Selection } from '../rows/row-source';
import { setupTables } from '../rows/setups.service';
import { clientWithTerms, restOfInvoice } from './companions';
import type { LoadPosition } from './cursor';

const PAGE_ROWS = 1000;

export interface LoadPage {
  rows: RowsByTable;
  /** Left out after the last page. */
  next?: LoadPosition;
  progress: number;
}

/** Whose sessions may be visible. Anyone may once have worked at a manager's branch. */
function practitionersWithinReach({ actor, setup }: SignedIn): Id[] {
  const practitioners = actor.role === 'manager' ? setup.all('practitioners') : [actor];
  return practitioners.map(({ id }) => id).sort();
}

/** Recent rows, and older ones that still need something. Each condition has an index. */
function stepsOfPractitioner(id: Id, firstDay: Day): Selection[] {
  const theirs = sql`"practitionerId" = ${id}`;
  const recent = sql`${theirs} AND day >= ${firstDay}`;
  return [
    { table: 'slotOverrides', where: sql`${theirs} AND "end" > ${addDays(firstDay, -1)}` },
    {
      table: 'appointments',
      where: sql`${recent}
        OR ${theirs} AND "invoiceId" IS NULL AND status <> 'cancelled' AND NOT "feeWaived"`,
    },
    {
      table: 'invoices',
      where: sql`${recent}
        OR ${theirs} AND status IN ('unpaid', 'partial')
        OR id = ANY (ARRAY(SELECT "invoiceId" FROM payments WHERE ${recent}))`,
    },
  ];
}

/** Practitioners are never deleted, so one who joins in mid-load makes steps repeat at worst. */
function stepsOf(caller: SignedIn, firstDay: Day): Selection[] {
  const { actor } = caller;
  return [
    { table: 'clients', where: clientsWithinReach(actor) },
    ...practitionersWithinReach(caller).flatMap((id) => stepsOfPractitioner(id, firstDay)),
    {
      table: 'notifications',
      where: sql`"practitionerId" = ${actor.id} AND "createdAt" >= ${firstDay}`,
    },
  ];
}

function openingRows(rows: RowReader, caller: SignedIn): TableRow[] {
  const { actor, setup } = caller;
  const ids = practitionersWithinReach(caller);
  return listRows({
    ...Object.fromEntries(setupTables.map((table) => [table, setup.all(table)])),
    trainings: rows.where('trainings', 'practitionerId', actor.id),
    badges: rows.where('badges', 'practitionerId', actor.id),
    workingHours: ids.flatMap((id) => rows.where('workingHours', 'practitionerId', id)),
    leaves: ids.flatMap((id) => rows.where('leaves', 'practitionerId', id)),
  });
}

function withCompanions(rows: RowReader, entry: TableRow, firstDay: Day): TableRow[] {
  if (entry.table === 'clients') return clientWithTerms(rows, entry.row.id);
  if (entry.table === 'invoices') return [entry, ...restOfInvoice(rows, entry.row, firstDay)];
  return [entry];
}

/** One page of all that a phone starts with. Without a position it is the first. */
export async function loadPage(
  reader: LoadingReader,
  caller: SignedIn,
  firstDay: Day,
  position?: LoadPosition,
): Promise<LoadPage> {
  const steps = stepsOf(caller, firstDay);
  const found: TableRow[] = [];
  let { step, after }: LoadPosition = position ?? { step: 0 };
  for (const { table, where } of steps.slice(step)) {
    const rest = after ? sql`(${where}) AND id > ${after}` : where;
    found.push(...(await reader.load([{ table, where: rest, limit: PAGE_ROWS - found.length }])));
    after = found[PAGE_ROWS - 1]?.row.id;
    if (after) break;
    step++;
  }
  const shown = await reader.settle((rows) => {
    const opening = position ? [] : openingRows(rows, caller);
    const whole = found.flatMap((entry) => withCompanions(rows, entry, firstDay));
    return shownTo(rows, caller.actor, withoutRepeats([...opening, ...whole]));
  });
  return step < steps.length
    ? { rows: shown, next: { step, after }, progress: (step + shareBefore(after)) / steps.length }
    : { rows: shown, progress: 1 };
}

/** Ids are spread evenly, so an id's first digits say what share of a step lies before it. */
function shareBefore(id: Id = '0'): number {
  return parseInt(id.slice(0, 4), 16) / 0x10000;
}
