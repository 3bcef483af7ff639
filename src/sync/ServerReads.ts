import type { Changes, Clock } from '@hourwell/core';
import { MOST_ANSWERS, type Answer, type AnswerCache } from '@/db/AnswerCache';
import type { Query, Reply } from '@/services/backend';
import type { Connection } from './Connection';
import type { Ledger } from './Ledger';

/** What the phone asks the server for beside its pulls: reports and older history. */
export class ServerReads {
  private readonly recent = new Map<string, Answer<unknown>>();

  constructor(
    private readonly connection: Connection,
    private readonly ledger: Ledger,
    private readonly answers: AnswerCache,
    private readonly clock: Clock,
  ) {
    ledger.status.subscribe(({ loads }, before) => {
      if (loads !== before.loads) this.recent.clear();
    });
  }

  async fetch<Body>(path: string, query: Query = {}): Promise<Reply<Body>> {
    const { loads } = this.ledger.status.getState();
    const reply = await this.connection.call((backend, token) =>
      backend.read<Body>(token, path, query),
    );
    // A full load in between may mean that the answer shows what the user may no longer see.
    return loads === this.ledger.status.getState().loads ? reply : this.fetch(path, query);
  }

  /** For a route that answers with rows, which join the cached ones. */
  async fetchRows<Body extends Changes>(path: string, query?: Query): Promise<Reply<Body>> {
    const reply = await this.fetch<Body>(path, query);
    if (reply.kind === 'ok') this.ledger.absorb(reply.body);
    return reply;
  }

  /** The last answer, if it is still in memory. */
  peek<Body>(request: string): Answer<Body> | undefined {
    return this.recent.get(request) as Answer<Body> | undefined;
  }

  /** Answers are only a convenience, so storage that fails is treated as holding none. */
  recall<Body>(request: string): Promise<Answer<Body> | undefined> {
    return this.answers.get<Body>(request).catch(() => undefined);
  }

  remember<Body>(request: string, body: Body): Answer<Body> {
    const answer = { body, readAt: this.clock() };
    this.recent.delete(request);
    this.recent.set(request, answer);
    for (const old of Array.from(this.recent.keys()).slice(0, -MOST_ANSWERS))
      this.recent.delete(old);
    this.answers.set(request, answer).catch(() => undefined);
    return answer;
  }
}
