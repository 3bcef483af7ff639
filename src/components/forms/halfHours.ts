import { DAY_MINUTES, SLOT_MINUTES, clockOfMinute, type ClockTime } from '@hourwell/core';

const everyHalfHour = Array.from({ length: DAY_MINUTES / SLOT_MINUTES + 1 }, (_, slot) =>
  clockOfMinute(slot * SLOT_MINUTES),
);

/**
 * The half hours from `earliest` to `latest`, both included, in lines of `perLine`. A time keeps
 * its column whatever the range, so the places before and after it are null.
 */
export function halfHourLines(
  earliest: ClockTime,
  latest: ClockTime,
  perLine: number,
): (ClockTime | null)[][] {
  const offered = everyHalfHour.map((clock) =>
    earliest <= clock && clock <= latest ? clock : null,
  );
  return Array.from({ length: Math.ceil(offered.length / perLine) }, (_, line) =>
    Array.from({ length: perLine }, (_, column) => offered[line * perLine + column] ?? null),
  ).filter((line) => line.some(Boolean));
}
