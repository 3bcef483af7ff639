import { refuse } from '../commands/refuse';
import type { RuleContext } from '../commands/rule';
import type { Id } from '../ids';
import type { TableRow } from '../rows/changes';
import type { RowReader } from '../rows/reader';
import type { Branch, Practitioner, Table, Tables } from '../rows/tables';
import { actsFor, canSee, oversees } from './visibility';

const nouns = {
  branches: 'branch',
  services: 'service',
  practitioners: 'practitioner',
  clients: 'client',
  specialPrices: 'special price',
  packages: 'package',
  appointments: 'appointment',
  leaves: 'leave',
  slotOverrides: 'block',
  invoices: 'invoice',
  payments: 'payment',
} as const satisfies Partial<Record<Table, string>>;

type NamedTable = keyof typeof nouns;
type Asking = Pick<RuleContext, 'actor'> & { rows: RowReader };

export function existing<T extends NamedTable>(rows: RowReader, table: T, id: Id): Tables[T] {
  return rows.get(table, id) ?? refuse('notFound', { thing: nouns[table] });
}

/** A row that is hidden from the actor gets the same answer as one that does not exist. */
export function visible<T extends NamedTable>(
  { rows, actor }: Asking,
  table: T,
  id: Id,
): Tables[T] {
  const row = existing(rows, table, id);
  if (!canSee(rows, actor, { table, row } as TableRow)) refuse('notFound', { thing: nouns[table] });
  return row;
}

export function inUse<Row extends { active: boolean; name: string }>(row: Row): Row {
  return row.active ? row : refuse('retired', { name: row.name });
}

export function requireNewId(rows: RowReader, table: Table, id: Id): void {
  if (rows.get(table, id)) refuse('idTaken');
}

/** The practitioner whom a command is for: the actor, unless a manager names a colleague. */
export function actingFor({ rows, actor }: Asking, practitionerId: Id = actor.id): Practitioner {
  const practitioner = existing(rows, 'practitioners', practitionerId);
  return actsFor(actor, practitioner) ? practitioner : refuse('notPermitted');
}

export function workplace(rows: RowReader, practitioner: Practitioner, branchId: Id): Branch {
  const branch = inUse(existing(rows, 'branches', branchId));
  if (!practitioner.branchIds.includes(branchId))
    refuse('notAtBranch', { name: practitioner.name });
  return branch;
}

/** A branch at which the practitioner works and the actor may act for them. */
export function actingAt(
  { rows, actor }: Asking,
  practitioner: Practitioner,
  branchId: Id,
): Branch {
  inUse(existing(rows, 'branches', branchId));
  const mayAct =
    actor.branchIds.includes(branchId) &&
    oversees(actor, { practitionerId: practitioner.id, branchId });
  return mayAct ? workplace(rows, practitioner, branchId) : refuse('notPermitted');
}
