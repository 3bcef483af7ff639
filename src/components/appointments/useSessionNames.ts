import { existing, type Appointment } from '@hourwell/core';
import { formatMoment } from '@/lib/formatTimes';
import { dotted } from '@/lib/phrases';
import { useMe, useRows } from '@/stores/useRows';

export interface SessionNames {
  client: string;
  /** The service, then the branch and the practitioner where they do not go without saying. */
  what: string;
  /** The client and the start, for a sheet's subtitle. */
  who: string;
  zone: string;
}

export function useSessionNames(session: Appointment): SessionNames {
  const me = useMe();
  return useRows((rows) => {
    const client = rows.get('clients', session.clientId)?.name ?? '';
    const branch = existing(rows, 'branches', session.branchId);
    return {
      client,
      what: dotted(
        rows.get('services', session.serviceId)?.name,
        me.branchIds.some((id) => id !== branch.id) && branch.name,
        session.practitionerId !== me.id && rows.get('practitioners', session.practitionerId)?.name,
      ),
      who: dotted(client, formatMoment(session.start, branch.timezone)),
      zone: branch.timezone,
    };
  });
}
