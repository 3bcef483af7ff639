import type { FigurePart, Report, ReportFilter, ReportRowsPage } from '@hourwell/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoment } from '@/lib/formatTimes';
import { describeScope } from '@/reports/names';
import { reportPage } from '@/reports/pdf/reportPage';
import { readRows } from '@/reports/readRows';
import { rowsCsv } from '@/reports/rowsCsv';
import { figureName } from '@/reports/wording';
import { useServices } from '@/services/services';
import { useAccount } from '@/stores/useAccount';
import { useBusiness, useMe } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { hideToast, showToast } from '../toasts';
import { useNames } from './useNames';

export interface Sharing {
  busy: boolean;
  sharePdf: (report: Report, readAt: number) => void;
  shareCsv: (part: FigurePart) => void;
}

export function useSharing(filter: ReportFilter): Sharing {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { reads } = useAccount();
  const { branch } = useDesk();
  const me = useMe();
  const business = useBusiness();
  const names = useNames();
  const [busy, setBusy] = useState(false);
  const fileName = (subject: string, type: string): string =>
    `${subject} ${filter.from} ${filter.to}.${type}`;

  function attempt(sharing: Promise<void>): void {
    setBusy(true);
    sharing
      .catch(() => showToast({ text: t('reports.share.failed'), tone: 'error' }))
      .finally(() => setBusy(false));
  }

  async function shareRows(part: FigurePart): Promise<void> {
    showToast({ text: t('reports.share.preparing') });
    const all = await readRows(
      (paging) => reads.fetch<ReportRowsPage>('/reports/rows', { ...filter, ...part, ...paging }),
      Infinity,
    );
    if (!all) return showToast({ text: t('reports.share.unread'), tone: 'error' });
    hideToast();
    const text = rowsCsv(all.rows, names, business.currency);
    return documents.shareCsv(fileName(figureName(part.figure, filter), 'csv'), text);
  }

  function sharePdf(report: Report, readAt: number): void {
    const scope = describeScope(names, filter, me.name);
    const moment = formatMoment(readAt, branch.timezone, 'dateYear');
    const page = reportPage(report, { business, names, scope, moment });
    attempt(documents.sharePdf(fileName(t('reports.pdf.fileName'), 'pdf'), page));
  }

  return { busy, sharePdf, shareCsv: (part) => attempt(shareRows(part)) };
}
