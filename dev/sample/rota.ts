import type { ClockTime } from '@hourwell/core';
import type { PractitionerKey } from './logins';

/** Weeks are counted from this one. */
export const FIRST_WEEK = -54;
export const LAST_WEEK = 12;

export const [MON, TUE, WED, THU, FRI, SAT] = [1, 2, 3, 4, 5, 6];

/** Working hours at one branch, and the times in them that regular clients hold. */
export interface Shift {
  branch: string;
  weekdays: number[];
  hours: [ClockTime, ClockTime];
  /** The service that is given at each time. */
  sessions: Record<ClockTime, string>;
}

export interface Rota {
  shifts: Shift[];
  blocks: { label: string; weekdays: number[]; hours: Shift['hours']; everyWeeks: 1 | 2 }[];
  /** Each starts on the Monday of its week. */
  leave: { week: number; days: number; reason: string }[];
}

function each(service: string, ...times: ClockTime[]): Shift['sessions'] {
  return Object.fromEntries(times.map((time) => [time, service]));
}

function lunch(...weekdays: number[]): Rota['blocks'][number] {
  return { label: 'Lunch', weekdays, hours: ['13:00', '14:00'], everyWeeks: 1 };
}

const supervision: Rota['blocks'][number] = {
  label: 'Supervision',
  weekdays: [WED],
  hours: ['15:30', '17:00'],
  everyWeeks: 2,
};

const closure = { week: -19, days: 7, reason: 'Practice closed for renovation' };

export const rotas: Partial<Record<PractitionerKey, Rota>> = {
  maya: {
    shifts: [
      {
        branch: 'riverside',
        weekdays: [MON],
        hours: ['09:00', '18:00'],
        sessions: { ...each('individual', '09:00', '10:30', '14:00'), '16:30': 'couples' },
      },
      {
        branch: 'riverside',
        weekdays: [TUE, THU],
        hours: ['09:00', '16:00'],
        sessions: { ...each('individual', '09:00', '10:30', '14:00'), '12:00': 'checkIn' },
      },
      {
        branch: 'riverside',
        weekdays: [WED, FRI],
        hours: ['09:00', '18:00'],
        sessions: { ...each('individual', '09:00', '10:30', '17:00'), '14:00': 'young' },
      },
      {
        branch: 'oldTown',
        weekdays: [TUE, THU],
        hours: ['16:30', '20:00'],
        sessions: { '16:30': 'individual', '18:00': 'couples' },
      },
    ],
    blocks: [lunch(MON, TUE, WED, THU, FRI), supervision],
    leave: [
      { week: -33, days: 14, reason: 'Holiday' },
      closure,
      { week: -6, days: 4, reason: 'EMDR training' },
      { week: 3, days: 7, reason: 'Holiday' },
    ],
  },
  ruth: {
    shifts: [
      {
        branch: 'riverside',
        weekdays: [MON, WED, THU],
        hours: ['09:00', '17:00'],
        sessions: each('individual', '10:00', '14:00'),
      },
      {
        branch: 'oldTown',
        weekdays: [TUE, FRI],
        hours: ['10:00', '16:00'],
        sessions: { '11:00': 'couples' },
      },
    ],
    blocks: [lunch(MON, TUE, WED, THU, FRI), supervision],
    leave: [
      { week: -41, days: 14, reason: 'Holiday' },
      closure,
      { week: 6, days: 3, reason: 'Conference' },
    ],
  },
  jonas: {
    shifts: [
      {
        branch: 'riverside',
        weekdays: [MON, TUE, WED, THU, FRI],
        hours: ['08:00', '13:00'],
        sessions: each('individual', '08:30', '11:30'),
      },
    ],
    blocks: [
      { label: 'Rota and admin', weekdays: [FRI], hours: ['10:00', '11:00'], everyWeeks: 1 },
    ],
    leave: [
      { week: -32, days: 21, reason: 'Parental leave' },
      closure,
      { week: -3, days: 3, reason: 'Ill' },
    ],
  },
  elif: {
    shifts: [
      {
        branch: 'oldTown',
        weekdays: [MON, TUE, WED, THU],
        hours: ['11:00', '18:30'],
        sessions: each('young', '14:00', '17:00'),
      },
    ],
    blocks: [lunch(MON, TUE, WED, THU), supervision],
    leave: [
      closure,
      { week: -11, days: 14, reason: 'Holiday' },
      { week: 1, days: 2, reason: 'Family therapy course' },
    ],
  },
};
