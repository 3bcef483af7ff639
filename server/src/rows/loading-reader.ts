import {
  RowStore,
  contains,
  joinSpans,
  spanOfDays,
  type Changes,
  type Id,
  type LinkField,
  type RowReader,
  type Span,
  type Table,
  type TableRow,
  type Tables,
  type TimedTable,
} from '@hourwell/core';
import type { StoredTable } from '../database/row-models';
import { matchIds, matchSpan } from './conditions';
import { createPrefetch, type Prefetch } from './prefetch';
import type { RowSource, SelectOptions, Selection } from './row-source';
import { isSetupTable } from './setups.service';

interface IdQuestion {
  table: StoredTable;
  field: string;
  ids: Id[];
}

interface SpanQuestion {
  table: StoredTable;
  practitionerId: Id;
  spans: Span[];
}

function needsLoading(table: Table): table is StoredTable {
  return table !== 'busy' && !isSetupTable(table);
}

/**
 * Lets core's synchronous rules read PostgreSQL. It answers from the rows at hand and notes each
 * question that it cannot answer yet; `settle` loads those and runs the rule again. So no rule
 * needs a loader of its own, and none can be given too little.
 */
export class LoadingReader {
  private readonly loaded = new RowStore();
  private readonly askedIds = new Set<string>();
  private readonly askedSpans = new Map<string, Span[]>();
  private readonly openIds = new Map<string, IdQuestion>();
  private readonly openSpans = new Map<string, SpanQuestion>();

  private readonly rows: RowReader = {
    get: (table, id) => this.held(table, id) ?? this.askFor(table, 'id', id),
    where: <T extends Table>(table: T, field: LinkField<T>, id: Id) => {
      this.askFor(table, field, id);
      return this.storeOf(table).where(table, field, id);
    },
    during: (table, practitionerId, span) => {
      this.askForSpan(table, practitionerId, span);
      return this.loaded.during(table, practitionerId, span);
    },
    getLeaves: (practitionerId, days) => {
      this.askForSpan('leaves', practitionerId, spanOfDays(days, 'UTC'));
      return this.loaded.getLeaves(practitionerId, days);
    },
  };

  constructor(
    private readonly source: RowSource,
    private readonly setup: RowReader,
  ) {}

  /** What a pure function returns or throws once all its questions are answered. */
  async settle<Result>(read: (rows: RowReader) => Result): Promise<Result> {
    for (;;) {
      try {
        const result = read(this.rows);
        if (!this.hasOpenQuestions()) return result;
      } catch (error) {
        if (!this.hasOpenQuestions()) throw error;
      }
      await this.loadOpenQuestions();
    }
  }

  /** Reads rows by conditions that a rule could not ask, and keeps them at hand. */
  async load(selections: Selection[], options?: SelectOptions): Promise<TableRow[]> {
    const found = await this.source.select(selections, options);
    for (const { table, row } of found) this.loaded.put(table, row);
    return found;
  }

  /** Makes later answers include changes that have been saved. */
  include(saved: Changes): void {
    this.loaded.merge(saved);
  }

  /** A row, if it is at hand already. */
  held<T extends Table>(table: T, id: Id): Tables[T] | undefined {
    return this.storeOf(table).get(table, id);
  }

  private storeOf(table: Table): RowReader {
    return isSetupTable(table) ? this.setup : this.loaded;
  }

  private askFor(table: Table, field: string, id: Id): undefined {
    const column = `${table}.${field}`;
    if (!needsLoading(table) || this.askedIds.has(column + id)) return;
    this.askedIds.add(column + id);
    const question = this.openIds.get(column) ?? { table, field, ids: [] };
    question.ids.push(id);
    this.openIds.set(column, question);
  }

  private askForSpan(table: TimedTable | 'leaves', practitionerId: Id, { start, end }: Span): void {
    // Joining drops an empty span, which would then be asked for without end.
    const span = { start, end: Math.max(end, start + 1) };
    const diary = table + practitionerId;
    const asked = this.askedSpans.get(diary) ?? [];
    if (!needsLoading(table) || asked.some((earlier) => contains(earlier, span))) return;
    this.askedSpans.set(diary, joinSpans([...asked, span]));
    const spans = joinSpans([...(this.openSpans.get(diary)?.spans ?? []), span]);
    this.openSpans.set(diary, { table, practitionerId, spans });
  }

  private hasOpenQuestions(): boolean {
    return this.openIds.size > 0 || this.openSpans.size > 0;
  }

  private async loadOpenQuestions(): Promise<void> {
    const idQuestions = Array.from(this.openIds.values());
    const byId = idQuestions.map(({ table, field, ids }) => ({
      table,
      where: matchIds(field, ids),
    }));
    const bySpan = Array.from(this.openSpans.values()).flatMap(({ table, practitionerId, spans }) =>
      spans.map((span) => ({ table, where: matchSpan(table, practitionerId, span) })),
    );
    const prefetches = idQuestions
      .filter(({ field }) => field === 'id')
      .flatMap(({ table, ids }) => createPrefetch(table, ids) ?? []);
    this.openIds.clear();
    this.openSpans.clear();
    await this.load([...byId, ...bySpan, ...prefetches], { prepared: true });
    for (const prefetch of prefetches) this.markAsLoaded(prefetch);
  }

  private markAsLoaded({ sourceTable, sourceId, sourceField, table, field }: Prefetch): void {
    const sourceRow = this.loaded.get(sourceTable, sourceId) as Record<string, Id> | undefined;
    if (sourceRow) this.askedIds.add(`${table}.${field}${sourceRow[sourceField]}`);
  }
}
