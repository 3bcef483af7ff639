import type { Id } from '../ids';
import type { Stored } from './tables';

interface Index<Row> {
  keysOf: (row: Row) => string[];
  buckets: Map<string, Set<Row>>;
}

function addToIndex<Row>({ keysOf, buckets }: Index<Row>, row: Row): void {
  for (const key of keysOf(row)) buckets.set(key, (buckets.get(key) ?? new Set<Row>()).add(row));
}

/** Rows by id, with indexes that are built on first use and then kept current. */
export class IndexedTable<Row extends Stored> {
  readonly byId = new Map<Id, Row>();
  private readonly indexes = new Map<string, Index<Row>>();

  put(row: Row): void {
    this.remove(row.id);
    this.byId.set(row.id, row);
    for (const index of this.indexes.values()) addToIndex(index, row);
  }

  remove(id: Id): void {
    const row = this.byId.get(id);
    if (!row) return;
    this.byId.delete(id);
    for (const { keysOf, buckets } of this.indexes.values()) {
      for (const key of keysOf(row)) buckets.get(key)?.delete(row);
    }
  }

  find(indexName: string, keysOf: (row: Row) => string[], key: string): Row[] {
    let index = this.indexes.get(indexName);
    if (!index) {
      index = { keysOf, buckets: new Map() };
      this.indexes.set(indexName, index);
      for (const row of this.byId.values()) addToIndex(index, row);
    }
    return Array.from(index.buckets.get(key) ?? []);
  }
}
