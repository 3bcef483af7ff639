import { refuse, type Id } from '@hourwell/core';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { createBatchedLookup, type BatchedLookup } from '../database/batched-lookup';
import { Database } from '../database/database';
import { Setups, type SetupState } from '../rows/setups.service';
import type { BusinessCaller } from './callers';
import { digestOf, newSecret } from './secrets';

@Injectable()
export class PlatformKeys {
  private readonly byKeyHash: BatchedLookup<SetupState>;

  constructor(
    private readonly database: Database,
    private readonly setups: Setups,
  ) {
    this.byKeyHash = createBatchedLookup(
      database,
      (keyHash) => sql`
        SELECT "businessId", "setupStamp" FROM "platformKeys" JOIN counters USING ("businessId")
        WHERE "keyHash" = ${keyHash}`,
    );
  }

  /** Replaces the business's key. Only a hash is kept. */
  async issue(businessId: Id): Promise<string> {
    const key = newSecret('hwp');
    await this.database.models.platformKeys.upsert({ businessId, keyHash: digestOf(key) });
    return key;
  }

  async authenticate(key: string): Promise<BusinessCaller> {
    const state = await this.byKeyHash.load(digestOf(key));
    if (!state) refuse('platformKeyInvalid');
    return { businessId: state.businessId, setup: await this.setups.at(state) };
  }
}
