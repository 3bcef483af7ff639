import type { Changes, Notification, Practitioner, RowReader } from '@hourwell/core';
import equal from 'fast-deep-equal/es6';
import { createStore } from 'zustand/vanilla';
import { takingTurns } from '@/lib/takingTurns';
import type { PushChannel, PushPermission } from '@/services/pushChannel';
import type { Services } from '@/services/services';
import type { Ledger } from '@/sync/Ledger';
import { alertsFor, reminderPlan, type TimedAlert } from './alerts';

/** Keeps the rebuilding out of the frames that answer a tap. */
const REBUILD_AFTER_MS = 300;

/** Feeds the push channel from one account's rows, with or without a screen. */
export class Notifier {
  /** Null until the system has said. */
  readonly permission = createStore<PushPermission | null>(() => null);
  private readonly inTurn = takingTurns();
  private readonly stopListening: (() => void)[];
  private scheduled = new Map<string, TimedAlert>();
  private rebuildTimer?: ReturnType<typeof setTimeout>;
  /** The counter up to which this phone has heard. All of a first load is old news. */
  private heardUpTo: number;

  constructor(
    private readonly services: Pick<Services, 'push' | 'clock'>,
    private readonly ledger: Ledger,
  ) {
    const { loadedAt, version } = ledger.status.getState();
    this.heardUpTo = loadedAt === null ? Infinity : version;
    this.stopListening = [
      ledger.onPulled((news) => this.hear(news)),
      ledger.view.subscribe(() => this.rebuildSoon()),
      // What was scheduled without permission may have been dropped.
      this.permission.subscribe((permission) => {
        if (permission !== 'granted') return;
        void this.inTurn(async () => this.scheduled.clear());
        this.rebuildSoon();
      }),
    ];
    this.rebuildSoon();
  }

  async askPermission(): Promise<void> {
    this.permission.setState(await this.services.push.register());
  }

  async recheckPermission(): Promise<void> {
    this.permission.setState(await this.services.push.permission());
  }

  /** Brings the reminders up to date now, and ends when the system has been told everything. */
  rebuild(): Promise<void> {
    clearTimeout(this.rebuildTimer);
    return this.attempt((rows, me) => this.schedule(reminderPlan(rows, me, this.services.clock())));
  }

  /** Leaves what is scheduled in place. */
  stop(): Promise<void> {
    for (const stop of this.stopListening) stop();
    return this.rebuild();
  }

  private rebuildSoon(): void {
    clearTimeout(this.rebuildTimer);
    this.rebuildTimer = setTimeout(() => void this.rebuild(), REBUILD_AFTER_MS);
  }

  private hear({ notifications = [] }: Changes): void {
    const arrived = notifications.filter(({ version }) => version > this.heardUpTo);
    this.heardUpTo = this.ledger.status.getState().version;
    if (arrived.length > 0) void this.attempt((rows, me) => this.announce(rows, me, arrived));
  }

  private async announce(
    rows: RowReader,
    me: Practitioner,
    arrived: Notification[],
  ): Promise<void> {
    const { push, clock } = this.services;
    // Once the pull is stored, no restart brings it again, and Accept will find its request.
    await this.ledger.save();
    const inOrder = arrived.sort((a, b) => a.version - b.version);
    for (const payload of alertsFor(rows, me, inOrder)) await push.scheduleLocal(clock(), payload);
  }

  private async schedule(plan: TimedAlert[]): Promise<void> {
    const { push, clock } = this.services;
    const now = clock();
    const before = this.scheduled;
    this.scheduled = new Map();
    // One that has fallen due stays, as Android may deliver late. One moved into the past goes.
    const kept = plan.filter(
      ({ at, payload }) => at > now || (before.get(payload.id)?.at ?? at) <= now,
    );
    await push.clearLocal(kept.map(({ payload }) => payload.id));
    for (const alert of plan.filter(({ at }) => at > now)) {
      const { at, payload } = alert;
      if (!equal(alert, before.get(payload.id))) await push.scheduleLocal(at, payload);
      this.scheduled.set(payload.id, alert);
    }
  }

  /** If the system refuses, the list still has everything, and the next change tries again. */
  private attempt(task: (rows: RowReader, me: Practitioner) => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      const { rows } = this.ledger.view.getState();
      const me = rows.get('practitioners', this.ledger.accountId);
      if (me) await task(rows, me);
    }).catch(() => undefined);
  }
}

/** For the end of a sign-in, which a refusal by the system must not hold up. */
export async function withdrawNotifications(push: PushChannel): Promise<void> {
  await Promise.allSettled([push.clearLocal(), push.dismissAll()]);
}
