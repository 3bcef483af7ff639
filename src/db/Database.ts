import { takingTurns } from '@/lib/takingTurns';
import type { SqlConnection } from '@/services/device';
import { migrate } from './migrations';

/** The one connection. Work takes turns on it, since overlapping transactions corrupt each other. */
export class Database {
  private connection: SqlConnection | null = null;
  private readonly inTurn = takingTurns();

  constructor(private readonly open: () => Promise<SqlConnection>) {}

  run<Result>(task: (sql: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => task((this.connection ??= await this.connect())));
  }

  transact(task: (sql: SqlConnection) => Promise<unknown>): Promise<void> {
    return this.run((sql) =>
      sql.withTransactionAsync(async () => {
        await task(sql);
      }),
    );
  }

  private async connect(): Promise<SqlConnection> {
    const sql = await this.open();
    // Without secure_delete, what Sign out wipes would linger in the file's free pages.
    await sql.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
    await migrate(sql);
    return sql;
  }
}
