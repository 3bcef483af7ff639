import type { Id } from '../ids';
import type { Stored } from './tables';

type IndexKey = string | number;

/** Returns the row's key in an index, its keys if it has several, or null to leave it out. */
type GetKeys<Row> = (row: Row) => IndexKey | IndexKey[] | null;

interface Index<Row> {
  getKeys: GetKeys<Row>;
  // Arrays, because an interpreter such as Hermes fills and copies them much faster than sets.
  buckets: Map<IndexKey, Row[]>;
}

function addToBucket<Row>({ buckets }: Index<Row>, key: IndexKey, row: Row): void {
  const bucket = buckets.get(key);
  if (bucket) bucket.push(row);
  else buckets.set(key, [row]);
}

function addToIndex<Row>(index: Index<Row>, row: Row): void {
  const keys = index.getKeys(row);
  if (keys === null) return;
  if (typeof keys !== 'object') addToBucket(index, keys, row);
  else for (const key of keys) addToBucket(index, key, row);
}

function removeFromIndex<Row>({ getKeys, buckets }: Index<Row>, row: Row): void {
  for (const key of [getKeys(row) ?? []].flat()) {
    const bucket = buckets.get(key) ?? [];
    const rowIndex = bucket.indexOf(row);
    if (rowIndex !== -1) bucket.splice(rowIndex, 1);
  }
}

/** Rows by id, with indexes that are built on first use and then kept current. */
export class IndexedTable<Row extends Stored> {
  readonly byId = new Map<Id, Row>();
  readonly removalVersions = new Map<Id, number>();
  private readonly indexes = new Map<string, Index<Row>>();

  /** Returns the version of the row or of its removal, or -1 for an unknown id. */
  getVersion(id: Id): number {
    return this.byId.get(id)?.version ?? this.removalVersions.get(id) ?? -1;
  }

  put(row: Row): void {
    // A table that is being loaded has no index yet.
    if (this.indexes.size > 0) {
      this.remove(row.id);
      for (const index of this.indexes.values()) addToIndex(index, row);
    }
    this.byId.set(row.id, row);
  }

  remove(id: Id): void {
    const row = this.byId.get(id);
    if (!row) return;
    this.byId.delete(id);
    for (const index of this.indexes.values()) removeFromIndex(index, row);
  }

  find(indexName: string, getKeys: GetKeys<Row>, key: IndexKey): Row[] {
    const index = this.indexes.get(indexName) ?? this.buildIndex(indexName, getKeys);
    return index.buckets.get(key)?.slice() ?? [];
  }

  private buildIndex(indexName: string, getKeys: GetKeys<Row>): Index<Row> {
    const index: Index<Row> = { getKeys, buckets: new Map() };
    this.byId.forEach((row) => addToIndex(index, row));
    this.indexes.set(indexName, index);
    return index;
  }
}
