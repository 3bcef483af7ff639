import { existing } from '../access/guards';
import { refuse } from '../commands/refuse';
import type { RuleContext } from '../commands/rule';
import type { Draft } from '../rows/Draft';
import type { RowReader } from '../rows/reader';
import type { Appointment, Package } from '../rows/tables';
import type { Day } from '../time/days';

type Coverage = Pick<Appointment, 'packageUseId' | 'packageSession'>;

const UNCOVERED: Coverage = { packageUseId: null, packageSession: null };

export function isUsableOn({ usedSessions, totalSessions, expiresAt }: Package, day: Day): boolean {
  return usedSessions < totalSessions && (expiresAt === null || day <= expiresAt);
}

/** The package that completing such a session would use: the one that expires first. */
export function packageFor(
  rows: RowReader,
  { clientId, serviceId, day }: Pick<Appointment, 'clientId' | 'serviceId' | 'day'>,
): Package | undefined {
  // Among equals, one that is begun is finished first; the id makes phone and server agree.
  const rank = ({ expiresAt, usedSessions, id }: Package): string =>
    `${expiresAt ?? '9999-12-31'} ${usedSessions > 0 ? 0 : 1} ${id}`;
  return rows
    .where('packages', 'clientId', clientId)
    .filter((bought) => bought.serviceId === serviceId && isUsableOn(bought, day))
    .sort((a, b) => (rank(a) < rank(b) ? -1 : 1))[0];
}

export function takePackageSession(rows: Draft, appointment: Appointment): Coverage {
  const bought = packageFor(rows, appointment);
  if (!bought) return UNCOVERED;
  const usedSessions = bought.usedSessions + 1;
  rows.put('packages', { ...bought, usedSessions });
  return { packageUseId: bought.id, packageSession: usedSessions };
}

export function returnPackageSession(rows: Draft, { packageUseId }: Appointment): Coverage {
  if (packageUseId) {
    const bought = existing(rows, 'packages', packageUseId);
    rows.put('packages', { ...bought, usedSessions: bought.usedSessions - 1 });
  }
  return UNCOVERED;
}

/** The business grants a package or changes its terms. Sessions already used stay used. */
export function grantPackage(
  { rows }: RuleContext<null>,
  terms: Omit<Package, 'version' | 'usedSessions'>,
): void {
  const old = rows.get('packages', terms.id);
  existing(rows, 'clients', terms.clientId);
  existing(rows, 'services', terms.serviceId);
  const used = old?.usedSessions ?? 0;
  const reassigned = old?.clientId !== terms.clientId || old.serviceId !== terms.serviceId;
  if (used > terms.totalSessions || (used > 0 && reassigned)) refuse('packageInUse', { used });
  rows.put('packages', { ...terms, version: 0, usedSessions: used });
}
