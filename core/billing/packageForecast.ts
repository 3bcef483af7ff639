import { Draft } from '../rows/Draft';
import type { RowReader } from '../rows/reader';
import type { Appointment, Package } from '../rows/tables';
import { byStart } from '../time/spans';
import { packageFor, takePackageSession } from './packages';

/** The package that a session will draw on, as it will stand once those booked before it are held. */
export function expectedPackage(
  rows: RowReader,
  session: Pick<Appointment, 'clientId' | 'serviceId' | 'day' | 'start'>,
): Package | undefined {
  const later = new Draft(rows);
  const earlier = rows
    .where('appointments', 'clientId', session.clientId)
    .filter(({ status, start }) => status === 'scheduled' && start < session.start);
  for (const booked of earlier.sort(byStart)) takePackageSession(later, booked);
  return packageFor(later, session);
}
