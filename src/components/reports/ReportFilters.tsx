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
import { ScopePickers, offersScope } from './ScopePickers';
import type { Choosing } from './useReportChoice';

/** Below this window width, at a font scale of 1, the stepper takes a row of its own. */
const MIN_SHARED_ROW_WIDTH = 360;

/** The period, branch and practitioner controls that Reports and Billing share. */
export function ReportFilters({ choosing }: { choosing: Choosing }): ReactNode {
  const { period, today, choose } = choosing;
  const { t } = useTranslation();
  const styles = useStyles();
  const { weekStartsOn } = useBusiness();
  const [isRangeSheetOpen, setRangeSheetOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  // Independent of the label's width, so that the arrows do not move between consecutive taps.
  const isStepperFullWidth =
    ['week', 'custom'].includes(period.kind) || width / fontScale < MIN_SHARED_ROW_WIDTH;

  function selectPeriodKind(kind: PeriodKind): void {
    // Selecting the active kind again returns to the current period.
    const anchorDay = kind === period.kind || includesDay(period, today) ? today : period.to;
    if (kind === 'custom') setRangeSheetOpen(true);
    else choose({ period: periodAround(kind, anchorDay, weekStartsOn) });
  }

  function renderStepButton(direction: -1 | 1): ReactNode {
    const next = stepPeriod(period, direction);
    const exceedsBookingWindow =
      direction > 0 && next.from > addMonths(today, limits.bookingMonths);
    return (
      <IconButton
        kind="plain"
        icon={direction > 0 ? 'chevron-forward' : 'chevron-back'}
        label={t(direction > 0 ? 'reports.filter.next' : 'reports.filter.previous')}
        disabled={exceedsBookingWindow || !reportRangeSchema.safeParse(next).success}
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
        onChange={selectPeriodKind}
      />
      <View style={styles.row}>
        <View style={[styles.stepper, isStepperFullWidth && styles.fullWidth]}>
          {renderStepButton(-1)}
          <Touchable
            label={t('reports.filter.chooseDays', { period: rangeName(period) })}
            onPress={() => setRangeSheetOpen(true)}
            style={styles.name}
          >
            <AppText kind="label" centered>
              {rangeName(period)}
            </AppText>
          </Touchable>
          {renderStepButton(1)}
        </View>
        {offersScope(choosing) && (
          <View style={styles.scope}>
            <ScopePickers choosing={choosing} />
          </View>
        )}
      </View>
      {isRangeSheetOpen && (
        <RangeSheet
          range={period}
          onPick={(range) => choose({ period: { kind: 'custom', ...range } })}
          onClose={() => setRangeSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: {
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
    justifyContent: 'space-between',
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: corner.pill,
    backgroundColor: palette.card,
  },
  fullWidth: { width: '100%' },
  // With flexGrow here, Yoga would stretch the stepper across the whole row.
  name: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  // Takes all the free space of a shared row, so the stepper only grows in a row of its own.
  scope: { flexGrow: 1000, maxWidth: '100%' },
}));
