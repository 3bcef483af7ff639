import {
  Refused,
  decide,
  listRows,
  numberInvoices,
  refuse,
  stampChanges,
  toInstant,
  type Changes,
  type Id,
  type Outcome,
  type Practitioner,
  type RuleContext,
  type TableRow,
} from '@hourwell/core';
import { randomUUID } from 'node:crypto';
import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import type { Database } from '../database/database';
import { LoadingReader } from './loading-reader';
import { RowSource } from './row-source';
import { saveStatement, type Receipt, type SaveResult } from './save-statement';
import { businessOf, setupTables, type Setup, type SetupState } from './setups.service';

export interface Counter extends SetupState {
  version: number;
  lastInvoiceNumber: number;
}

export function changesOf(outcome: Outcome): Changes {
  if (!outcome.ok) throw new Refused(outcome.refusal);
  return outcome.changes;
}

function ownersOf(row: object): string {
  const { practitionerId, branchId, clientId } = row as Record<string, Id | null | undefined>;
  return [practitionerId, branchId, clientId].join();
}

function serializeAccess({ role, branchIds, retiredBranchIds }: Practitioner): string {
  return JSON.stringify([role, branchIds.toSorted(), retiredBranchIds.toSorted()]);
}

/** One step of a business's counter. Nothing else writes to the business until it ends. */
export class Write {
  readonly businessId: Id;
  readonly reader: LoadingReader;
  isSaved = false;

  constructor(
    private readonly database: Database,
    readonly transaction: Transaction,
    private readonly counter: Counter,
    /** As it was before this write. */
    readonly setup: Setup,
    readonly now: number,
  ) {
    this.businessId = counter.businessId;
    this.reader = new LoadingReader(new RowSource(database, this.businessId, transaction), setup);
  }

  /** Decides and saves a rule that no practitioner is behind. */
  async run(rule: (context: RuleContext<null>) => void): Promise<Changes> {
    const { setup, now } = this;
    const business = businessOf(setup);
    const occasion = { business, actor: null, now, receivedAt: now, seed: randomUUID() };
    return this.save(changesOf(await this.reader.settle((rows) => decide(rows, occasion, rule))));
  }

  /** Stores changes, once per write, and returns them numbered and stamped. */
  async save(decided: Changes, receipt?: Receipt): Promise<Changes> {
    if (!receipt && Object.keys(decided).length === 0) return decided;
    const { businessId, version, lastInvoiceNumber } = this.counter;
    const { changes: numbered, lastNumber } = numberInvoices(decided, lastInvoiceNumber);
    const changes = stampChanges(numbered, version);
    const statement = saveStatement({
      businessId,
      version,
      savedAt: toInstant(this.now),
      changes,
      departed: await this.departedBy(changes),
      counterUpdates: [
        lastNumber > lastInvoiceNumber && sql`"lastInvoiceNumber" = ${lastNumber}`,
        setupTables.some((table) => changes[table]) && sql`"setupStamp" = DEFAULT`,
        this.changesWhoSeesWhat(changes) && sql`epoch = DEFAULT`,
      ].filter((update) => update !== false),
      announcement: changes.practitioners ? { businessId } : { businessId, version },
      receipt,
    });
    const [result] = await this.database.queryPrepared<SaveResult>(statement, this.transaction);
    if (!result?.logged) refuse('keyReused');
    if (!result.allWritten) refuse('idTaken');
    this.isSaved = true;
    this.reader.include(changes);
    return changes;
  }

  /** A row that changes hands leaves its old owner's phone just as a removed one does. */
  private async departedBy(changes: Changes): Promise<TableRow[]> {
    const removed = await this.reader.settle((rows) =>
      (changes.removed ?? []).map(({ table, id }) => ({ table, row: rows.get(table, id) })),
    );
    const handedOver = listRows(changes).flatMap(({ table, row }) => {
      const old = this.reader.held(table, row.id);
      return old && ownersOf(old) !== ownersOf(row) ? [{ table, row: old }] : [];
    });
    return [...removed, ...handedOver].filter(({ row }) => row) as TableRow[];
  }

  private changesWhoSeesWhat({ practitioners = [] }: Changes): boolean {
    return practitioners.some((practitioner) => {
      const old = this.setup.get('practitioners', practitioner.id);
      return old && serializeAccess(old) !== serializeAccess(practitioner);
    });
  }
}
