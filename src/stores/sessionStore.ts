import type { Id, Refusal, SignInReply } from '@hourwell/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { addAccount, wipeAccount, wipeCacheOf } from '@/db/accounts';
import { Database } from '@/db/Database';
import { takingTurns } from '@/lib/takingTurns';
import { Notifier, withdrawNotifications } from '@/notifications/Notifier';
import type { Reply } from '@/services/backend';
import type { Services } from '@/services/services';
import { openReplica, type Replica } from '@/sync/replica';
import { forgetChecklist, openChecklist, type Checklist } from './checklistStore';
import { forgetLock, openLock, type Lock } from './lockStore';
import { forgetSelection, openSelection, type Selection } from './selectionStore';
import { readSession, removeSession, storeSession } from './storedSession';

/** All that belongs to the signed-in practitioner. */
export interface Account extends Replica {
  id: Id;
  selection: StoreApi<Selection>;
  checklist: StoreApi<Checklist>;
  lock: StoreApi<Lock>;
  notifier: Notifier;
}

export interface Session {
  /** `failed` means that the phone's storage could not be read. */
  phase: 'starting' | 'failed' | 'signedOut' | 'signedIn';
  account: Account | null;
  /** Counts the accounts opened, so that no screen outlives the one it was made for. */
  openings: number;
  /** The address of the account that is, or until it expired was, signed in. */
  email: string;
  /** Why the user is back at Sign-in without having asked for it. */
  ended: 'expired' | 'deactivated' | null;
  /** Opens the stored session and its cache. It needs no network. */
  restore(): Promise<void>;
  /** Takes the address as `signInSchema` leaves it. Rejects if the phone's storage fails. */
  signIn(email: string, password: string): Promise<Reply<SignInReply>>;
  /** Wipes the account from the phone, unsent changes included. */
  signOut(): Promise<void>;
  /** Returns to Sign-in as an expiry does, so unsent changes stay. */
  endSignIn(): Promise<void>;
  /** Stops all work, as when the app ends. Nothing stored changes. */
  close(): Promise<void>;
}

export function createSessionStore(services: Services): StoreApi<Session> {
  const { backend, preferences } = services;
  const database = new Database(services.openDatabase);
  // Steps take turns, so that a slow wipe cannot catch the sign-in that follows it.
  const inTurn = takingTurns();

  return createStore<Session>((set, get) => {
    async function open(id: Id, email: string, token: string, gavePassword = false): Promise<void> {
      const onSignInEnded = ({ code }: Refusal): void => {
        void inTurn(async () => {
          if (get().account?.connection.token !== token) return;
          await (code === 'accountUnknown' ? wipe('deactivated') : expire());
        }).catch(() => set({ phase: 'failed' }));
      };
      await addAccount(database, id, email);
      const [replica, selection, checklist, lock] = await Promise.all([
        openReplica(services, database, { accountId: id, token, onSignInEnded }),
        openSelection(preferences, id),
        openChecklist(preferences, id),
        openLock(services, id, { gavePassword }),
      ]);
      const notifier = new Notifier(services, replica.ledger);
      const close = (): Promise<void> => replica.close().then(() => notifier.stop());
      const account = { ...replica, id, selection, checklist, lock, notifier, close };
      set({ phase: 'signedIn', account, email, ended: null, openings: get().openings + 1 });
      void account.sync.now();
    }

    async function leave(next: Partial<Session>): Promise<Account | null> {
      const { account } = get();
      set({ ...next, account: null });
      await account?.close();
      return account;
    }

    async function expire(): Promise<void> {
      const account = await leave({ phase: 'signedOut', ended: 'expired' });
      if (!account) return;
      await storeSession(services, { accountId: account.id, email: get().email, token: null });
      await withdrawNotifications(services.push);
    }

    async function wipe(ended: Session['ended']): Promise<void> {
      const account = await leave({ phase: 'signedOut', ended, email: '' });
      if (!account) return;
      await Promise.all([
        wipeAccount(database, account.id),
        removeSession(services).then(() => forgetLock(preferences, account.id)),
        forgetSelection(preferences, account.id),
        forgetChecklist(preferences, account.id),
        withdrawNotifications(services.push),
      ]);
    }

    async function restore(): Promise<void> {
      await leave({ phase: 'starting' });
      const stored = await readSession(services);
      // A database that cannot be opened should be known before a password is typed.
      await database.run(() => Promise.resolve());
      if (!stored) set({ phase: 'signedOut' });
      else if (!stored.token) set({ phase: 'signedOut', ended: 'expired', email: stored.email });
      else await open(stored.accountId, stored.email, stored.token);
    }

    async function begin({ token, practitioner: { id, email } }: SignInReply): Promise<void> {
      await storeSession(services, { accountId: id, email, token });
      const replaced = get().account;
      await replaced?.close();
      if (replaced) void backend.signOut(replaced.connection.token);
      await open(id, email, token, true);
    }

    function end(onPhone: () => Promise<void>): Promise<void> {
      return inTurn(() => {
        // Offline, the server's half of the sign-in is left to expire.
        const token = get().account?.connection.token;
        if (token) void backend.signOut(token);
        return onPhone();
      }).catch(() => set({ phase: 'failed' }));
    }

    return {
      phase: 'starting',
      account: null,
      openings: 0,
      email: '',
      ended: null,
      restore: () => inTurn(restore).catch(() => set({ phase: 'failed' })),
      async signIn(email, password) {
        const reply = await backend.signIn(email, password);
        if (reply.kind === 'ok') await inTurn(() => begin(reply.body));
        // An open account learns of its own end from its next pull.
        if (reply.kind === 'refused' && reply.refusal.code === 'accountUnknown' && !get().account) {
          await inTurn(() => wipeCacheOf(database, email));
        }
        return reply;
      },
      signOut: () => end(() => wipe(null)),
      endSignIn: () => end(expire),
      close: () =>
        inTurn(async () => {
          await leave({ phase: 'starting' });
        }),
    };
  });
}
