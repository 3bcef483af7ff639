import type { Appointment, Day } from '@hourwell/core';

export type ListEntry =
  | { kind: 'day'; key: string; day: Day }
  | { kind: 'session'; key: string; session: Appointment; first: boolean; last: boolean };

/** Sessions in the given order, with a heading before each day's. */
export function groupByDay(sessions: readonly Appointment[]): ListEntry[] {
  return sessions.flatMap((session, index): ListEntry[] => {
    const { id, day } = session;
    const first = sessions[index - 1]?.day !== day;
    const entry = {
      kind: 'session',
      key: id,
      session,
      first,
      last: sessions[index + 1]?.day !== day,
    } as const;
    return first ? [{ kind: 'day', key: `before ${id}`, day }, entry] : [entry];
  });
}
