import {
  RowStore,
  refuse,
  type Business,
  type Id,
  type RowReader,
  type Table,
} from '@hourwell/core';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import type { Transaction } from 'sequelize';
import { Database } from '../database/database';
import { RowSource, ofBusiness } from './row-source';

export const setupTables = ['businesses', 'branches', 'services', 'practitioners'] as const;

export function isSetupTable(table: Table): boolean {
  return (setupTables as readonly Table[]).includes(table);
}

/** One business's rows of the set-up tables. Requests share it, so it is only read. */
export type Setup = RowReader & Pick<RowStore, 'all'>;

export function businessOf(setup: Setup): Business {
  const [business] = setup.all('businesses');
  return business ?? refuse('notFound', { thing: 'business' });
}

/** From the counter row. The stamp changes with every write to a set-up table. */
export interface SetupState {
  businessId: Id;
  setupStamp: string;
}

const BUSINESSES_KEPT = 1000;

/** Keeps the few rows that nearly every request needs, for as long as their stamp holds. */
@Injectable()
export class Setups {
  private readonly cache = new LRUCache<Id, { setupStamp: string; setup: Setup }>({
    max: BUSINESSES_KEPT,
  });

  constructor(private readonly database: Database) {}

  /** The set-up as it was at the stamp, or later. */
  async at({ businessId, setupStamp }: SetupState, transaction?: Transaction): Promise<Setup> {
    const cached = this.cache.get(businessId);
    if (cached?.setupStamp === setupStamp) return cached.setup;
    const setup = await this.load(businessId, transaction);
    this.cache.set(businessId, { setupStamp, setup });
    return setup;
  }

  async load(businessId: Id, transaction?: Transaction): Promise<Setup> {
    const found = await new RowSource(this.database, businessId, transaction).select(
      setupTables.map((table) => ({ table, where: ofBusiness(table, businessId) })),
    );
    const setup = new RowStore();
    for (const { table, row } of found) setup.put(table, row);
    return setup;
  }
}
