import { limits, type FigurePart, type ReportFilter, type ReportRowsPage } from '@hourwell/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { readRows } from '@/reports/readRows';
import { useAccount } from '@/stores/useAccount';
import { useServerRead, type ServerRead } from '@/stores/useServerRead';
import type { Remainder } from './ListEnd';

export interface RowsRead extends ServerRead<ReportRowsPage> {
  remainder: Remainder;
  loadMore: () => void;
}

interface Lengthened {
  page: ReportRowsPage;
  /** When the first page that it grew from was read. */
  readAt: number | null;
}

/** A figure's rows, as far as they have been scrolled. After a change, all of them are read again. */
export function useReportRows(query: ReportFilter & FigurePart): RowsRead {
  const { reads } = useAccount();
  const first = useServerRead<ReportRowsPage>('/reports/rows', query);
  // An object, so that asking again for as many rows is a new request.
  const [wanted, setWanted] = useState<{ rows: number }>();
  const [longer, setLonger] = useState<Lengthened>();
  const [failed, setFailed] = useState(false);
  const { readAt } = first;

  const lengthen = useEffectEvent((rows: number) =>
    readRows(
      (paging) => reads.fetch<ReportRowsPage>('/reports/rows', { ...query, ...paging }),
      rows,
      longer?.readAt === readAt ? longer.page : first.body,
    ),
  );

  useEffect(() => {
    if (!wanted) return undefined;
    let current = true;
    void lengthen(wanted.rows).then((page) => {
      if (!current) return;
      setFailed(!page);
      if (page) setLonger({ page, readAt });
    });
    return () => {
      current = false;
    };
  }, [wanted, readAt]);

  // A longer list that could not be read again gives way to the fresher first page.
  const body = longer && (longer.readAt === readAt || !failed) ? longer.page : first.body;
  const unread = failed ? 'failed' : 'coming';

  function loadMore(): void {
    if (!body?.next) return;
    setFailed(false);
    setWanted({ rows: body.rows.length + 2 * limits.reportRows.usual });
  }

  return { ...first, body, remainder: body?.next ? unread : 'none', loadMore };
}
