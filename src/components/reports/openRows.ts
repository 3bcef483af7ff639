import type { DayRange, FigurePart, ReportFilter } from '@hourwell/core';
import { router } from 'expo-router';

/** Opens the rows behind a figure. A week gives its own days. */
export type OpenRows = (part: FigurePart & Partial<DayRange>) => void;

export function rowsOpener(filter: ReportFilter): OpenRows {
  return (part) => router.navigate({ pathname: '/reports/rows', params: { ...filter, ...part } });
}
