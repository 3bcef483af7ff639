import {
  HOUR_MS,
  MINUTE_MS,
  addDays,
  eachDay,
  existing,
  spanOf,
  toInstant,
  type Id,
} from '@hourwell/core';
import { invoiceSessions, pay, payLater, settleUp } from './billing';
import { roomyStartsOn, type Treatment } from './treatment';

type Step = (treatment: Treatment, id: Id) => void;

const clientReasons = [
  'Work trip',
  'Unwell',
  'No childcare',
  'Away with family',
  'Exam week',
  null,
];

function hoursBefore(least: number, most: number, ...steps: Step[]): Step {
  return (treatment, id) => {
    const { sim } = treatment;
    const { start } = spanOf(existing(sim.rows, 'appointments', id));
    const notice = sim.dice.between(least * HOUR_MS, most * HOUR_MS);
    sim.at(start - notice, () => steps.forEach((step) => step(treatment, id)));
  };
}

function afterwards(...steps: Step[]): Step {
  return (treatment, id) => {
    const { sim } = treatment;
    const { end } = spanOf(existing(sim.rows, 'appointments', id));
    const pause = sim.dice.between(2, 12) * MINUTE_MS;
    sim.at(end + pause, () => steps.forEach((step) => step(treatment, id)));
  };
}

const complete: Step = ({ sim, who }, id) => sim.run(who, 'complete', { id });
const noShow: Step = ({ sim, who }, id) => sim.run(who, 'noShow', { id });
const settle: Step = (treatment) => settleUp(treatment);
const attend = afterwards(complete, settle);

const waive: Step = ({ sim, who }, id) => {
  const reason = sim.dice.pick(['First time', 'Family emergency', 'Rail strike']);
  sim.run(who, 'waive', { id, reason });
};

const bill: Step = (treatment, id) => {
  const { sim, who } = treatment;
  const invoiceId = sim.newId();
  sim.run(who, 'billNoShow', { id, invoiceId });
  payLater(treatment, invoiceId);
};

const cancelLate: Step = ({ sim, who }, id) =>
  sim.run(who, 'cancel', { id, by: 'client', late: true, reason: 'Held up at work' });

const move: Step = (treatment, id) => {
  const { sim, who } = treatment;
  const { day } = existing(sim.rows, 'appointments', id);
  const [start] = eachDay({ from: day, to: addDays(day, 2) }).flatMap((other) =>
    roomyStartsOn(treatment, other),
  );
  if (start) sim.run(who, 'move', { id, start: toInstant(start) });
};

const invoiceAndVoid: Step = (treatment) => {
  const id = invoiceSessions(treatment);
  if (id) treatment.sim.run(treatment.who, 'voidInvoice', { id, reason: 'Name was misspelt' });
};

const payInPart: Step = (treatment) => {
  const invoiceId = invoiceSessions(treatment);
  if (invoiceId) pay(treatment, invoiceId, 'cash', 0.4);
};

/** What can become of a booked session. */
export const fates = {
  attended: attend,
  moved: hoursBefore(47, 49, move, attend),
  cancelledByClient: hoursBefore(71, 73, ({ sim, who }, id) =>
    sim.run(who, 'cancel', { id, by: 'client', reason: sim.dice.pick(clientReasons) }),
  ),
  cancelledByPractice: hoursBefore(167, 169, ({ sim, who }, id) =>
    sim.run(who, 'cancel', { id, by: 'practice', reason: 'Case conference' }),
  ),
  cancelledLateAndBilled: hoursBefore(1, 2, cancelLate, bill),
  cancelledLateAndWaived: hoursBefore(1, 2, cancelLate, waive),
  missedAndBilled: afterwards(noShow, bill),
  missedAndWaived: afterwards(noShow, waive),
  markedMissedBySlip: afterwards(
    noShow,
    ({ sim, who }, id) => sim.run(who, 'reopen', { id, reason: 'Marked the wrong session' }),
    attend,
  ),
  invoicedTwice: afterwards(complete, invoiceAndVoid, settle),

  // These leave something to follow up.
  notMarked: () => {},
  missedAndUndecided: afterwards(noShow),
  notInvoiced: afterwards(complete),
  unpaid: afterwards(complete, (treatment) => invoiceSessions(treatment)),
  partlyPaid: afterwards(complete, payInPart),
} satisfies Record<string, Step>;

export type Fate = keyof typeof fates;

export const usualFates: Partial<Record<Fate, number>> = {
  attended: 81,
  moved: 4,
  cancelledByClient: 7,
  cancelledByPractice: 2,
  cancelledLateAndBilled: 2,
  cancelledLateAndWaived: 1,
  missedAndBilled: 2,
  missedAndWaived: 1,
};
