import { actingAt, actingFor, visible } from '../access/guards';
import type { RuleContext } from '../commands/rule';
import type { Changes } from '../rows/changes';
import type { RowReader } from '../rows/reader';
import type { RestoreOverrides } from './overrideSchemas';

/** The command that takes back what one of the commands above changed. */
export function undoOfOverrides(before: RowReader, changes: Changes): RestoreOverrides {
  const ids = [
    ...(changes.slotOverrides ?? []),
    ...(changes.removed ?? []).filter(({ table }) => table === 'slotOverrides'),
  ].map(({ id }) => id);
  return {
    remove: ids.filter((id) => !before.get('slotOverrides', id)),
    restore: ids.flatMap((id) => before.get('slotOverrides', id) ?? []),
  };
}

export function restoreOverrides(
  context: RuleContext,
  { remove, restore }: RestoreOverrides,
): void {
  const { rows } = context;
  const present = [...remove, ...restore.map(({ id }) => id)].filter((id) =>
    rows.get('slotOverrides', id),
  );
  for (const id of new Set(present))
    rows.remove('slotOverrides', visible(context, 'slotOverrides', id).id);
  for (const row of restore) {
    actingAt(context, actingFor(context, row.practitionerId), row.branchId);
    rows.put('slotOverrides', { ...row, version: 0 });
  }
}
