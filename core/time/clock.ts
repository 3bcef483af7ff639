/** A moment as rows store it: ISO 8601 in UTC with milliseconds, so instants compare as strings. */
export type Instant = string;

/** A time on the wall clock, `HH:mm`. A range may end at `24:00`. */
export type ClockTime = string;

/** Milliseconds since the epoch. Arithmetic on moments uses these; rows use `Instant`. */
export type Clock = () => number;

export const SLOT_MINUTES = 30;
export const DAY_MINUTES = 24 * 60;

export function toInstant(time: number): Instant {
  return new Date(time).toISOString();
}

export function minuteOfClock(clock: ClockTime): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));
}

export function clockOfMinute(minute: number): ClockTime {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
}
