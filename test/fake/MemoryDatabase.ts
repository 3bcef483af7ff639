import initSqlJs from 'sql.js';

/** Real SQLite in memory, behind the part of expo-sqlite's connection that the app uses. */
export class MemoryDatabase {
  /** While true, every write fails, as on a phone whose storage is full. */
  full = false;

  async open() {
    const { Database } = await initSqlJs();
    this.sqlite ??= new Database();
    return this;
  }

  async execAsync(sql) {
    this.sqlite.exec(sql);
  }

  async runAsync(sql, params) {
    if (this.full) throw new Error('database or disk is full');
    this.sqlite.run(sql, params);
  }

  async getAllAsync(sql, params = []) {
    const statement = this.sqlite.prepare(sql, params);
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  }

  async withTransactionAsync(task) {
    this.sqlite.exec('BEGIN');
    try {
      await task();
      this.sqlite.exec('COMMIT');
    } catch (error) {
      this.sqlite.exec('ROLLBACK');
      throw error;
    }
  }
}
