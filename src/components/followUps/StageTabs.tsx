import { followUpStages, type FollowUpStage } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { FollowUps } from '@/appointments/followUps';
import { spoken } from '@/lib/phrases';
import { corner, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const NARROWEST = 53;

interface StageTabsProps {
  stages: FollowUps;
  value: FollowUpStage;
  onChange: (stage: FollowUpStage) => void;
}

/** The five stages in the order a session passes them, each with its count. */
export function StageTabs({ stages, value, onChange }: StageTabsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label={t('followUps.stage')} style={styles.tabs}>
      {followUpStages.map((stage) => {
        const count = stages[stage].length;
        const checked = stage === value;
        const restingTone = count > 0 ? 'strong' : 'faint';
        return (
          <Touchable
            key={stage}
            role="radio"
            aria-checked={checked}
            label={spoken(t(`followUps.about.${stage}`), String(count))}
            onPress={() => onChange(stage)}
            style={[styles.tab, checked && styles.checked, { flexBasis: NARROWEST * fontScale }]}
          >
            <AppText kind="title" tone={checked ? 'accent' : restingTone}>
              {count}
            </AppText>
            <AppText kind="tiny" tone={checked ? 'accent' : 'soft'} centered>
              {t(`followUps.stages.${stage}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: corner.md,
    backgroundColor: palette.card,
  },
  checked: { borderColor: palette.accent, backgroundColor: palette.wash },
}));
