import {
  EVERYONE,
  isMoneyFigure,
  reportRowsQuerySchema,
  type FigurePart,
  type ReportFilter,
} from '@hourwell/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/lib/phrases';
import { useMoney } from '@/lib/useMoney';
import { describeScope, partName } from '@/reports/names';
import { figureMeaning, figureName, formatCount, rangeName } from '@/reports/wording';
import { Cluster } from '../Cluster';
import { FigureTile } from '../FigureTile';
import { IconButton } from '../IconButton';
import { ListPage } from '../ListPage';
import { Page } from '../Page';
import { EmptyState } from '../States';
import { FigureRow } from './FigureRow';
import { Freshness, NoFigures } from './Freshness';
import { ListEnd } from './ListEnd';
import { useNames } from './useNames';
import { useReportRows } from './useReportRows';
import { useSharing } from './useSharing';

export function RowsScreen(): ReactNode {
  const { t } = useTranslation();
  const { data } = reportRowsQuerySchema.safeParse(useLocalSearchParams());
  if (data) {
    const { from, to, branchId, practitionerId, figure, by, key } = data;
    return (
      <Rows
        key={JSON.stringify(data)}
        filter={{ from, to, branchId, practitionerId }}
        part={{ figure, by, key }}
      />
    );
  }
  return (
    <Page title={t('places.reportRows')}>
      <EmptyState
        icon="pie-chart-outline"
        title={t('reports.rows.badLink.title')}
        action={{
          label: t('reports.rows.badLink.action'),
          onPress: () => router.dismissTo('/reports'),
        }}
      />
    </Page>
  );
}

function Rows({ filter, part }: { filter: ReportFilter; part: FigurePart }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const names = useNames();
  const { busy, shareCsv } = useSharing(filter);
  const read = useReportRows({ ...filter, ...part });
  const { body } = read;
  const { figure, by, key } = part;
  const kind = body?.rows[0]?.kind;
  const counted =
    body &&
    kind &&
    t(`reports.rows.${kind}`, { count: body.count, total: formatCount(body.count) });
  const narrowedTo = by && key && partName(names, by, key);

  return (
    <ListPage
      title={figureName(figure, filter)}
      subtitle={describeScope(names, filter, t('common.you'))}
      actions={
        <IconButton
          icon="share-outline"
          label={t('reports.share.rows')}
          disabled={busy || !counted}
          onPress={() => shareCsv(part)}
        />
      }
      items={body?.rows ?? []}
      keyOf={({ id }) => id}
      renderItem={(row) => (
        <FigureRow row={row} names={names} sayWhose={filter.practitionerId === EVERYONE} />
      )}
      onEndReached={read.loadMore}
      after={
        <ListEnd
          remainder={read.remainder}
          failure={t('reports.rows.moreFailed')}
          onRetry={read.loadMore}
        />
      }
      empty={
        body ? (
          <EmptyState
            icon="file-tray-outline"
            title={t('reports.rows.none.title', { period: rangeName(filter) })}
            text={t('reports.rows.none.text')}
          />
        ) : (
          <NoFigures read={read} />
        )
      }
    >
      {body && counted && (
        <Cluster>
          <FigureTile
            label={dotted(rangeName(filter), narrowedTo, isMoneyFigure(figure) && counted)}
            value={isMoneyFigure(figure) ? money(body.amount) : counted}
            note={figureMeaning(figure)}
          />
        </Cluster>
      )}
      <Freshness read={read} />
    </ListPage>
  );
}
