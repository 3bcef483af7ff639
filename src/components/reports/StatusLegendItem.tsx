import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StatusShare } from '@/reports/statusShares';
import { corner, paletteStyles, usePalette } from '@/theme';
import { Appear } from '../Appear';
import { Icon } from '../Icon';
import { statusIcons } from '../StatusBadge';
import { LegendRow } from './LegendRow';
import type { OpenRows } from './openRows';

interface StatusLegendItemProps {
  share: StatusShare;
  expanded: boolean;
  onPress: () => void;
  onOpen: OpenRows;
}

/** A status in the pie's legend, followed by its kinds while it is expanded. */
export function StatusLegendItem({
  share: { status, count, percent, kinds },
  expanded,
  onPress,
  onOpen,
}: StatusLegendItemProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const statusName = t(`status.${status}`);
  const backgroundColor = palette.status[status].mark;
  return (
    <>
      <LegendRow
        mark={
          <View style={[styles.statusIcon, { backgroundColor }]}>
            <Icon name={statusIcons[status]} size={13} color={palette.card} />
          </View>
        }
        name={statusName}
        count={count}
        percent={percent}
        expanded={kinds.length > 0 ? expanded : undefined}
        onPress={onPress}
      />
      {expanded && (
        <Appear style={styles.kinds}>
          {kinds.map((kind) => (
            <LegendRow
              key={kind.ending}
              mark={<View style={[styles.swatch, { backgroundColor, opacity: kind.strength }]} />}
              within={statusName}
              name={t(`reports.endings.${kind.ending}`)}
              count={kind.count}
              onPress={() => onOpen({ figure: status, by: 'ending', key: kind.ending })}
            />
          ))}
          {kinds.length > 1 && (
            <LegendRow
              within={statusName}
              name={t('reports.pie.allOf')}
              count={count}
              onPress={() => onOpen({ figure: status })}
            />
          )}
        </Appear>
      )}
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  kinds: {
    marginHorizontal: -6,
    paddingHorizontal: 6,
    borderRadius: corner.md,
    backgroundColor: palette.page,
  },
  statusIcon: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.sm,
  },
  swatch: { width: 12, height: 12, borderRadius: 4 },
}));
