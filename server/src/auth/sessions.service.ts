import { DAY_MS, MINUTE_MS, existing, refuse, type Clock, type Id } from '@hourwell/core';
import { Inject, Injectable } from '@nestjs/common';
import { Op, type Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { createBatchedLookup, type BatchedLookup } from '../database/batched-lookup';
import { Database } from '../database/database';
import { announce } from '../live/announcements';
import { Setups, type SetupState } from '../rows/setups.service';
import { CLOCK } from '../tokens';
import type { SignedIn } from './callers';
import { digestOf, newSecret } from './secrets';

const IDLE_MS = 14 * DAY_MS;
const LIFETIME_MS = 90 * DAY_MS;
// Noting every use would turn each read into a write.
const NOTE_USE_EVERY_MS = 10 * MINUTE_MS;

export interface Account {
  id: Id;
  businessId: Id;
}

interface Session extends SetupState, Pick<SignedIn, 'tokenHash' | 'version' | 'epoch'> {
  practitionerId: Id;
  startedAt: Date;
  usedAt: Date;
}

const sessionsWithCounters = sql`
  SELECT "tokenHash", "practitionerId", "businessId", "startedAt", "usedAt",
    version::float8, epoch, "setupStamp"
  FROM sessions JOIN counters USING ("businessId")`;

@Injectable()
export class Sessions {
  private readonly byTokenHash: BatchedLookup<Session>;

  constructor(
    private readonly database: Database,
    private readonly setups: Setups,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {
    this.byTokenHash = createBatchedLookup(
      database,
      (tokenHash) => sql`${sessionsWithCounters} WHERE "tokenHash" = ${tokenHash}`,
    );
  }

  /** Returns the token, of which only a hash is kept. */
  async start({ id, businessId }: Account, transaction: Transaction): Promise<string> {
    const token = newSecret('hws');
    const now = new Date(this.clock());
    await this.database.models.sessions.create(
      { tokenHash: digestOf(token), practitionerId: id, businessId, startedAt: now, usedAt: now },
      { transaction },
    );
    return token;
  }

  async authenticate(token: string): Promise<SignedIn> {
    const tokenHash = digestOf(token);
    const session = await this.byTokenHash.load(tokenHash);
    if (!session) refuse('notSignedIn');
    const caller = await this.callerOf(session);
    // Before expiry, since this answer makes the phone wipe its copy and that one does not.
    if (!caller.actor.active) refuse('accountUnknown');
    if (this.hasExpired(session)) refuse('notSignedIn');
    if (this.clock() - session.usedAt.getTime() >= NOTE_USE_EVERY_MS) {
      const usedAt = new Date(this.clock());
      await this.database.models.sessions.update({ usedAt }, { where: { tokenHash } });
    }
    return caller;
  }

  /** Those of the sessions that still hold. Asking does not count as using them. */
  async stillValid(tokenHashes: string[]): Promise<SignedIn[]> {
    const sessions = await this.database.query<Session>(
      sql`${sessionsWithCounters} WHERE "tokenHash" = ANY (${tokenHashes})`,
    );
    const callers: SignedIn[] = [];
    for (const session of sessions) {
      if (!this.hasExpired(session)) callers.push(await this.callerOf(session));
    }
    return callers.filter(({ actor }) => actor.active);
  }

  async end({ tokenHash, businessId }: SignedIn): Promise<void> {
    await this.database.models.sessions.destroy({ where: { tokenHash } });
    await this.database.query(sql`SELECT ${announce({ businessId })}`);
  }

  async endAll({ id, businessId }: Account, transaction: Transaction): Promise<void> {
    await this.database.models.sessions.destroy({ where: { practitionerId: id }, transaction });
    await this.database.query(sql`SELECT ${announce({ businessId })}`, transaction);
  }

  async forgetExpired(): Promise<void> {
    const startedAt = { [Op.lt]: new Date(this.clock() - LIFETIME_MS) };
    await this.database.models.sessions.destroy({ where: { startedAt } });
  }

  private hasExpired({ startedAt, usedAt }: Session): boolean {
    return this.clock() >= Math.min(startedAt.getTime() + LIFETIME_MS, usedAt.getTime() + IDLE_MS);
  }

  private async callerOf(session: Session): Promise<SignedIn> {
    const { businessId, practitionerId, tokenHash, version, epoch } = session;
    const setup = await this.setups.at(session);
    const actor = existing(setup, 'practitioners', practitionerId);
    return { businessId, setup, actor, tokenHash, version, epoch };
  }
}
