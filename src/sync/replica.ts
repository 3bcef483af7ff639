import type { Id, Refusal } from '@hourwell/core';
import { AccountCache } from '@/db/AccountCache';
import { AnswerCache } from '@/db/AnswerCache';
import type { Database } from '@/db/Database';
import type { Services } from '@/services/services';
import { createCommands, type Commands } from './commands';
import { Connection } from './Connection';
import { Ledger } from './Ledger';
import { Refusals } from './Refusals';
import { ServerReads } from './ServerReads';
import { SyncLoop } from './SyncLoop';

/** One account's copy of the business on this phone, and all that keeps it in step. */
export interface Replica {
  ledger: Ledger;
  commands: Commands;
  refusals: Refusals;
  reads: ServerReads;
  connection: Connection;
  sync: SyncLoop;
  /** Stops syncing at once, and ends when all is saved. */
  close(): Promise<void>;
}

export interface ReplicaOptions {
  accountId: Id;
  token: string;
  onSignInEnded: (refusal: Refusal) => void;
}

/** Reads the cache and sends nothing yet. */
export async function openReplica(
  services: Pick<Services, 'backend' | 'clock' | 'newId' | 'connectivity'>,
  database: Database,
  { accountId, token, onSignInEnded }: ReplicaOptions,
): Promise<Replica> {
  const { backend, clock, connectivity } = services;
  const cache = new AccountCache(database, accountId);
  const contents = await cache.load();

  const send = (): void => void sync.now();
  const ledger = new Ledger(accountId, contents, cache, clock);
  const connection = new Connection(backend, token, onSignInEnded);
  const refusals = new Refusals(ledger, services, send);
  const sync = new SyncLoop(connection, ledger, refusals, clock);

  // The system's word shows at once, but a clinic's own server may be in reach without the internet.
  const stopWatching = connectivity.onChange((connected) => {
    if (!connected) connection.status.setState({ offline: true });
    void sync.resume();
  });

  return {
    ledger,
    commands: createCommands(ledger, services, send),
    refusals,
    reads: new ServerReads(connection, ledger, new AnswerCache(database, accountId), clock),
    connection,
    sync,
    close() {
      stopWatching();
      sync.stop();
      return ledger.save();
    },
  };
}
