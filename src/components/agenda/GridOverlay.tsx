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

interface GridOverlayProps {
  store: GridStore;
  plan: DayPlan;
}

/** Overlays the grid with the selection button, or with the drop validation during a drag. */
export function GridOverlay({ store, plan }: GridOverlayProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const lift = useStore(store, (state) => state.lift);
  const hasSelection = useStore(store, ({ draft }) => draft !== null);
  const hasToast = useToast(({ toast }) => toast !== null);

  if (lift?.phase === 'moved') return <DropNotice store={store} plan={plan} lift={lift} />;
  if (lift || hasSelection) return null;
  return (
    <Chip
      icon="lock-closed-outline"
      label={t('agenda.actions.shapeShort')}
      spokenLabel={t('agenda.actions.shape')}
      onPress={() => {
        if (plan.leaves.length > 0) store.setState({ prompt: { kind: 'leave' } });
        else store.getState().select(suggestedSpan(plan, clock()));
      }}
      style={[styles.floating, hasToast && styles.aboveToast]}
    />
  );
}

function DropNotice({ store, plan, lift }: GridOverlayProps & { lift: Lift }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currency } = useBusiness();
  const { refusal, warning } = useLanding(store, plan, lift);
  return (
    <View style={[styles.floating, styles.dropNotice]}>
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
  // Positioned above the grid, so that it never overlaps the touch or the dragged card.
  dropNotice: {
    left: space.md,
    bottom: '100%',
    marginBottom: 1,
    borderRadius: corner.md,
    pointerEvents: 'none',
  },
}));
