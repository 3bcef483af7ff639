import {
  canSee,
  groupRows,
  listRows,
  visibleChanges,
  type RowReader,
  type RowsByTable,
  type TableRow,
  type Viewer,
} from '@hourwell/core';
import { Injectable } from '@nestjs/common';
import type { Transaction } from 'sequelize';
import type { BusinessCaller, SignedIn } from '../auth/callers';
import { Database } from '../database/database';
import { LoadingReader } from './loading-reader';
import { RowSource } from './row-source';

/** The rows that a viewer may have, with no word of those that they may not. */
export function shownTo(rows: RowReader, viewer: Viewer, found: RowsByTable): RowsByTable {
  return groupRows(listRows(visibleChanges(rows, viewer, found)));
}

export function withoutRepeats(found: TableRow[]): RowsByTable {
  return groupRows(new Map(found.map((entry) => [entry.table + entry.row.id, entry])).values());
}

@Injectable()
export class Readers {
  constructor(private readonly database: Database) {}

  /** A reader of the caller's business, for one request. */
  open({ businessId, setup }: BusinessCaller, transaction?: Transaction): LoadingReader {
    return new LoadingReader(new RowSource(this.database, businessId, transaction), setup);
  }

  /**
   * Answers with what the caller may see of the rows that `pick` finds. Nothing turns into Busy
   * here: beside a client, that would say whose booking it is.
   */
  show(caller: SignedIn, pick: (rows: RowReader) => RowsByTable): Promise<RowsByTable> {
    return this.open(caller).settle((rows) =>
      groupRows(listRows(pick(rows)).filter((entry) => canSee(rows, caller.actor, entry))),
    );
  }
}
