import type { Id } from '@hourwell/core';
import sql, { type Sql } from 'sql-template-tag';

export const LIVE_CHANNEL = 'hourwell_live';

/** What one server process tells all of them about a business. */
export interface Announcement {
  businessId: Id;
  /** Left out when a sign-in may have ended, so that the sockets are checked first. */
  version?: number;
}

/** An SQL expression. Within a transaction it is heard only if that commits. */
export function announce(announcement: Announcement): Sql {
  return sql`pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(announcement)})`;
}
