import { DAY_MS, concatRows, type Changes, type Clock, type SyncPage } from '@hourwell/core';
import type { Reply } from '@/services/backend';
import type { Connection } from './Connection';
import type { Ledger } from './Ledger';

/** Pulls only ever add rows. A fresh load now and then sheds those that have grown old. */
export const RELOAD_AFTER_MS = 30 * DAY_MS;

/** Gathers the pages of a pull, and goes on from the last one after an interruption. */
export class Puller {
  private pages: SyncPage[] = [];
  private replies: Changes[] = [];

  constructor(
    private readonly connection: Connection,
    private readonly ledger: Ledger,
    private readonly clock: Clock,
  ) {}

  /** A reply that arrives between two pages may be newer than the load that will replace its rows. */
  noteReply(changes: Changes): void {
    if (this.pages.length > 0) this.replies.push(changes);
  }

  async pull(): Promise<Reply<unknown>['kind']> {
    const cursor = this.nextCursor();
    const reply = await this.connection.call((backend, token) => backend.pull(token, cursor));
    if (reply.kind !== 'ok') return reply.kind;

    const page = reply.body;
    if (page.reset) this.startOver();
    this.pages.push(page);
    if (page.more) {
      const progress = page.progress ?? 1;
      this.connection.status.setState({ offline: false, retrying: false, progress });
      return this.pull();
    }
    this.applyPages(page);
    return 'ok';
  }

  private nextCursor(): string | null {
    const { cursor, loadedAt } = this.ledger.status.getState();
    const isRecent = loadedAt !== null && this.clock() - loadedAt < RELOAD_AFTER_MS;
    return this.pages.at(-1)?.cursor ?? (isRecent ? cursor : null);
  }

  private applyPages({ cursor, version }: SyncPage): void {
    const { pages } = this;
    const parts = [...pages, ...this.replies];
    this.startOver();
    this.ledger.takePull({
      ...concatRows(parts),
      removed: parts.flatMap(({ removed }) => removed ?? []),
      applied: pages.flatMap(({ applied }) => applied),
      reset: pages.some(({ reset }) => reset),
      more: false,
      cursor,
      version,
    });
  }

  private startOver(): void {
    this.pages = [];
    this.replies = [];
  }
}
