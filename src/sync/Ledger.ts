import { RowStore, tables, type Changes, type Clock, type Id, type SyncPage } from '@hourwell/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountCache, CacheContents, CacheWrite, Position, Queued } from '@/db/AccountCache';
import { marksOf, unplacedOf, type Unplaced, type UnsentMark } from './marks';
import { replay, type Replay, type Step } from './replay';

/** What the screens show: the confirmed rows with the queue replayed over them. */
export interface LedgerView extends Replay {
  marks: Map<string, UnsentMark>;
  unplaced: Unplaced[];
}

export interface LedgerStatus extends Position {
  /** Counts the full loads since the app started. Each one outdates all that was read before. */
  loads: number;
  /** The phone's storage refused a write, so the latest changes are only in memory. */
  saveFailed: boolean;
}

export type PullListener = (news: Changes, fullLoad: boolean) => void;

function hasRows(changes: Changes): boolean {
  return Boolean(changes.removed?.length) || tables.some((table) => changes[table]?.length);
}

function viewOf(replayed: Replay): LedgerView {
  return { ...replayed, marks: marksOf(replayed.steps), unplaced: unplacedOf(replayed) };
}

/** One account's rows and queue. Memory changes at once, and the cache follows in the same order. */
export class Ledger {
  readonly view: StoreApi<LedgerView>;
  readonly status: StoreApi<LedgerStatus>;
  private confirmed: RowStore;
  private readonly pullListeners = new Set<PullListener>();

  constructor(
    readonly accountId: Id,
    { rows, queue, position }: CacheContents,
    private readonly cache: AccountCache,
    private readonly clock: Clock,
  ) {
    this.confirmed = rows;
    this.view = createStore(() => viewOf(this.rehearse(queue)));
    this.status = createStore<LedgerStatus>(() => ({ ...position, loads: 0, saveFailed: false }));
  }

  get steps(): Step[] {
    return this.view.getState().steps;
  }

  get queue(): Queued[] {
    return this.steps.map(({ queued }) => queued);
  }

  /** The queue with these commands in the place of those that have the same turn. */
  queueWith(renewed: Queued[]): Queued[] {
    return this.queue.map((old) => renewed.find(({ place }) => place === old.place) ?? old);
  }

  /** How a queue would fare, without changing anything. */
  rehearse(queue: Queued[], settled?: Step[]): Replay {
    return replay(this.accountId, this.confirmed, queue, settled);
  }

  append(added: Step[]): void {
    const queued = added.map((step) => step.queued);
    void this.save({ queued });
    this.show([...this.queue, ...queued], [...this.steps, ...added]);
  }

  replace(queued: Queued[]): void {
    void this.save({ queued });
    this.show(this.queueWith(queued));
  }

  drop(dropped: Queued[]): void {
    void this.save({ dropped });
    this.show(this.without(dropped));
  }

  /** Takes in the server's reply to a command. */
  confirm(key: string, changes: Changes): void {
    const dropped = this.queue.filter(({ command }) => command.key === key);
    const asForeseen = this.steps.find(({ outcome }) => outcome.ok)?.queued === dropped[0];
    void this.save({ changes: this.confirmed.merge(changes), dropped });
    this.show(this.without(dropped), asForeseen ? this.steps : []);
  }

  /** Takes in older rows that were read outside a pull. */
  absorb(changes: Changes): void {
    const news = this.confirmed.merge(changes);
    if (!hasRows(news)) return;
    void this.save({ changes: news });
    this.show(this.queue);
  }

  /** Takes in a whole pull at once, so that a command leaves the queue as its rows arrive. */
  takePull({ reset, cursor, version, applied, ...changes }: SyncPage): void {
    const before = this.status.getState();
    if (reset) this.confirmed = new RowStore();
    const news = this.confirmed.merge(changes);
    const appliedKeys = new Set(applied);
    const dropped = this.queue.filter(({ command }) => appliedKeys.has(command.key));
    const position = { cursor, version, loadedAt: reset ? this.clock() : before.loadedAt };
    const isNews = hasRows(news);

    if (isNews || dropped.length > 0 || cursor !== before.cursor) {
      void this.save({ reset, changes: news, dropped, position });
    }
    if (isNews || this.steps.length > 0) this.show(this.without(dropped));
    this.status.setState({ ...position, loads: before.loads + Number(reset) });
    if (isNews) for (const listener of this.pullListeners) listener(news, reset);
  }

  /** Tells of pulled rows that were new to this phone. Returns the way to stop listening. */
  onPulled(listener: PullListener): () => void {
    this.pullListeners.add(listener);
    return () => this.pullListeners.delete(listener);
  }

  /** Ends once all changes so far are stored, or `saveFailed` says that they are not. */
  async save(write?: CacheWrite): Promise<void> {
    const saveFailed = await this.cache.save(write).then(
      () => false,
      () => true,
    );
    if (saveFailed !== this.status.getState().saveFailed) this.status.setState({ saveFailed });
  }

  private without(dropped: Queued[]): Queued[] {
    return this.queue.filter((queued) => !dropped.includes(queued));
  }

  private show(queue: Queued[], settled?: Step[]): void {
    this.view.setState(viewOf(this.rehearse(queue, settled)));
  }
}
