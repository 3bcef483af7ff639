import { rangeBefore, type DayRange } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rangeName } from '@/reports/wording';
import { corner, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';

export function LineKey({ range, partial }: { range: DayRange; partial: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const entry = (text: string, mark: ReactNode): ReactNode => (
    <View style={styles.entry}>
      {mark}
      <AppText kind="tiny" tone="soft" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
  return (
    <View style={styles.key}>
      {entry(rangeName(range), <View style={styles.solid} />)}
      {entry(rangeName(rangeBefore(range)), <View style={styles.dashed} />)}
      {partial && entry(t('reports.line.partial'), <View style={styles.hollow} />)}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  key: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    rowGap: 2,
  },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1 },
  solid: { width: 13, height: 2, backgroundColor: palette.accent },
  dashed: {
    width: 13,
    height: 1.5,
    borderLeftWidth: 5,
    borderRightWidth: 5,
    borderColor: palette.inkFaint,
  },
  hollow: {
    width: 8,
    height: 8,
    borderWidth: 2,
    borderColor: palette.accent,
    borderRadius: corner.pill,
  },
}));
