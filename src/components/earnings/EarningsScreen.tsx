import { EVERYONE, limits } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeScope } from '@/reports/names';
import { useAccount } from '@/stores/useAccount';
import { InvoiceRow } from '../invoices/InvoiceRow';
import { ListPage } from '../ListPage';
import { ListEnd } from '../reports/ListEnd';
import { PeriodPicker } from '../reports/PeriodPicker';
import { ScopePickers } from '../reports/ScopePickers';
import { useNames } from '../reports/useNames';
import { useReportChoice } from '../reports/useReportChoice';
import { SectionLabel } from '../SectionLabel';
import { EmptyState } from '../States';
import { EarningsTotals } from './EarningsTotals';
import { useInvoiceList } from './useInvoiceList';

export function EarningsScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const names = useNames();
  const choosing = useReportChoice();
  const { filter, scope } = choosing;
  const { invoices, remainder, loadMore, retry } = useInvoiceList(filter, scope);
  const end = (
    <ListEnd
      remainder={remainder}
      failure={t('earnings.listIncomplete', { months: String(limits.cachedMonths) })}
      onRetry={retry}
    />
  );

  return (
    <ListPage
      title={t('earnings.title')}
      subtitle={describeScope(names, filter, t('common.you'))}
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
      <ScopePickers choosing={choosing} />
      <PeriodPicker choosing={choosing} />
      <EarningsTotals filter={filter} scope={scope} />
      {invoices.length > 0 && <SectionLabel title={t('earnings.invoices')} />}
    </ListPage>
  );
}
