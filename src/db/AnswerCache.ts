import type { Id } from '@hourwell/core';
import type { Database } from './Database';

export interface Answer<Body> {
  body: Body;
  readAt: number;
}

export const MOST_ANSWERS = 60;

/** The server's latest answers to reports and the like, for reading offline. */
export class AnswerCache {
  constructor(
    private readonly database: Database,
    private readonly accountId: Id,
  ) {}

  async get<Body>(request: string): Promise<Answer<Body> | undefined> {
    const [found] = await this.database.run((sql) =>
      sql.getAllAsync<{ json: string }>(
        'SELECT json FROM answers WHERE account_id = ? AND request = ?',
        [this.accountId, request],
      ),
    );
    return found && (JSON.parse(found.json) as Answer<Body>);
  }

  set(request: string, answer: Answer<unknown>): Promise<void> {
    return this.database.transact(async (sql) => {
      await sql.runAsync('REPLACE INTO answers (account_id, request, json) VALUES (?, ?, ?)', [
        this.accountId,
        request,
        JSON.stringify(answer),
      ]);
      await sql.runAsync(
        `DELETE FROM answers WHERE seq IN
           (SELECT seq FROM answers WHERE account_id = ? ORDER BY seq DESC LIMIT -1 OFFSET ?)`,
        [this.accountId, MOST_ANSWERS],
      );
    });
  }
}
