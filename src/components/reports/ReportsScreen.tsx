import { bases } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/stores/useAccount';
import { useBusiness } from '@/stores/useRows';
import { Cluster } from '../Cluster';
import { Page } from '../Page';
import { Segments } from '../Segments';
import { BarsCard } from './BarsCard';
import { ChartColumn } from './ChartCard';
import { Freshness, NoFigures } from './Freshness';
import { Headline, OtherFigures } from './LeadingFigures';
import { rowsOpener } from './openRows';
import { OwedCard } from './OwedCard';
import { Provisional } from './Provisional';
import { ReportFilters } from './ReportFilters';
import { ShareButton } from './ShareButton';
import { StatusCard } from './StatusCard';
import { UnbilledCard } from './UnbilledCard';
import { useReport } from './useReport';
import { useReportChoice } from './useReportChoice';
import { WeeksCard } from './WeeksCard';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const business = useBusiness();
  const choosing = useReportChoice();
  const { filter, basis, choose } = choosing;
  const read = useReport(filter, basis);
  const report = read.body ?? read.outgoing;
  const updating = read.outgoing !== undefined;
  const openRows = rowsOpener(filter);

  return (
    <Page
      title={t('reports.title')}
      subtitle={updating ? t('reports.state.updating') : business.name}
      actions={<ShareButton filter={filter} read={read} />}
      onRefresh={() => sync.now().then(read.reload)}
    >
      <ReportFilters choosing={choosing} />
      <Freshness read={read} />
      {report ? (
        <Provisional when={updating}>
          <Cluster spread>
            <Headline report={report} onOpen={openRows} />
            <Segments
              label={t('reports.filter.basis')}
              options={bases.map((value) => ({ value, label: t(`reports.figures.${value}`) }))}
              value={basis}
              onChange={(value) => choose({ basis: value })}
            />
          </Cluster>
          <OtherFigures report={report} onOpen={openRows} />
          <ChartColumn>
            <StatusCard report={report} onOpen={openRows} />
            <BarsCard report={report} onOpen={openRows} />
            <WeeksCard report={report} onOpen={openRows} />
            <OwedCard report={report} onOpen={openRows} />
            <UnbilledCard report={report} filter={filter} />
          </ChartColumn>
        </Provisional>
      ) : (
        <NoFigures read={read} />
      )}
    </Page>
  );
}
