import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { DayPlan } from '@/agenda/dayPlan';
import type { GridStore, Lift } from '@/agenda/gridStore';
import { suggestedSpan } from '@/agenda/ranges';
import { describeRefusal, describeWarning } from '@/lib/describe';
import { useServices } from '@/services/services';
import { useBusiness } from '@/stores/useRows';
import { corner, paletteStyles, space } from '@/theme';
import { Chip } from '../Chip';
import { Notice } from '../Notice';
import { useToast } from '../toasts';
import { useLanding } from './useLanding';

interface GridFootProps {
  store: GridStore;
  plan: DayPlan;
}

/** Floats over the foot of the grid: the button that selects time, or the verdict on a drag. */
export function GridFoot({ store, plan }: GridFootProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const lift = useStore(store, (state) => state.lift);
  const selecting = useStore(store, ({ draft }) => draft !== null);
  const underToast = useToast(({ toast }) => toast !== null);

  if (lift?.phase === 'moved') return <Verdict store={store} plan={plan} lift={lift} />;
  if (lift || selecting) return null;
  return (
    <Chip
      icon="lock-closed-outline"
      label={t('agenda.actions.shapeShort')}
      spokenLabel={t('agenda.actions.shape')}
      onPress={() => {
        if (plan.leaves.length > 0) store.setState({ prompt: { kind: 'leave' } });
        else store.getState().select(suggestedSpan(plan, clock()));
      }}
      style={[styles.floating, underToast && styles.aboveToast]}
    />
  );
}

function Verdict({ store, plan, lift }: GridFootProps & { lift: Lift }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currency } = useBusiness();
  const { refusal, warning } = useLanding(store, plan, lift);
  return (
    <View style={[styles.floating, styles.verdict]}>
      {refusal && <Notice tone="error" icon="ban" text={describeRefusal(refusal, currency)} />}
      {warning && <Notice tone="warning" text={describeWarning(warning, currency)} />}
      {!refusal && !warning && (
        <Notice tone="neutral" icon="swap-horizontal" text={t('agenda.move.hint')} />
      )}
    </View>
  );
}

const useStyles = paletteStyles(() => ({
  floating: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    boxShadow: '0 2px 10px rgba(0, 0, 0, 0.18)',
  },
  aboveToast: { bottom: 88 },
  verdict: { left: space.md, bottom: space.lg, borderRadius: corner.md, pointerEvents: 'none' },
}));
