import { EVERYONE, limits } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/stores/useAccount';
import { useBusiness } from '@/stores/useRows';
import { InvoiceRow } from '../invoices/InvoiceRow';
import { ListPage } from '../ListPage';
import { ListEnd } from '../reports/ListEnd';
import { ReportFilters } from '../reports/ReportFilters';
import { useReportChoice } from '../reports/useReportChoice';
import { SectionLabel } from '../SectionLabel';
import { EmptyState } from '../States';
import { EarningsTotals } from './EarningsTotals';
import { useInvoiceList } from './useInvoiceList';

export function EarningsScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const business = useBusiness();
  const choosing = useReportChoice();
  const { filter, scope } = choosing;
  const { invoices, remainder, loadMore, retry } = useInvoiceList(filter, scope);
  const end = (
    <ListEnd
      remainder={remainder}
      failure={t('earnings.listIncomplete', { months: limits.cachedMonths })}
      onRetry={retry}
    />
  );

  return (
    <ListPage
      title={t('earnings.title')}
      subtitle={business.name}
      items={invoices}
      keyOf={({ id }) => id}
      renderItem={(invoice) => (
        <InvoiceRow invoice={invoice} sayWhose={filter.practitionerId === EVERYONE} />
      )}
      onEndReached={loadMore}
      onRefresh={() => sync.now()}
      after={invoices.length > 0 ? end : null}
      empty={
        remainder === 'none' ? (
          <EmptyState
            icon="receipt-outline"
            title={t('earnings.none.title')}
            text={t('earnings.none.text')}
          />
        ) : (
          end
        )
      }
    >
      <ReportFilters choosing={choosing} />
      <EarningsTotals filter={filter} scope={scope} />
      {invoices.length > 0 && <SectionLabel title={t('earnings.invoices')} />}
    </ListPage>
  );
}
