import { takingsOn, type FollowUpStage } from '@hourwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listFollowUps } from '@/appointments/followUps';
import { dotted } from '@/lib/phrases';
import { useMoney } from '@/lib/useMoney';
import { useToday } from '@/lib/useToday';
import { useRows } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { useSituation } from '../appointments/useSituation';
import { Strip } from '../Strip';

// Requests come last, since the bar counts them already.
const BY_URGENCY: FollowUpStage[] = ['outcome', 'invoice', 'decision', 'payment', 'request'];
const STAGES_NAMED = 2;

/** The Agenda's way into the follow-up list, or into the day's takings once nothing is left. */
export function FollowUpLine(): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const practitionerId = useDesk().practitioner.id;
  const waiting = useSituation(({ rows, now }) => {
    const stages = listFollowUps(rows, [practitionerId], now);
    return BY_URGENCY.map((stage) => ({ stage, count: stages[stage].length })).filter(
      ({ count }) => count > 0,
    );
  });
  const taken = useRows((rows) => takingsOn(rows, practitionerId, today).total);

  if (waiting.length === 0) {
    const text = t('followUps.line.settled', { amount: money(taken) });
    return (
      taken > 0 && (
        <Strip
          tone="success"
          icon="checkmark-done"
          text={text}
          onPress={() => router.push('/close-day')}
        />
      )
    );
  }
  const others = waiting.slice(STAGES_NAMED).reduce((sum, { count }) => sum + count, 0);
  const text = dotted(
    ...waiting
      .slice(0, STAGES_NAMED)
      .map(({ stage, count }) => t(`followUps.line.${stage}`, { count })),
    others > 0 && t('followUps.line.more', { count: others }),
  );
  return (
    <Strip
      tone="info"
      icon="checkmark-done"
      text={text}
      onPress={() => router.push({ pathname: '/follow-ups', params: { stage: waiting[0]?.stage } })}
    />
  );
}
