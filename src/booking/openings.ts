import { timedOf, type Desk, type Id, type Intent, type Refusal, type Span } from '@hourwell/core';

/** Whether Make available lifts the refusal. Leave beats it, and so does another booking. */
export function canBeOpened({ code }: Refusal): boolean {
  return code === 'blocked' || code === 'outsideHours';
}

export function openingOf(id: Id, { practitionerId, branch }: Desk, span: Span): Intent {
  const input = { id, kind: 'available', practitionerId, branchId: branch.id } as const;
  return { type: 'addOverride', input: { ...input, ...timedOf(span) } };
}
