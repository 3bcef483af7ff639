import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { weekdayName } from '@/lib/formatDays';
import { TOUCH_TARGET, space } from '@/theme';
import { Chip } from '../Chip';
import { FieldFrame } from '../forms/FieldFrame';

const CELL_PADDING = 1;
const MIN_CELL_WIDTH = TOUCH_TARGET + 2 * CELL_PADDING;
/** A short weekday name with its padding, at font scale 1. */
const LABEL_WIDTH = 42;

interface WeekdayChipsProps {
  label: string;
  weekdays: number[];
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

/** A multiple choice of weekdays, in a grid that adds rows when one does not fit. */
export function WeekdayChips({ label, weekdays, value, onChange }: WeekdayChipsProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = Math.max(MIN_CELL_WIDTH, LABEL_WIDTH * fontScale);
  const maxColumns = Math.floor((width - 2 * space.lg) / cellWidth);
  const rowCount = Math.ceil(weekdays.length / Math.max(2, maxColumns));
  const columnCount = Math.ceil(weekdays.length / rowCount);
  const rows = Array.from({ length: rowCount }, (_, index) =>
    weekdays.slice(index * columnCount, (index + 1) * columnCount),
  );

  function toggleWeekday(toggled: number): void {
    onChange(weekdays.filter((weekday) => value.includes(weekday) !== (weekday === toggled)));
  }

  return (
    <FieldFrame label={label}>
      <View role="group" aria-label={label} style={styles.rows}>
        {rows.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map((weekday) => (
              <View key={weekday} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                <Chip
                  role="checkbox"
                  label={weekdayName(weekday, 'short')}
                  spokenLabel={weekdayName(weekday)}
                  checked={value.includes(weekday)}
                  onPress={() => toggleWeekday(weekday)}
                  style={styles.chip}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.xs },
  row: { flexDirection: 'row' },
  cell: { paddingHorizontal: CELL_PADDING },
  chip: { width: '94%', alignSelf: 'center', paddingHorizontal: space.xs },
});
