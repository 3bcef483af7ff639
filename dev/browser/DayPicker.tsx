import {
  addMonths,
  eachDay,
  endOfMonth,
  startOfMonth,
  utcMidnightOf,
  weekdayOf,
} from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import type { DayPickerProps } from '@/services/device';
import { PickerDialog } from './PickerDialog';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const monthName = new Intl.DateTimeFormat('en', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

export function DayPicker({
  label,
  value,
  earliest = '1900-01-01',
  latest = '2100-12-31',
  onPick,
  onCancel,
}: DayPickerProps): ReactNode {
  const [chosen, setChosen] = useState(value);
  const [month, setMonth] = useState(startOfMonth(value));

  return (
    <PickerDialog label={label} onDone={() => onPick(chosen)} onCancel={onCancel}>
      <input
        type="date"
        aria-label="Day"
        required
        min={earliest}
        max={latest}
        value={chosen}
        onChange={({ target }) => {
          setChosen(target.value);
          if (target.validity.valid) setMonth(startOfMonth(target.value));
        }}
      />
      <div className="picker-month">
        <strong>{monthName.format(utcMidnightOf(month))}</strong>
        <button
          type="button"
          aria-label="Previous month"
          disabled={month <= earliest}
          onClick={() => setMonth(addMonths(month, -1))}
        >
          ‹
        </button>
        <button
          type="button"
          aria-label="Next month"
          disabled={endOfMonth(month) >= latest}
          onClick={() => setMonth(addMonths(month, 1))}
        >
          ›
        </button>
      </div>
      <div className="picker-days">
        {WEEKDAYS.map((name) => (
          <small key={name}>{name}</small>
        ))}
        {eachDay({ from: month, to: endOfMonth(month) }).map((day) => (
          <button
            key={day}
            type="button"
            aria-pressed={day === chosen}
            disabled={day < earliest || day > latest}
            style={{ gridColumn: weekdayOf(day) || WEEKDAYS.length }}
            onClick={() => setChosen(day)}
          >
            {Number(day.slice(-2))}
          </button>
        ))}
      </div>
    </PickerDialog>
  );
}
