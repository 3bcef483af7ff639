import {
  allows,
  checkTime,
  deskOf,
  followUpOf,
  invoiceGroupOf,
  limits,
  refusal,
  spanOf,
  type Action,
  type Appointment,
  type Business,
  type Refusal,
  type RowReader,
} from '@hourwell/core';

/** The action of the transition table that each button stands for, where it stands for one. */
const actionOfStep = {
  accept: 'accept',
  otherTime: 'accept',
  decline: 'decline',
  postpone: 'move',
  complete: 'complete',
  noShow: 'noShow',
  cancel: 'cancel',
  invoice: 'invoice',
  invoiceAll: 'invoice',
  billNoShow: 'billNoShow',
  waive: 'waive',
  reopen: 'reopen',
  pay: null,
  openInvoice: null,
  bookAgain: null,
} as const satisfies Record<string, Action | null>;

export type Step = keyof typeof actionOfStep;

export interface Steps {
  /** What to do next. */
  main: Step;
  /** The likely alternatives. */
  beside: Step[];
  more: Step[];
}

export interface Situation {
  rows: RowReader;
  business: Business;
  now: number;
}

export function hasStarted({ start }: Appointment, now: number): boolean {
  return Date.parse(start) <= now;
}

/** Why a request should get another time than the one it asks for. */
export function troubleWith(situation: Situation, request: Appointment): Refusal | null {
  if (request.status !== 'pending') return null;
  if (hasStarted(request, situation.now)) return refusal('timePassed');
  return checkTime(situation, deskOf(situation.rows, request), spanOf(request), request.id).refusal;
}

/** This session and the others that could share its invoice. */
export function invoiceableWith(rows: RowReader, session: Appointment): Appointment[] {
  const others = rows
    .where('appointments', 'clientId', session.clientId)
    .filter(
      (other) =>
        other.id !== session.id &&
        allows(other, 'invoice') &&
        invoiceGroupOf(other) === invoiceGroupOf(session),
    );
  return [session, ...others].slice(0, limits.sessionsPerInvoice);
}

function leadingSteps(situation: Situation, session: Appointment): [Step, ...Step[]] {
  const { rows, business, now } = situation;
  if (session.status === 'scheduled')
    return ['complete', 'postpone', hasStarted(session, now) ? 'noShow' : 'cancel'];
  switch (followUpOf(rows, session, now)) {
    case 'request':
      return troubleWith(situation, session) ? ['otherTime', 'decline'] : ['accept', 'decline'];
    case 'decision':
      return ['billNoShow', 'waive'];
    case 'invoice':
      return invoiceableWith(rows, session).length > 1 ? ['invoice', 'invoiceAll'] : ['invoice'];
    case 'payment':
      return [business.canAddPayment ? 'pay' : 'openInvoice'];
    default:
      return ['bookAgain', 'reopen'];
  }
}

/** Everything that can be done to a session now, ranked. The transition table has the last word. */
export function stepsFor(situation: Situation, session: Appointment): Steps {
  const [main, ...beside] = leadingSteps(situation, session);
  const isOpen = (step: Step): boolean => {
    const action = actionOfStep[step];
    if (action) return allows(session, action);
    return step === 'openInvoice' ? session.invoiceId !== null : session.status !== 'pending';
  };
  const others: Step[] = [
    'accept',
    'otherTime',
    'postpone',
    'noShow',
    'billNoShow',
    'openInvoice',
    'bookAgain',
    'reopen',
    'cancel',
  ];
  return {
    main,
    beside: beside.filter(isOpen),
    more: others.filter((step) => step !== main && !beside.includes(step) && isOpen(step)),
  };
}
