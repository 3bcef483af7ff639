import isEqual from 'fast-deep-equal';
import { refuse } from '../commands/refuse';
import { derivedId, type Id } from '../ids';
import { defaultSettings } from '../profile/settings';
import type { Changes } from '../rows/changes';
import { Draft } from '../rows/Draft';
import type { RowReader } from '../rows/reader';
import type { Table, Tables } from '../rows/tables';
import type { BusinessFile } from './businessFile';
import { businessIdOf, foldKey, setupIdOf, type KeyedTable } from './keys';
import { resolvedZone } from './typedFields';

const keyedTables: KeyedTable[] = ['branches', 'services', 'practitioners'];

function putIfChanged<T extends Table>(
  rows: Draft,
  table: T,
  fields: Omit<Tables[T], 'version'> & { id: Id },
): void {
  const old = rows.get(table, fields.id);
  const row = { ...fields, version: old?.version ?? 0 } as Tables[T];
  if (!isEqual(old, row)) rows.put(table, row);
}

function bookedBranchIds(rows: RowReader, businessId: Id): Id[] {
  return rows
    .where('practitioners', 'businessId', businessId)
    .flatMap(({ id }) => rows.where('attendance', 'practitionerId', id))
    .map(({ branchId }) => branchId);
}

/** Another currency or zone would change what every stored price or time means. */
function keepMeaningOfBookings(rows: RowReader, businessId: Id, file: BusinessFile): void {
  const currency = rows.get('businesses', businessId)?.currency ?? file.currency;
  if (currency !== file.currency && bookedBranchIds(rows, businessId).length > 0) {
    refuse('fixedByBookings', { field: 'currency', value: currency });
  }
  file.branches.forEach(({ key, timezone }, index) => {
    const old = rows.get('branches', setupIdOf(businessId, 'branches', key));
    if (!old || old.timezone === timezone || resolvedZone(old.timezone) === timezone) return;
    if (bookedBranchIds(rows, businessId).includes(old.id)) {
      refuse('fixedByBookings', { field: `branches[${index}].timezone`, value: old.timezone });
    }
  });
}

/** A mistyped key would retire a practitioner and hand them a new, empty account. */
function keepPractitionerKeys(rows: RowReader, businessId: Id, file: BusinessFile): void {
  const listed = new Set(file.practitioners.map(({ key }) => foldKey(key)));
  for (const { key, email } of rows.where('practitioners', 'businessId', businessId)) {
    const index = file.practitioners.findIndex((entry) => entry.email === email);
    if (index >= 0 && !listed.has(foldKey(key))) {
      refuse('keyChanged', { field: `practitioners[${index}].key`, key });
    }
  }
}

function getRetiredBranchIds(rows: RowReader, practitionerId: Id): Id[] {
  const previous = rows.get('practitioners', practitionerId);
  const branchIds = previous ? [...previous.retiredBranchIds, ...previous.branchIds] : [];
  return branchIds.filter((id) => !rows.get('branches', id)?.active);
}

/** `rows` must already hold the file's branches, with the unlisted ones retired. */
function putPractitioner(
  rows: Draft,
  businessId: Id,
  { branches, trainings, badges, ...entry }: BusinessFile['practitioners'][number],
): void {
  const practitionerId = setupIdOf(businessId, 'practitioners', entry.key);
  putIfChanged(rows, 'practitioners', {
    ...defaultSettings,
    ...rows.get('practitioners', practitionerId),
    ...entry,
    id: practitionerId,
    businessId,
    branchIds: Array.from(new Set(branches.map((key) => setupIdOf(businessId, 'branches', key)))),
    retiredBranchIds: getRetiredBranchIds(rows, practitionerId),
  });

  const profile = { trainings, badges };
  for (const table of ['trainings', 'badges'] as const) {
    const wanted = profile[table].map((item) => ({
      ...item,
      id: derivedId(practitionerId, table, 'title' in item ? item.title : item.name),
      practitionerId,
    }));
    for (const { id } of rows.where(table, 'practitionerId', practitionerId)) {
      if (!wanted.some((row) => row.id === id)) rows.remove(table, id);
    }
    for (const row of wanted) putIfChanged(rows, table, row);
  }
}

function retireUnlisted(rows: Draft, businessId: Id, file: BusinessFile): void {
  for (const table of keyedTables) {
    const listed = new Set(file[table].map(({ key }) => foldKey(key)));
    for (const row of rows.where(table, 'businessId', businessId)) {
      if (row.active && !listed.has(foldKey(row.key))) rows.put(table, { ...row, active: false });
    }
  }
}

/** What must change for the rows to say what the file says. What it leaves out is retired. */
export function setupChanges(current: RowReader, file: BusinessFile): Changes {
  const { branches, services, practitioners, ...terms } = file;
  const businessId = businessIdOf(file.key);
  keepMeaningOfBookings(current, businessId, file);
  keepPractitionerKeys(current, businessId, file);

  const rows = new Draft(current);
  putIfChanged(rows, 'businesses', { ...terms, id: businessId });
  for (const branch of branches) {
    const id = setupIdOf(businessId, 'branches', branch.key);
    putIfChanged(rows, 'branches', { ...branch, id, businessId, active: true });
  }
  for (const service of services) {
    const id = setupIdOf(businessId, 'services', service.key);
    putIfChanged(rows, 'services', { ...service, id, businessId, active: true });
  }
  retireUnlisted(rows, businessId, file);
  for (const practitioner of practitioners) putPractitioner(rows, businessId, practitioner);
  return rows.changes();
}
