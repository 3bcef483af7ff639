import {
  byStart,
  clashOf,
  clipSpans,
  holdsTime,
  isOpen,
  moneyMarkOf,
  overlaps,
  readDiary,
  spanOf,
  spanOfDay,
  subtractSpans,
  type Appointment,
  type Day,
  type Desk,
  type Diary,
  type Id,
  type Leave,
  type MoneyMark,
  type Refusal,
  type RowReader,
  type SlotOverride,
  type Span,
  type Spanning,
} from '@hourwell/core';
import type { Unplaced } from '@/sync/marks';
import { layOut, type Lane } from './lanes';
import { SLOT_MS, slotsOf, type Slot } from './slots';

/** The minute from which a day without hours is shown. */
export const MORNING = 9 * 60;

export interface Session extends Span {
  kind: 'session';
  key: string;
  appointment: Appointment;
  clientName: string;
  serviceName: string;
  money: MoneyMark | null;
  /** Why its time is closed, if it is. */
  clash: Refusal | null;
  /** Set when this is a booking or move that the rules no longer admit. */
  unplaced: Unplaced | null;
}

/** A booking at another branch. A manager who lacks that branch learns only its time. */
export interface Elsewhere extends Span {
  kind: 'elsewhere';
  key: Id;
  known: { branchId: Id; branchName: string; clientName: string } | null;
}

/** `covered` lies under a block or a booking, which speaks for it. */
export type SlotState = 'free' | 'opened' | 'outside' | 'leave' | 'repeated' | 'covered';

export interface PlannedSlot extends Slot {
  state: SlotState;
}

/** All that the Day view draws for one practitioner at one branch. */
export interface DayPlan extends Span {
  day: Day;
  zone: string;
  slots: PlannedSlot[];
  open: Span[];
  openings: Spanning<SlotOverride>[];
  blocks: Spanning<SlotOverride>[];
  leaves: Leave[];
  cards: ((Session | Elsewhere) & Lane)[];
  /** No-shows and cancelled sessions, which hold no time. */
  traces: (Session & Lane)[];
}

function clientNameOf(rows: RowReader, { clientId }: Appointment): string {
  return rows.get('clients', clientId)?.name ?? '';
}

function sessionOf(rows: RowReader, appointment: Appointment, unplaced: Unplaced | null): Session {
  return {
    ...spanOf(appointment),
    kind: 'session',
    key: unplaced?.key ?? appointment.id,
    appointment,
    clientName: clientNameOf(rows, appointment),
    serviceName: rows.get('services', appointment.serviceId)?.name ?? '',
    money: moneyMarkOf(rows, appointment),
    clash: unplaced ? null : clashOf(rows, appointment),
    unplaced,
  };
}

function elsewhereOf(rows: RowReader, { id, branchId, start, end }: Diary['taken'][0]): Elsewhere {
  const appointment = rows.get('appointments', id);
  const branchName = rows.get('branches', branchId)?.name ?? '';
  const known = appointment && {
    branchId,
    branchName,
    clientName: clientNameOf(rows, appointment),
  };
  return { kind: 'elsewhere', key: id, start, end, known: known ?? null };
}

function stateOf(diary: Diary, slot: Slot): SlotState {
  const within = (spans: Span[]): boolean => spans.some((span) => overlaps(span, slot));
  if (within(diary.taken)) return 'covered';
  if (within(diary.leaves)) return 'leave';
  if (within(diary.blocks)) return 'covered';
  if (!isOpen(diary, slot)) return 'outside';
  if (slot.repeated) return 'repeated';
  return within(diary.hours) ? 'free' : 'opened';
}

function isTrace({ appointment: { status } }: Session): boolean {
  return !holdsTime(status) && status !== 'completed';
}

export function planDay(rows: RowReader, desk: Desk, day: Day, unplaced: Unplaced[] = []): DayPlan {
  const zone = desk.branch.timezone;
  const span = spanOfDay(day, zone);
  const diary = readDiary(rows, desk, { from: day, to: day });
  const isHere = ({ branchId }: { branchId: Id }): boolean => branchId === desk.branch.id;
  const onLeave = diary.leaves.length > 0;

  const sessions = rows
    .during('appointments', desk.practitionerId, span)
    .filter(isHere)
    // Rows come in no order, and neighbours must not swap lanes when one of them changes.
    .sort((a, b) => byStart(a, b) || (a.id < b.id ? -1 : 1))
    .map((appointment) => sessionOf(rows, appointment, null));
  const elsewhere = diary.taken
    .filter((taken) => !isHere(taken) && overlaps(taken, span))
    .map((taken) => elsewhereOf(rows, taken));
  const refused = unplaced
    .filter(({ appointment }) => isHere(appointment) && overlaps(spanOf(appointment), span))
    .map((change) => sessionOf(rows, change.appointment, change));

  return {
    ...span,
    day,
    zone,
    slots: slotsOf(day, zone).map((slot) => ({ ...slot, state: stateOf(diary, slot) })),
    open: clipSpans(diary.open, span),
    openings: onLeave ? [] : diary.openings,
    blocks: onLeave ? [] : diary.blocks,
    leaves: diary.leaves.map(({ row }) => row),
    ...layOut(
      [...sessions.filter((session) => !isTrace(session)), ...elsewhere, ...refused],
      sessions.filter(isTrace),
    ),
  };
}

/** The day's parts of a span that no card hides. */
export function uncoveredParts(plan: DayPlan, span: Span): Span[] {
  return subtractSpans(clipSpans([span], plan), plan.cards);
}

/** The time at the top of the grid when a day opens: the last hour, or just before work starts. */
export function openingTime(plan: DayPlan, now: number): number {
  const current = plan.slots.find(({ start, end }) => start <= now && now < end);
  if (current) {
    const hour = current.start - (current.minute % 60 === 0 ? 2 : 3) * SLOT_MS;
    // Half an hour more keeps the name on a card that the top would cut through.
    const cut = plan.cards.some(({ start, end }) => start === hour - SLOT_MS && end > hour);
    return cut ? hour - SLOT_MS : hour;
  }
  const starts = [...plan.open, ...plan.cards, ...plan.traces].map(({ start }) => start);
  const morning = plan.slots.find(({ minute }) => minute >= MORNING)?.start ?? plan.start;
  const blockStarts = plan.blocks.map(({ start }) => (start > plan.start ? start : morning));
  const all = [...starts, ...blockStarts];
  return (all.length > 0 ? Math.min(...all) : morning) - SLOT_MS;
}
