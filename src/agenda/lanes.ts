import { joinSpans, overlaps, type Span } from '@hourwell/core';

/** A share of the grid's width, from 0 to 1. */
export interface Lane {
  left: number;
  width: number;
}

const TRACE_WIDTH = { alone: 0.4, besideCard: 0.27 };
/** Traces leave the greater part of their slots free to be tapped. */
const ALL_TRACES_WIDTH = 0.48;

/** Groups of spans that overlap one another, directly or through a third. */
function clustersOf<Item extends Span>(items: readonly Item[]): Item[][] {
  const clusters: Item[][] = [];
  let end = -Infinity;
  for (const item of [...items].sort((a, b) => a.start - b.start || b.end - a.end)) {
    if (item.start >= end) clusters.push([]);
    clusters.at(-1)?.push(item);
    end = Math.max(end, item.end);
  }
  return clusters;
}

function columnsOf<Item extends Span>(cluster: readonly Item[]): Item[][] {
  const columns: Item[][] = [];
  for (const item of cluster) {
    const column = columns.find((others) => !others.some((other) => overlaps(other, item)));
    if (column) column.push(item);
    else columns.push([item]);
  }
  return columns;
}

/** Sets what overlaps side by side. Traces keep to the right edge, and cards share the rest. */
export function layOut<Card extends Span, Trace extends Span>(
  cards: readonly Card[],
  traces: readonly Trace[],
): { cards: (Card & Lane)[]; traces: (Trace & Lane)[] } {
  const covered = joinSpans(cards);
  const placedTraces = clustersOf(traces).flatMap((cluster) => {
    const columns = columnsOf(cluster);
    const besideCard = cluster.some((trace) => covered.some((span) => overlaps(span, trace)));
    const wanted = besideCard ? TRACE_WIDTH.besideCard : TRACE_WIDTH.alone;
    const width = Math.min(wanted, ALL_TRACES_WIDTH / columns.length);
    return columns.flatMap((column, index) =>
      column.map((trace) => ({ ...trace, left: 1 - (index + 1) * width, width })),
    );
  });
  const placedCards = clustersOf(cards).flatMap((cluster) => {
    const columns = columnsOf(cluster);
    const beside = placedTraces.filter((trace) => cluster.some((card) => overlaps(card, trace)));
    const width = Math.min(1, ...beside.map(({ left }) => left)) / columns.length;
    return columns.flatMap((column, index) =>
      column.map((card) => ({ ...card, left: index * width, width })),
    );
  });
  return { cards: placedCards.sort((a, b) => a.start - b.start), traces: placedTraces };
}
