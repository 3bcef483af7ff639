import { earningsIn, type Report } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/lib/useMoney';
import type { ChoiceInForce } from '@/reports/reportChoice';
import { useRows } from '@/stores/useRows';
import { useServerRead } from '@/stores/useServerRead';
import { Cluster } from '../Cluster';
import { FigureTile } from '../FigureTile';
import { Notice } from '../Notice';
import { Freshness } from '../reports/Freshness';
import { rowsOpener } from '../reports/openRows';
import { Provisional } from '../reports/Provisional';

const totals = ['billed', 'earned', 'outstanding'] as const;

/** The very answer that Reports shows. Until there is one, the phone's own rows stand in. */
export function EarningsTotals({
  filter,
  scope,
}: Pick<ChoiceInForce, 'filter' | 'scope'>): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const read = useServerRead<Report>('/reports', { ...filter, basis: 'earned' });
  const { body, status, reload } = read;
  const earnings = useRows((rows) => body ?? earningsIn(rows, scope, filter));
  return (
    <>
      <Provisional when={!body && status === 'loading'}>
        <Cluster>
          {totals.map((figure) => (
            <FigureTile
              key={figure}
              label={t(`earnings.${figure}.label`)}
              value={money(earnings[figure])}
              note={t(`earnings.${figure}.note`)}
              tone={figure === 'outstanding' && earnings.outstanding > 0 ? 'warning' : undefined}
              onPress={() => rowsOpener(filter)({ figure })}
            />
          ))}
        </Cluster>
      </Provisional>
      <Freshness read={read} />
      {!body && status !== 'loading' && (
        <Notice
          tone="neutral"
          icon="phone-portrait-outline"
          text={t('earnings.fromThisPhone')}
          action={status === 'failed' ? { label: t('common.retry'), onPress: reload } : undefined}
        />
      )}
    </>
  );
}
