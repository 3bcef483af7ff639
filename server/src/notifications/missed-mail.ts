import type { HistoryAction } from '@hourwell/core';
import type { Mail } from '../mail/mailer';

/** All that the mail may tell of a request or change. The client is not part of it. */
export interface Missed {
  subject: HistoryAction;
  actor: string | null;
  start: Date;
  branch: string;
  timezone: string;
}

const happenings: Record<HistoryAction, string> = {
  request: 'New request',
  book: 'Booked',
  accept: 'Request accepted',
  decline: 'Request declined',
  move: 'Moved to this time',
  complete: 'Completed',
  noShow: 'Marked as a no-show',
  lateCancel: 'Marked as a late cancellation',
  cancel: 'Cancelled',
  reopen: 'Reopened',
  waive: 'Fee waived',
  invoice: 'Invoiced',
  billNoShow: 'Fee billed',
  voidInvoice: 'Invoice voided',
};

function lineOf({ subject, actor, start, branch, timezone: timeZone }: Missed): string {
  const when = start.toLocaleString('en-GB', { dateStyle: 'full', timeStyle: 'short', timeZone });
  return `- ${when}, ${branch}: ${happenings[subject]}${actor ? ` by ${actor}` : ''}`;
}

function subjectOf(missed: Missed[]): string {
  const requests = missed.filter(({ subject }) => subject === 'request').length;
  if (requests === 0) return 'Your agenda has changed';
  return requests === 1 ? 'New appointment request' : `${requests} new appointment requests`;
}

export function missedMail(to: string, missed: Missed[]): Mail {
  const paragraphs = [
    'There is news in your agenda:',
    missed.map(lineOf).join('\n'),
    'Open Hourwell for the details. This e-mail is sent when the app could not be reached.',
  ];
  return { to, subject: subjectOf(missed), text: `${paragraphs.join('\n\n')}\n` };
}
