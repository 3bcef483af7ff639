import type { Report } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spoken } from '@/lib/phrases';
import {
  describeChange,
  describeCompared,
  leadingFigures,
  type Change,
} from '@/reports/leadingFigures';
import { useBusiness } from '@/stores/useRows';
import { corner, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import type { OpenRows } from './openRows';

const MAX_HEADLINE_SCALE = 1.4;
/** A longer amount keeps its font size, because scaling would break it across lines. */
const MAX_SCALED_LENGTH = 11;

interface FiguresProps {
  report: Report;
  onOpen: OpenRows;
}

function ChangeMark({ change, against }: { change: Change | null; against?: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const moved = change && change.direction !== 'level' ? change.direction : null;
  const tone = change?.welcome ? 'success' : 'danger';
  return (
    <View style={styles.change}>
      {moved && <Icon name={`caret-${moved}`} size={13} tone={tone} />}
      <AppText kind="tag" tone={moved ? tone : 'soft'}>
        {change?.size ?? t('reports.change.none')}
      </AppText>
      {against ? (
        <AppText kind="caption" tone="soft">
          {against}
        </AppText>
      ) : null}
    </View>
  );
}

/** The period's revenue, on the chosen basis. */
export function Headline({ report, onOpen }: FiguresProps): ReactNode {
  const [{ figure, label, value, change }] = leadingFigures(
    report,
    useBusiness().currency,
    'whole',
  );
  const maxScale = value.length > MAX_SCALED_LENGTH ? 1 : MAX_HEADLINE_SCALE;
  return (
    <Touchable
      label={spoken(label, value, describeChange(change, report))}
      onPress={() => onOpen({ figure })}
    >
      <AppText kind="caption" tone="soft">
        {label}
      </AppText>
      <AppText kind="display" maxFontSizeMultiplier={maxScale}>
        {value}
      </AppText>
      <ChangeMark
        change={change}
        against={change ? describeCompared(report) : describeChange(null, report)}
      />
    </Touchable>
  );
}

export function OtherFigures({ report, onOpen }: FiguresProps): ReactNode {
  const styles = useStyles();
  const [, ...others] = leadingFigures(report, useBusiness().currency, 'whole');
  return (
    <View style={styles.tiles}>
      {others.map(({ figure, label, value, change }) => (
        <Touchable
          key={figure}
          label={spoken(label, value, describeChange(change, report))}
          onPress={() => onOpen({ figure })}
          feedback="tint"
          style={styles.tile}
        >
          <AppText kind="caption" tone="soft">
            {label}
          </AppText>
          <AppText kind="heading">{value}</AppText>
          <ChangeMark change={change} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  change: {
    minHeight: 18,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
  },
  // The ground shows through the gaps as hairlines, however the tiles wrap.
  tiles: {
    overflow: 'hidden',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: corner.md,
    backgroundColor: palette.line,
  },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    gap: 2,
    paddingVertical: space.md,
    paddingLeft: space.md,
    paddingRight: space.xs,
    backgroundColor: palette.card,
  },
}));
