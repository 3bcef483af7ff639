import { dayAt, daysBetween, type Appointment, type Outcome } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { briefWarnings } from '@/booking/briefWarnings';
import type { Decision } from '@/clashes/decisions';
import { describeRefusal } from '@/lib/describe';
import { formatMoment } from '@/lib/formatTimes';
import { dotted, spoken } from '@/lib/phrases';
import { useBusiness, useRow } from '@/stores/useRows';
import { usePalette } from '@/theme';
import { AppText } from '../AppText';
import { Cluster } from '../Cluster';
import { ListRow } from '../ListRow';
import { Tag } from '../Tag';

/** In a full calendar the nearest time can be weeks away, which must not be accepted unseen. */
const FAR_DAYS = 7;

interface ClashRowProps {
  booking: Appointment;
  decision: Decision | undefined;
  outcome: Outcome | undefined;
  onPress: () => void;
}

export function ClashRow({ booking, decision, outcome, onPress }: ClashRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { currency } = useBusiness();
  const client = useRow('clients', booking.clientId);
  const branch = useRow('branches', booking.branchId);
  if (!client || !branch) return null;

  const isRequest = booking.status === 'pending';
  const title = dotted(client.name, isRequest && t('status.pending'));
  const was = formatMoment(booking.start, branch.timezone);
  const when = decision?.kind === 'move' ? formatMoment(decision.start, branch.timezone) : '';
  const choice = decision?.kind ?? 'keep';
  const fate = choice === 'cancel' && isRequest ? 'decline' : choice;
  const fateInWords = t(`clashes.outcome.${fate}`, { when });
  const looks = {
    keep: { icon: 'alert-circle-outline', tone: 'warning' },
    move: { icon: 'arrow-forward', tone: 'info' },
    cancel: { icon: 'close-circle-outline', tone: palette.status.cancelled },
  } as const;

  const refusal = outcome?.ok === false && describeRefusal(outcome.refusal, currency);
  const warnings = outcome?.ok ? (outcome.changes.warnings ?? []) : [];
  const caution =
    fate === 'decline' ? t('clashes.declineIsFinal') : briefWarnings(warnings, currency);
  const shift =
    decision?.kind === 'move'
      ? daysBetween(booking.day, dayAt(Date.parse(decision.start), branch.timezone))
      : 0;
  const count = Math.abs(shift);
  const distance =
    count >= FAR_DAYS && t(shift > 0 ? 'clashes.later' : 'clashes.earlier', { count });
  const note = refusal || dotted(distance, caution);

  return (
    <ListRow title={title} label={spoken(title, was, fateInWords, note)} onPress={onPress}>
      <Cluster spread style={styles.times}>
        <AppText kind="caption" tone="soft" style={decision && styles.struck}>
          {was}
        </AppText>
        <Tag text={when || fateInWords} {...looks[choice]} />
      </Cluster>
      {note ? (
        <AppText kind="caption" tone={refusal ? 'danger' : 'warning'}>
          {note}
        </AppText>
      ) : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  times: { rowGap: 2 },
  struck: { textDecorationLine: 'line-through' },
});
