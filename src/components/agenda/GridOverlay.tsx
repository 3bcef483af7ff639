import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { DayPlan } from '@/agenda/dayPlan';
import type { GridStore, Lift } from '@/agenda/gridStore';
import { suggestedSpan } from '@/agenda/ranges';
import { describeRefusal, describeWarning } from '@/lib/describe';
import { useServices } from '@/services/services';
import { useBusiness } from '@/stores/useRows';
import { TOUCH_TARGET, corner, paletteStyles, space, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { useToastHeight } from '../toasts';
import { Touchable } from '../Touchable';
import { useLanding } from './useLanding';

/** Below this window width, divided by the font scale, the button shows only its icon. */
const MIN_WIDTH_FOR_LABEL = 340;

interface GridOverlayProps {
  store: GridStore;
  plan: DayPlan;
}

/** Overlays the grid with the selection button, or with the drop validation during a drag. */
export function GridOverlay(props: GridOverlayProps): ReactNode {
  const lift = useStore(props.store, (state) => state.lift);
  const hasSelection = useStore(props.store, ({ draft }) => draft !== null);
  if (lift?.phase === 'moved') return <DropNotice lift={lift} {...props} />;
  if (lift || hasSelection) return null;
  return <SelectTimeButton {...props} />;
}

function SelectTimeButton({ store, plan }: GridOverlayProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const toastHeight = useToastHeight();

  function selectTime(): void {
    if (plan.leaves.length > 0) store.setState({ prompt: { kind: 'leave' } });
    else store.getState().select(suggestedSpan(plan, clock()));
  }

  return (
    <Touchable
      label={t('agenda.actions.shape')}
      onPress={selectTime}
      style={[styles.button, toastHeight > 0 && { marginBottom: toastHeight + space.lg }]}
    >
      <Icon name="lock-closed-outline" size={18} tone="accent" />
      {width / fontScale >= MIN_WIDTH_FOR_LABEL && (
        <AppText kind="label" tone="accent">
          {t('agenda.actions.shapeShort')}
        </AppText>
      )}
    </Touchable>
  );
}

function DropNotice({ store, plan, lift }: GridOverlayProps & { lift: Lift }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { currency } = useBusiness();
  const { refusal, warning } = useLanding(store, plan, lift);
  const validTone = warning ? 'warning' : 'neutral';
  const { fill } = palette.tone[refusal ? 'error' : validTone];
  return (
    <View style={[styles.dropNotice, { backgroundColor: fill }]}>
      {refusal && <Notice tone="error" icon="ban" text={describeRefusal(refusal, currency)} />}
      {warning && <Notice tone="warning" text={describeWarning(warning, currency)} />}
      {!refusal && !warning && (
        <Notice tone="neutral" icon="swap-horizontal" text={t('agenda.move.hint')} />
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  button: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: palette.accent,
    borderRadius: corner.pill,
    backgroundColor: palette.card,
    boxShadow: '0 2px 10px rgba(0, 0, 0, 0.18)',
  },
  // Positioned above the grid, so that it never overlaps the touch or the dragged card.
  dropNotice: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    marginBottom: 1,
    paddingHorizontal: space.xs,
    pointerEvents: 'none',
  },
}));
