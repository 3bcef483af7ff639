import { holdsTime } from '../appointments/transitions';
import type { Id } from '../ids';
import { limits } from '../limits';
import type { RowReader } from '../rows/reader';
import type { Branch, Leave, OverrideKind, SlotOverride, WorkingHours } from '../rows/tables';
import { minuteOfClock } from '../time/clock';
import { MINUTE_MS, eachDay, weekdayOf, type DayRange } from '../time/days';
import { joinSpans, spanOf, subtractSpans, widen, type Span } from '../time/spans';
import { edgeAt, spanOfDays } from '../time/zones';

/** One practitioner at one branch. */
export interface Desk {
  practitionerId: Id;
  branch: Pick<Branch, 'id' | 'timezone'>;
}

export type Spanning<Row> = Span & { row: Row };

/** A booking at any branch, as far as it matters to other bookings. */
export interface Taken extends Span {
  id: Id;
  branchId: Id;
  completed: boolean;
}

/** What decides whether time at a desk is open, over some days. */
export interface OpenTime {
  zone: string;
  hours: Span[];
  openings: Spanning<SlotOverride>[];
  blocks: Spanning<SlotOverride>[];
  leaves: Spanning<Leave>[];
  /** Leave beats blocked, blocked beats available, and available beats working hours. */
  open: Span[];
}

/** Open time, and the bookings that decide whether it is free. */
export interface Diary extends OpenTime {
  taken: Taken[];
}

function hourSpans(hours: WorkingHours[], days: DayRange, zone: string): Span[] {
  const spans = eachDay(days).flatMap((day) => {
    const weekday = weekdayOf(day);
    return hours
      .filter((range) => range.weekday === weekday)
      .map(({ start, end }) => ({
        start: edgeAt(day, minuteOfClock(start), zone),
        end: edgeAt(day, minuteOfClock(end), zone),
      }));
  });
  return joinSpans(spans);
}

export function readTaken(rows: RowReader, practitionerId: Id, span: Span): Taken[] {
  const sessions = rows
    .during('appointments', practitionerId, span)
    .filter(({ status }) => holdsTime(status) || status === 'completed');
  return [...sessions, ...rows.during('busy', practitionerId, span)]
    .map((row) => ({
      id: row.id,
      branchId: row.branchId,
      completed: 'status' in row && row.status === 'completed',
      // Spread last: V8 is several times slower at adding fields after a spread.
      ...spanOf(row),
    }))
    .sort((a, b) => a.start - b.start);
}

export function readOpenTime(
  rows: RowReader,
  { practitionerId, branch }: Desk,
  days: DayRange,
): OpenTime {
  const zone = branch.timezone;
  const span = spanOfDays(days, zone);
  const isHere = (row: { branchId: Id | null }): boolean =>
    (row.branchId ?? branch.id) === branch.id;

  const overrides = rows.during('slotOverrides', practitionerId, span).filter(isHere);
  const ofKind = (kind: OverrideKind): Spanning<SlotOverride>[] =>
    overrides
      .filter((row) => row.kind === kind)
      .map((row) => ({ row, ...spanOf(row) }))
      .sort((a, b) => a.start - b.start);

  const weeklyHours = rows.where('workingHours', 'practitionerId', practitionerId).filter(isHere);
  const hours = hourSpans(weeklyHours, days, zone);
  const openings = ofKind('available');
  const blocks = ofKind('blocked');
  const leaves = rows
    .getLeaves(practitionerId, days)
    .filter(isHere)
    .map((row) => ({ row, ...spanOfDays(row, zone) }));

  return {
    zone,
    hours,
    openings,
    blocks,
    leaves,
    open: subtractSpans([...hours, ...openings], [...blocks, ...leaves]),
  };
}

export function readDiary(rows: RowReader, desk: Desk, days: DayRange): Diary {
  // A neighbour just across midnight still counts for the buffer.
  const span = widen(spanOfDays(days, desk.branch.timezone), limits.bufferMinutes * MINUTE_MS);
  return { taken: readTaken(rows, desk.practitionerId, span), ...readOpenTime(rows, desk, days) };
}
