import type { Practitioner } from '@hourwell/core';
import sql, { type Sql } from 'sql-template-tag';

/** Spares loading clients that a practitioner cannot see. `canSee` still judges the rest. */
export function clientsWithinReach({ id, role, businessId }: Practitioner): Sql {
  if (role === 'manager') return sql`"businessId" = ${businessId}`;
  return sql`id = ANY (ARRAY(
    SELECT "clientId" FROM attendance WHERE "practitionerId" = ${id}
    UNION ALL SELECT id FROM clients WHERE "createdBy" = ${id}))`;
}
