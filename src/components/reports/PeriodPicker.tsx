import {
  addMonths,
  includesDay,
  limits,
  periodAround,
  periodKinds,
  reportRangeSchema,
  stepPeriod,
  type PeriodKind,
} from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { rangeName } from '@/reports/wording';
import { useBusiness } from '@/stores/useRows';
import { TOUCH_TARGET, corner, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Segments } from '../Segments';
import { Touchable } from '../Touchable';
import { RangeSheet } from './RangeSheet';
import type { Choosing } from './useReportChoice';

const ROOM_TO_SHARE = 360;

interface PeriodPickerProps {
  choosing: Choosing;
  /** Shares a line with the previous and next buttons, where there is room. */
  children?: ReactNode;
}

export function PeriodPicker({
  choosing: { period, today, choose },
  children,
}: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { weekStartsOn } = useBusiness();
  const [pickingDays, setPickingDays] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  // Settled beforehand, so that the arrows do not change lines between one tap and the next.
  const ownLine = ['week', 'custom'].includes(period.kind) || width / fontScale < ROOM_TO_SHARE;

  function chooseKind(kind: PeriodKind): void {
    const anchor = includesDay(period, today) ? today : period.to;
    if (kind === 'custom') setPickingDays(true);
    else choose({ period: periodAround(kind, anchor, weekStartsOn) });
  }

  function stepButton(direction: -1 | 1): ReactNode {
    const next = stepPeriod(period, direction);
    const pastBookings = direction > 0 && next.from > addMonths(today, limits.bookingMonths);
    return (
      <IconButton
        kind="plain"
        icon={direction > 0 ? 'chevron-forward' : 'chevron-back'}
        label={t(direction > 0 ? 'reports.filter.next' : 'reports.filter.previous')}
        disabled={pastBookings || !reportRangeSchema.safeParse(next).success}
        onPress={() => choose({ period: next })}
      />
    );
  }

  return (
    <>
      <Segments
        label={t('reports.filter.period')}
        options={periodKinds.map((value) => ({ value, label: t(`reports.filter.kinds.${value}`) }))}
        value={period.kind}
        onChange={chooseKind}
      />
      <View style={styles.line}>
        <View style={[styles.stepper, ownLine && styles.wide]}>
          {stepButton(-1)}
          <Touchable
            label={t('reports.filter.chooseDays', { period: rangeName(period) })}
            onPress={() => setPickingDays(true)}
            style={styles.name}
          >
            <AppText kind="label" centered>
              {rangeName(period)}
            </AppText>
          </Touchable>
          {stepButton(1)}
        </View>
        {children ? <View style={styles.beside}>{children}</View> : null}
      </View>
      {pickingDays && (
        <RangeSheet
          range={period}
          onPick={(range) => choose({ period: { kind: 'custom', ...range } })}
          onClose={() => setPickingDays(false)}
        />
      )}
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  line: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    columnGap: space.sm,
  },
  stepper: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: corner.pill,
    backgroundColor: palette.card,
  },
  wide: { width: '100%' },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  // On a shared line this takes all the spare room. On its own line, the stepper does.
  beside: { flexGrow: 1000, maxWidth: '100%' },
}));
