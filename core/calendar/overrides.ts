import { actingAt, actingFor, existing, requireNewId, visible } from '../access/guards';
import { sharedBranchIds } from '../access/visibility';
import { refuse } from '../commands/refuse';
import type { RuleContext } from '../commands/rule';
import { derivedId, type Id } from '../ids';
import { limits } from '../limits';
import type { Draft } from '../rows/Draft';
import type { RowReader } from '../rows/reader';
import type { Branch, SlotOverride } from '../rows/tables';
import { addDays, addMonths, daysBetween, type Day } from '../time/days';
import { repeatDays, sameClockOn } from '../time/repeats';
import {
  contains,
  extentOf,
  overlaps,
  spanOf,
  subtractSpans,
  timedOf,
  type Span,
} from '../time/spans';
import { dayAt, daysOfSpan, isOnHalfHour } from '../time/zones';
import { closeTime, comingSpan } from './clashes';
import { readDiary } from './diary';
import type { AddOverride, EditOverride, FreeTimeRange } from './overrideSchemas';

/** Whose time a command shapes, at which branches, by which wall clock. */
interface Target {
  practitionerId: Id;
  branches: Branch[];
  zone: string;
  span: Span;
}

function targetOf(context: RuleContext, input: AddOverride | FreeTimeRange): Target {
  const practitioner = actingFor(context, input.practitionerId);
  const branches = input.branchId
    ? [actingAt(context, practitioner, input.branchId)]
    : sharedBranchIds(context.actor, practitioner).map((id) =>
        existing(context.rows, 'branches', id),
      );
  const clockBranch = branches.find(({ id }) => id === input.clockBranchId) ?? branches[0];
  const zone = clockBranch?.timezone ?? refuse('notPermitted');
  const span = spanOf(input);
  if (!isOnHalfHour(span.start, zone) || !isOnHalfHour(span.end, zone)) refuse('notOnHalfHour');
  return { practitionerId: practitioner.id, branches, zone, span };
}

function overridesWithin(rows: RowReader, target: Target, span: Span): SlotOverride[] {
  return rows
    .during('slotOverrides', target.practitionerId, span)
    .filter((row) => target.branches.some(({ id }) => id === row.branchId));
}

/** Cuts spans out of overrides. The first piece of each keeps its id. */
function trim(rows: Draft, seed: string, overrides: SlotOverride[], cuts: Span[]): void {
  for (const row of overrides) {
    const span = spanOf(row);
    const touching = cuts.filter((cut) => overlaps(cut, span));
    if (touching.length === 0) continue;
    const pieces = subtractSpans([span], touching);
    if (pieces.length === 0) rows.remove('slotOverrides', row.id);
    pieces.forEach((piece, index) => {
      const identity = index > 0 && { id: derivedId(seed, row.id, piece.start), version: 0 };
      rows.put('slotOverrides', { ...row, ...identity, ...timedOf(piece) });
    });
  }
}

function daysOfRepeat(context: RuleContext, first: Day, repeat: AddOverride['repeat']): Day[] {
  if (!repeat) return [first];
  const latest = addMonths(first, limits.repeatMonths);
  if (repeat.until < first) refuse('repeatEndsEarly');
  if (repeat.until > latest) refuse('repeatTooLong', { day: latest });
  return repeatDays(first, repeat, context.business.weekStartsOn);
}

/** Writes a block or an opening on each of the days, over whatever was blocked there. */
function lay(
  context: RuleContext,
  rows: Draft,
  input: AddOverride & { seriesId?: Id },
  target: Target,
  spans: Span[],
): void {
  const { seriesId = input.id, kind, label, repeat = null } = input;
  const { practitionerId, branches } = target;
  if (kind === 'available' && branches.length > 1) {
    refuse('malformed', { problem: 'branchId: Available time is for one branch' });
  }
  const extent = extentOf(spans);
  requireNewId(rows, 'slotOverrides', input.id);
  if (rows.where('slotOverrides', 'seriesId', input.id).length > 0) refuse('idTaken');
  const blocks = overridesWithin(rows, target, extent).filter((row) => row.kind === 'blocked');
  trim(rows, context.seed, blocks, spans);

  const outsideHours = (branch: Branch): Span[] => {
    const diary = readDiary(rows, { practitionerId, branch }, daysOfSpan(extent, branch.timezone));
    return subtractSpans(spans, [...diary.hours, ...diary.openings]);
  };
  const pieces = branches.flatMap((branch) =>
    (kind === 'blocked' ? spans : outsideHours(branch)).map((span) => ({
      branchId: branch.id,
      span,
    })),
  );
  pieces.forEach(({ branchId, span }, index) => {
    const id = index === 0 ? input.id : derivedId(input.id, branchId, span.start);
    const place = { practitionerId, branchId, ...timedOf(span) };
    rows.put('slotOverrides', { id, version: 0, ...place, kind, label, seriesId, repeat });
  });
}

/** One span a day. One that is longer than the gap to the next stops where that one starts. */
function occurrences({ span, zone }: Target, days: Day[]): Span[] {
  return days
    .map((day) => sameClockOn(day, span, zone))
    .map(({ start, end }, index, all) => ({
      start,
      end: Math.min(end, all[index + 1]?.start ?? end),
    }))
    .filter(({ start, end }) => start < end);
}

/** Block, or Make available: that frees the range and opens its part outside working hours. */
export function addOverride(context: RuleContext, input: AddOverride): void {
  const target = targetOf(context, input);
  const days = daysOfRepeat(context, dayAt(target.span.start, target.zone), input.repeat);
  const spans = occurrences(target, days);
  closeTime(context, target.practitionerId, extentOf(spans), (rows) =>
    lay(context, rows, input, target, spans),
  );
}

function seriesOf(rows: RowReader, { seriesId, practitionerId }: SlotOverride): SlotOverride[] {
  return rows
    .where('slotOverrides', 'seriesId', seriesId)
    .filter((row) => row.practitionerId === practitionerId);
}

/** Frees the same clock times later in a row's series, or ends the series if none of its day is left. */
function freeFollowing(rows: Draft, seed: string, row: SlotOverride, { span, zone }: Target): void {
  const dayOf = ({ start }: SlotOverride): Day => dayAt(Date.parse(start), zone);
  const series = seriesOf(rows, row).filter((other) => other.branchId === row.branchId);
  const later = series.filter((other) => spanOf(other).start >= span.end);
  const whole = series.every(
    (other) => dayOf(other) !== dayOf(row) || contains(span, spanOf(other)),
  );
  const lead = daysBetween(dayOf(row), dayAt(span.start, zone));
  const cuts = later.map((other) =>
    whole ? spanOf(other) : sameClockOn(addDays(dayOf(other), lead), span, zone),
  );
  trim(rows, seed, later, cuts);
}

/** Free: trims or splits what is blocked in the range, and opens nothing else. */
export function freeTime(context: RuleContext, input: FreeTimeRange): void {
  const target = targetOf(context, input);
  const hit = overridesWithin(context.rows, target, target.span).filter(
    (row) => row.kind === input.kind,
  );
  const reach = input.following ? comingSpan(context.now) : target.span;
  closeTime(context, target.practitionerId, reach, (rows) => {
    if (input.following) for (const row of hit) freeFollowing(rows, context.seed, row, target);
    trim(rows, context.seed, hit, [target.span]);
  });
}

/** The rows that an edit replaces: this occurrence at every branch, and perhaps the later ones. */
export function occurrenceRows(
  rows: RowReader,
  override: SlotOverride,
  following: boolean,
): SlotOverride[] {
  return seriesOf(rows, override).filter(
    (row) => row.end > override.start && (following || row.start < override.end),
  );
}

export function editOverride(context: RuleContext, input: EditOverride): void {
  const old = visible(context, 'slotOverrides', input.id);
  const keepsPattern = input.repeat === undefined;
  const replacement = {
    ...input,
    id: input.newId,
    kind: old.kind,
    practitionerId: old.practitionerId,
    branchId: input.branchId ?? (old.kind === 'available' ? old.branchId : null),
    clockBranchId: old.branchId,
    ...(keepsPattern && { seriesId: old.seriesId, repeat: old.repeat }),
  };
  const target = targetOf(context, replacement);
  const reachable = sharedBranchIds(context.actor, actingFor(context, old.practitionerId));
  const replaced = occurrenceRows(context.rows, old, input.following).filter(
    (row) => row.id === old.id || reachable.includes(row.branchId),
  );

  const dayOf = ({ start }: { start: string }): Day => dayAt(Date.parse(start), target.zone);
  const shift = daysBetween(dayOf(old), dayOf(input));
  const days =
    keepsPattern && input.following
      ? Array.from(new Set(replaced.map((row) => addDays(dayOf(row), shift)))).sort()
      : daysOfRepeat(context, dayOf(input), input.repeat);
  const spans = occurrences(target, days);

  closeTime(context, old.practitionerId, extentOf([...spans, ...replaced.map(spanOf)]), (rows) => {
    for (const row of replaced) rows.remove('slotOverrides', row.id);
    lay(context, rows, replacement, target, spans);
  });
}
