import { actingFor, existing } from '../access/guards';
import { canSee, oversees } from '../access/visibility';
import { refuse } from '../commands/refuse';
import type { Id } from '../ids';
import type { RowReader } from '../rows/reader';
import type { Leave, Placed, Practitioner } from '../rows/tables';
import { eachDay, utcDayAt, type Day, type DayRange } from '../time/days';
import { dayAt } from '../time/zones';
import { clipRange, laterDay } from './periods';
import { EVERYONE, type ReportFilter } from './queries';

type Whose = Pick<ReportFilter, 'practitionerId' | 'branchId'>;

/** One practitioner, and the branches at which their sessions and money count. */
export interface Covered {
  practitionerId: Id;
  branchIds: Id[];
}

/**
 * What a report covers. Retired people and branches stay in, since their history still counts.
 * It refuses a filter that the viewer may not ask for.
 */
export function reportScope(
  rows: RowReader,
  viewer: Practitioner,
  { practitionerId, branchId }: Whose,
): Covered[] {
  if (practitionerId === EVERYONE && viewer.role !== 'manager') refuse('notPermitted');
  const people =
    practitionerId === EVERYONE
      ? rows.where('practitioners', 'businessId', viewer.businessId)
      : [actingFor({ rows, actor: viewer }, practitionerId)];
  const branches = branchId
    ? [existing(rows, 'branches', branchId)]
    : rows.where('branches', 'businessId', viewer.businessId);
  const scope = people
    .map(({ id }) => ({
      practitionerId: id,
      branchIds: branches
        .filter((branch) => oversees(viewer, { practitionerId: id, branchId: branch.id }))
        .map((branch) => branch.id),
    }))
    .filter(({ branchIds }) => branchIds.length > 0);
  return scope.length > 0 ? scope : refuse('notPermitted');
}

function inScope(scope: readonly Covered[], { practitionerId, branchId }: Placed): boolean {
  return scope.some(
    (covered) => covered.practitionerId === practitionerId && covered.branchIds.includes(branchId),
  );
}

/** Today at the chosen branch, or else at the viewer's branch that is furthest ahead. */
export function reportToday(
  rows: RowReader,
  viewer: Practitioner,
  branchId: Id | undefined,
  now: number,
): Day {
  const [first = utcDayAt(now), ...others] = (branchId ? [branchId] : viewer.branchIds).map((id) =>
    dayAt(now, existing(rows, 'branches', id).timezone),
  );
  return others.reduce(laterDay, first);
}

/** The leave that the viewer may see and that closes a branch in the scope. */
export function leaveInScope(
  rows: RowReader,
  viewer: Practitioner,
  scope: readonly Covered[],
  leaves: readonly Leave[],
): Leave[] {
  return leaves.filter((leave) => {
    const { practitionerId } = leave;
    const closed = leave.branchId
      ? [leave.branchId]
      : existing(rows, 'practitioners', practitionerId).branchIds;
    return (
      canSee(rows, viewer, { table: 'leaves', row: leave }) &&
      closed.some((branchId) => inScope(scope, { practitionerId, branchId }))
    );
  });
}

/** Counts a day once for each practitioner who is away, however many leaves cover it. */
export function leaveDaysIn(range: DayRange, leaves: readonly Leave[]): number {
  const away = leaves
    .filter(({ from, to }) => from <= range.to && range.from <= to)
    .flatMap((leave) => eachDay(clipRange(leave, range)).map((day) => leave.practitionerId + day));
  return new Set(away).size;
}
