import { describe, expect, it } from 'vitest';
import {
  minutesIn,
  nextRange,
  rangesOn,
  usualDays,
  usualWeekdays,
  withDays,
  withStart,
} from './week';

describe('editing a week', () => {
  it('replaces the chosen days and leaves the others', () => {
    const week = withDays([], usualWeekdays, usualDays[1]);
    const changed = withDays(week, [5, 0], [{ start: '20:00', end: '24:00' }]);
    expect(rangesOn(changed, 5)).toEqual([{ start: '20:00', end: '24:00' }]);
    expect(rangesOn(changed, 1)).toEqual(usualDays[1]);
    expect(minutesIn(changed)).toBe(40 * 60);
  });

  it('takes the end along with a start that passes it, up to midnight', () => {
    const range = { start: '09:00', end: '12:00' };
    expect(withStart(range, '10:00')).toEqual({ start: '10:00', end: '12:00' });
    expect(withStart(range, '12:00')).toEqual({ start: '12:00', end: '15:00' });
    expect(withStart(range, '23:30')).toEqual({ start: '23:30', end: '24:00' });
  });

  it('adds hours after a break, while the day has room', () => {
    expect(nextRange([{ start: '09:00', end: '12:00' }])).toEqual({ start: '13:00', end: '15:00' });
    expect(nextRange([{ start: '09:00', end: '22:30' }])).toEqual({ start: '23:30', end: '24:00' });
    expect(nextRange([{ start: '18:00', end: '24:00' }])).toEqual({ start: '15:00', end: '17:00' });
    expect(nextRange([{ start: '01:00', end: '23:00' }])).toBeNull();
  });
});
