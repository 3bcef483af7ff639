import { toInstant, type Instant } from './clock';

/** A stretch of time in epoch milliseconds. It includes its start and not its end. */
export interface Span {
  start: number;
  end: number;
}

export interface Timed {
  start: Instant;
  end: Instant;
}

export function spanOf(row: Timed): Span {
  return { start: Date.parse(row.start), end: Date.parse(row.end) };
}

export function timedOf(span: Span): Timed {
  return { start: toInstant(span.start), end: toInstant(span.end) };
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function contains(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function widen(span: Span, by: number): Span {
  return { start: span.start - by, end: span.end + by };
}

/** Sorted, with spans that touch or overlap made one and empty ones dropped. */
export function joinSpans(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = joined[joined.length - 1];
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else if (start < end) joined.push({ start, end });
  }
  return joined;
}

export function subtractSpans(spans: readonly Span[], cuts: readonly Span[]): Span[] {
  const gaps = joinSpans(cuts);
  const left: Span[] = [];
  for (const span of joinSpans(spans)) {
    let start = span.start;
    for (const gap of gaps) {
      if (!overlaps(gap, span)) continue;
      if (start < gap.start) left.push({ start, end: gap.start });
      start = gap.end;
    }
    if (start < span.end) left.push({ start, end: span.end });
  }
  return left;
}

export function clipSpans(spans: readonly Span[], bounds: Span): Span[] {
  return spans
    .filter((span) => overlaps(span, bounds))
    .map(({ start, end }) => ({
      start: Math.max(start, bounds.start),
      end: Math.min(end, bounds.end),
    }));
}

export function totalLength(spans: readonly Span[]): number {
  return spans.reduce((sum, span) => sum + span.end - span.start, 0);
}

/** From the first start to the last end. */
export function extentOf(spans: readonly Span[]): Span {
  return {
    start: Math.min(...spans.map(({ start }) => start)),
    end: Math.max(...spans.map(({ end }) => end)),
  };
}

/** Sorts rows from the earliest to the latest. */
export function byStart(a: { start: Instant }, b: { start: Instant }): number {
  return a.start < b.start ? -1 : Number(a.start > b.start);
}
