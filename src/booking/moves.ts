import {
  asSeen,
  checkTime,
  dayAt,
  deskOf,
  existing,
  priceAfterMove,
  spanFrom,
  warning,
  type Appointment,
  type Business,
  type Instant,
  type Intent,
  type RowReader,
  type TimeCheck,
} from '@hourwell/core';

/** What a session would meet at another start. It need not be saved yet. */
export function checkNewStart(
  context: { rows: RowReader; business: Business; now: number },
  session: Appointment,
  start: number,
): TimeCheck {
  const { rows } = context;
  const desk = deskOf(rows, session);
  const check = checkTime(context, desk, spanFrom(session, start), session.id);
  const service = existing(rows, 'services', session.serviceId);
  const { price } = priceAfterMove(rows, session, service, dayAt(start, desk.branch.timezone));
  if (check.refusal || price === session.price) return check;
  const priceChange = warning('priceChanged', { oldAmount: session.price, amount: price });
  return { refusal: null, warnings: [...check.warnings, priceChange] };
}

export function moveOf(appointment: Appointment, start: Instant): Intent {
  return { type: 'move', input: { ...asSeen(appointment), start } };
}

export function undoOfMove(appointment: Appointment, movedTo: Instant): Intent {
  return moveOf({ ...appointment, start: movedTo }, appointment.start);
}
