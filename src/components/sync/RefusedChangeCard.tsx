import type { Refusal } from '@hourwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Queued } from '@/db/AccountCache';
import { describeRefusal } from '@/lib/describe';
import { formatMoney } from '@/lib/formatMoney';
import { dotted, spoken } from '@/lib/phrases';
import { useAccount } from '@/stores/useAccount';
import { useQueue } from '@/stores/useQueue';
import { useBusiness, useRows } from '@/stores/useRows';
import { remedyFor } from '@/sync/remedies';
import { waitingFor } from '@/sync/replay';
import { space } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Cluster } from '../Cluster';
import { confirm } from '../dialogs/ask';
import { Notice } from '../Notice';
import { showToast } from '../toasts';
import { useChangeWords } from './useChangeWords';

interface RefusedChangeCardProps {
  queued: Queued;
  refusal: Refusal;
}

export function RefusedChangeCard({ queued, refusal }: RefusedChangeCardProps): ReactNode {
  const { t } = useTranslation();
  const { refusals } = useAccount();
  const { currency } = useBusiness();
  const wordsFor = useChangeWords();
  const { key } = queued.command;
  const remedy = useRows((rows) => remedyFor(rows, queued));
  const followers = useQueue(({ steps }) => waitingFor(steps, key))
    .map(wordsFor)
    .map((words) => `• ${dotted(words.title, words.detail)}`);
  const { title, detail } = wordsFor(queued);

  function applyRemedy(): void {
    if (remedy.kind === 'newTime') refusals.askAgain(key);
    else if (remedy.kind === 'seeAppointment') router.push(`/appointments/${remedy.id}`);
    else if (remedy.kind === 'seeInvoice') router.push(`/invoices/${remedy.id}`);
    else if ('fields' in remedy) {
      const outcome = refusals.mend(key, remedy.fields);
      if (outcome.ok) return;
      showToast({ tone: 'error', text: describeRefusal(outcome.refusal, currency) });
    } else refusals.retry(key);
  }

  async function discard(): Promise<void> {
    const count = followers.length;
    const agreed = await confirm({
      title: t('sync.discard.title'),
      message: dotted(title, detail),
      warnings:
        count > 0 ? [[t('sync.discard.followers', { count }), ...followers].join('\n')] : [],
      confirmLabel: t('sync.discard.confirm', { count: count + 1 }),
      cancelLabel: t('sync.discard.keep'),
      danger: true,
    });
    if (agreed) refusals.discard(key);
  }

  const labels = (action: string): { label: string; spokenLabel: string } => ({
    label: action,
    spokenLabel: t('sync.unsent.aboutChange', { action, change: spoken(title, detail) }),
  });
  const amount = 'amount' in remedy ? formatMoney(remedy.amount, currency) : '';
  const advice = 'id' in remedy ? 'look' : remedy.kind === 'askBusiness' && remedy.kind;

  return (
    <Card>
      <View style={styles.lines}>
        <AppText kind="strong">{title}</AppText>
        {detail ? (
          <AppText kind="caption" tone="soft">
            {detail}
          </AppText>
        ) : null}
      </View>
      <Notice tone="error" text={describeRefusal(refusal, currency)} />
      {advice && (
        <AppText kind="caption" tone="soft">
          {t(`sync.advice.${advice}`)}
        </AppText>
      )}
      {followers.length > 0 && (
        <View style={styles.lines}>
          <AppText kind="label">{t('sync.unsent.followers')}</AppText>
          <AppText kind="caption" tone="soft">
            {followers.join('\n')}
          </AppText>
        </View>
      )}
      <Cluster>
        <Button
          compact
          {...labels(t(`sync.remedy.${remedy.kind}`, { amount }))}
          onPress={applyRemedy}
          style={styles.remedy}
        />
        <Button
          compact
          kind="secondary"
          {...labels(t('sync.discard.action'))}
          onPress={() => void discard()}
          style={styles.discard}
        />
      </Cluster>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs / 2 },
  remedy: { flexGrow: 2, maxWidth: '100%' },
  discard: { flexGrow: 1 },
});
