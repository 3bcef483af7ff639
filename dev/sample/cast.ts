import type { ClockTime } from '@hourwell/core';
import type { Fate } from './fates';
import { FRI, MON, THU, TUE, WED } from './rota';
import type { Habit } from './treatment';

/** What sets a client apart. Chance fills in whatever is left out. */
export interface Traits {
  name?: string;
  notes?: string;
  habit?: Habit;
  specialPrice?: { amount: number; daysLeft?: number };
  packageSessions?: number;
  /** What became of their sessions before today, latest first. Earlier ones were attended. */
  lately?: Fate[];
}

export interface CastMember extends Traits {
  name: string;
  weekday: number;
  time: ClockTime;
  firstWeek: number;
}

/** Maya's weekly clients whose stories are the same on whichever day the clinic is loaded. */
export const cast: CastMember[] = [
  {
    name: 'Sofia Marchetti',
    weekday: MON,
    time: '09:00',
    firstWeek: -26,
    habit: 'card',
    notes: 'Student rate until her thesis is handed in.\nPrefers a text message to a call.',
    specialPrice: { amount: 6500, daysLeft: 9 },
    lately: ['attended', 'moved', 'cancelledByClient'],
  },
  {
    name: 'Amélie and Luc Fontaine-Desrosiers',
    weekday: MON,
    time: '16:30',
    firstWeek: -14,
    habit: 'card',
    notes: 'The number is Amélie’s. They pay in instalments.',
    lately: ['partlyPaid', 'notInvoiced'],
  },
  {
    name: 'Kwame Mensah',
    weekday: TUE,
    time: '10:30',
    firstWeek: -9,
    habit: 'card',
    notes: 'His employer bought ten sessions.',
    packageSessions: 10,
    lately: [],
  },
  {
    name: 'Tomasz Wiśniewski',
    weekday: WED,
    time: '09:00',
    firstWeek: -17,
    habit: 'cash',
    notes: 'Works nights. Remind him the afternoon before.',
    lately: [
      'missedAndUndecided',
      'attended',
      'cancelledLateAndBilled',
      'attended',
      'missedAndBilled',
      'attended',
      'missedAndWaived',
    ],
  },
  {
    name: 'Hana Kobayashi',
    weekday: THU,
    time: '14:00',
    firstWeek: -38,
    habit: 'card',
    lately: ['notMarked', 'attended', 'markedMissedBySlip', 'cancelledByPractice'],
  },
  {
    name: 'Işık Yılmaz',
    weekday: FRI,
    time: '10:30',
    firstWeek: -22,
    habit: 'transfer',
    notes: 'Her insurer is querying one invoice.',
    specialPrice: { amount: 8000 },
    lately: ['notInvoiced', 'attended', 'invoicedTwice', 'attended', 'attended', 'unpaid'],
  },
];
