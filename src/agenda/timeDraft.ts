import {
  clipSpans,
  dayAt,
  daysOfSpan,
  occurrenceRows,
  overlaps,
  readDiary,
  repeatDays,
  spanOf,
  subtractSpans,
  timedOf,
  type Day,
  type Desk,
  type Diary,
  type Id,
  type Intent,
  type Repeat,
  type RowReader,
  type SlotOverride,
  type Span,
} from '@hourwell/core';
import equal from 'fast-deep-equal/es6';

/** Block, Make available, Free, and closing an opening again. */
export type Offer = 'block' | 'open' | 'free' | 'close';
export type Change = Offer | 'edit';

/** A selection of time, and what has been chosen for it. Null leaves a choice to `readDraft`. */
export interface TimeDraft {
  span: Span;
  /** The block or opening on which the selection began. */
  heldId: Id | null;
  change: Change | null;
  repeat: Repeat | null;
  allBranches: boolean | null;
  /** Whether later occurrences change too. Null until that has been asked. */
  following: boolean | null;
}

export function draftOf({ start, end }: Span, heldId: Id | null = null): TimeDraft {
  const undecided = { change: null, repeat: null, allBranches: null, following: null };
  return { span: { start, end }, heldId, ...undecided };
}

export function sameSpan(a: Span, b: Span): boolean {
  return a.start === b.start && a.end === b.end;
}

/** The changes that would do something to a span, the likeliest first. */
function offersFor(diary: Diary, span: Span): Offer[] {
  const has = (spans: Span[]): boolean => clipSpans(spans, span).length > 0;
  const offers: (Offer | false)[] = [
    has(subtractSpans(diary.hours, diary.blocks)) && 'block',
    has(diary.blocks) && 'free',
    has(subtractSpans(diary.openings, diary.blocks)) && 'close',
    has(subtractSpans([span], [...diary.hours, ...diary.openings, ...diary.leaves])) && 'open',
    has(subtractSpans([span], diary.blocks)) && 'block',
  ];
  return Array.from(new Set(offers.filter((offer) => offer !== false)));
}

/** What a draft means, given the rows as they are now. */
export interface DraftReading {
  offers: Offer[];
  change: Change;
  /** The one block or opening that can be edited or resized from here. */
  subject: SlotOverride | null;
  allBranches: boolean;
  /** An opening is always for one branch. */
  takesBranch: boolean;
  takesLabel: boolean;
  takesRepeat: boolean;
  /** What is changed comes again later, so the user has to say how far the change reaches. */
  repeating: SlotOverride | null;
}

export function comesAgain(rows: RowReader, override: SlotOverride): boolean {
  const later = occurrenceRows(rows, override, true).filter(({ start }) => start >= override.end);
  return override.repeat !== null && later.length > 0;
}

function isAtSeveralBranches(rows: RowReader, override: SlotOverride): boolean {
  return occurrenceRows(rows, override, false).some((row) => row.branchId !== override.branchId);
}

export function readDraft(rows: RowReader, desk: Desk, draft: TimeDraft): DraftReading {
  const diary = readDiary(rows, desk, daysOfSpan(draft.span, desk.branch.timezone));
  const offers = offersFor(diary, draft.span);
  const held = draft.heldId ? rows.get('slotOverrides', draft.heldId) : undefined;
  const undoesHeld = held && (held.kind === 'blocked' ? 'free' : 'close');
  const wanted = offers.find((offer) => offer === (draft.change ?? undoesHeld));
  const change = held && draft.change === 'edit' ? 'edit' : (wanted ?? offers[0] ?? 'block');

  const removable = { free: diary.blocks, close: diary.openings, block: [], open: [], edit: [] };
  const hit = removable[change].filter((span) => overlaps(span, draft.span)).map(({ row }) => row);
  const changed = held && change === 'edit' ? [held] : hit;
  const only = changed.length === 1 ? changed[0] : undefined;
  const subject = changed.find(({ id }) => id === held?.id) ?? only ?? null;
  const repeating = changed.find((row) => comesAgain(rows, row)) ?? null;

  const writesBlock = change === 'block' || (change === 'edit' && held?.kind === 'blocked');
  const takesBranch = writesBlock || change === 'free';
  const usuallyAll = change === 'block' || changed.some((row) => isAtSeveralBranches(rows, row));
  const editsPattern = change === 'edit' && (!repeating || draft.following === true);
  return {
    offers,
    change,
    subject,
    allBranches: takesBranch && (draft.allBranches ?? usuallyAll),
    takesBranch,
    takesLabel: writesBlock,
    takesRepeat: change === 'block' || change === 'open' || editsPattern,
    repeating,
  };
}

/** The draft that edits a block or an opening, perhaps to another span. */
export function editOf(row: SlotOverride, following: boolean, span = spanOf(row)): TimeDraft {
  const repeat = following ? row.repeat : null;
  return { ...draftOf(span, row.id), change: 'edit', repeat, following };
}

/** The repeat to write. An edit that leaves it alone has none, so that freed days stay free. */
function repeatOf(draft: TimeDraft, reading: DraftReading): Repeat | null | undefined {
  if (!reading.takesRepeat) return undefined;
  const before = draft.following ? reading.subject?.repeat : null;
  return reading.change === 'edit' && equal(draft.repeat, before) ? undefined : draft.repeat;
}

/** The days on which the draft lays a new pattern, or only its own day. */
export function daysOfDraft(
  draft: TimeDraft,
  reading: DraftReading,
  zone: string,
  weekStartsOn: number,
): Day[] {
  const first = dayAt(draft.span.start, zone);
  const repeat = repeatOf(draft, reading);
  return repeat && repeat.until > first ? repeatDays(first, repeat, weekStartsOn) : [first];
}

export function intentOf(
  { practitionerId, branch }: Desk,
  draft: TimeDraft,
  reading: DraftReading,
  { id, label }: { id: Id; label: string },
): Intent {
  const { change, subject, allBranches, takesLabel } = reading;
  const range = { ...timedOf(draft.span), branchId: allBranches ? null : branch.id };
  const target = { ...range, practitionerId, clockBranchId: branch.id };
  const following = draft.following ?? false;
  const details = { label: takesLabel ? label : subject?.label, repeat: repeatOf(draft, reading) };

  if (change === 'edit' && subject) {
    const input = { ...range, ...details, id: subject.id, newId: id, following };
    return { type: 'editOverride', input };
  }
  const kind = change === 'block' || change === 'free' ? 'blocked' : 'available';
  return change === 'free' || change === 'close'
    ? { type: 'freeTime', input: { ...target, kind, following } }
    : { type: 'addOverride', input: { ...target, ...details, id, kind } };
}
