import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { TOUCH_TARGET, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import type { Action } from '../Button';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** A title wraps down to this width, at a font scale of 1. Then the amount moves below it. */
const MIN_TITLE_WIDTH = 84;
/** Keeps an amount in the millions on one line of a 320 dp screen. */
const MAX_AMOUNT_SCALE = 1.6;

interface AmountLineProps extends Action {
  title: string;
  detail?: string;
  amount: string;
  /** The operator in a calculation. An empty string keeps its indent. */
  sign?: string;
  isTotal?: boolean;
}

/** A named amount inside a `ChartCard`. */
export function AmountLine({
  title,
  detail,
  amount,
  sign,
  isTotal,
  ...action
}: AmountLineProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable {...action} style={[styles.row, isTotal && styles.total]}>
      {sign !== undefined && (
        <AppText kind="strong" tone="soft" style={{ minWidth: space.md * fontScale }}>
          {sign}
        </AppText>
      )}
      <View style={styles.content}>
        <View style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <AppText kind={isTotal ? 'strong' : 'label'}>{title}</AppText>
          {detail ? (
            <AppText kind="caption" tone="soft">
              {detail}
            </AppText>
          ) : null}
        </View>
        <AppText kind="mono" maxFontSizeMultiplier={MAX_AMOUNT_SCALE}>
          {amount}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={12} tone="faint" />
    </Touchable>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  total: { borderTopWidth: 1, borderColor: palette.outline },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
}));
