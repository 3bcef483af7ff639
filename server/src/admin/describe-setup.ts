import { decimalText } from '@hourwell/core';
import type { AppliedSetup } from './admin.service';

function section<Row extends { key: string; name: string; active: boolean }>(
  title: string,
  rows: Row[],
  detailsOf: (row: Row) => string,
): string[] {
  const lines = rows.map(
    (row) => `  ${row.key}: ${row.name}, ${row.active ? detailsOf(row) : 'retired'}`,
  );
  return [title, ...lines.sort()];
}

/** The business as it now stands, so that the operator sees how the file was read. */
export function describeSetup(applied: AppliedSetup): string[] {
  const { business, branches, services, practitioners, changed, invited } = applied;
  return [
    `${business.name} (${business.key})`,
    ...section('Branches', branches, ({ timezone }) => timezone),
    ...section(
      'Services',
      services,
      ({ durationMin, price }) => `${durationMin} min, ${decimalText(price)} ${business.currency}`,
    ),
    ...section('Practitioners', practitioners, ({ email, role }) => `${email}, ${role}`),
    changed > 0 ? `Entries changed: ${changed}` : 'Nothing changed.',
    ...(invited.length > 0 ? [`The server mails invitations to: ${invited.join(', ')}`] : []),
  ];
}
