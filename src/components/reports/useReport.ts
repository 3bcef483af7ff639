import type { Basis, Report, ReportFilter } from '@hourwell/core';
import { useState } from 'react';
import { useServerRead, type ServerRead } from '@/stores/useServerRead';

export interface ReportRead extends ServerRead<Report> {
  /** The last filter's report, while this one's is on its way. */
  outgoing: Report | undefined;
}

export function useReport(filter: ReportFilter, basis: Basis): ReportRead {
  // With both bases read, the switch between them needs no network.
  const earned = useServerRead<Report>('/reports', { ...filter, basis: 'earned' });
  const billed = useServerRead<Report>('/reports', { ...filter, basis: 'billed' });
  const read = basis === 'earned' ? earned : billed;
  const [lastReport, setLastReport] = useState(read.body);
  if (read.body && read.body !== lastReport) setLastReport(read.body);
  return {
    ...read,
    outgoing: !read.body && read.status === 'loading' ? lastReport : undefined,
    reload() {
      earned.reload();
      billed.reload();
    },
  };
}
