import {
  firstLoadedDay,
  invoicesIn,
  placeOfInvoice,
  type Covered,
  type Invoice,
  type InvoicesPage,
  type ReportFilter,
} from '@hourwell/core';
import { useState } from 'react';
import { useNow } from '@/lib/useNow';
import { useAccount } from '@/stores/useAccount';
import { useRows } from '@/stores/useRows';
import { useOlderRows } from '@/stores/useServerRead';
import type { Remainder } from '../reports/ListEnd';

export interface InvoiceList {
  invoices: Invoice[];
  remainder: Remainder;
  loadMore: () => void;
  retry: () => void;
}

/** How far the pages after this first one have been read. */
interface Reach {
  first: InvoicesPage;
  next: string | null;
  failed: boolean;
}

/**
 * The period's invoices from the phone's own rows, so that unsent ones are there too. Pages from
 * the server fill in those that the phone does not keep.
 */
export function useInvoiceList(filter: ReportFilter, scope: Covered[]): InvoiceList {
  const { reads } = useAccount();
  const allKept = filter.from >= firstLoadedDay(useNow());
  const {
    body: first,
    status,
    reload,
  } = useOlderRows<InvoicesPage>(allKept ? null : '/invoices', filter);
  const [latest, setLatest] = useState<Reach>();
  const reach = latest?.first === first ? latest : undefined;
  const next = (reach ?? first)?.next;
  const failed = status === 'offline' || status === 'failed' || reach?.failed === true;
  // Beyond the pages read so far the phone has only some invoices, which would leave gaps.
  const oldestShown = next && !failed ? next : '';
  const invoices = useRows((rows) =>
    invoicesIn(rows, scope, filter).filter((invoice) => placeOfInvoice(invoice) >= oldestShown),
  );

  async function readNextPage(): Promise<void> {
    if (!first || !next) return;
    const reply = await reads.fetchRows<InvoicesPage>('/invoices', { ...filter, after: next });
    setLatest({
      first,
      next: reply.kind === 'ok' ? reply.body.next : next,
      failed: reply.kind !== 'ok',
    });
  }

  const unread = failed ? 'failed' : 'coming';
  return {
    invoices,
    remainder: allKept || next === null ? 'none' : unread,
    loadMore: () => void readNextPage(),
    retry: status === 'fresh' ? () => void readNextPage() : reload,
  };
}
