import type { Appointment, Status } from '@hourwell/core';

export interface Station {
  status: Status;
  state: 'passed' | 'skipped' | 'current' | 'ahead';
}

/** Pending, Scheduled and the end, which is Completed unless the session ended another way. */
export function stationsOf({
  status,
  source,
  ending,
}: Pick<Appointment, 'status' | 'source' | 'ending'>): Station[] {
  const line: Status[] = [
    'pending',
    'scheduled',
    status === 'noShow' || status === 'cancelled' ? status : 'completed',
  ];
  const skipped = [source === 'app', ending === 'declined'];
  const reached = line.indexOf(status);
  return line.map((stop, index) => {
    if (index < reached) return { status: stop, state: skipped[index] ? 'skipped' : 'passed' };
    return { status: stop, state: index === reached ? 'current' : 'ahead' };
  });
}
