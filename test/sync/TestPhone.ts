import { onTestFinished } from 'vitest';
import { createSessionStore } from '@/stores/sessionStore';
import { markKey } from '@/sync/marks';
import { standingOf } from '@/sync/replay';
import { FAKE_PASSWORD, FakeServer, makeFakeServices } from '../fake';

/** The app without its screens. */
export class TestPhone {
  constructor(services) {
    this.services = services;
    this.network = services.network;
    this.database = services.database;
    this.store = createSessionStore(services);
    onTestFinished(() => this.session.close());
  }

  get session() {
    return this.store.getState();
  }

  get account() {
    return this.session.account;
  }

  get view() {
    return this.account.ledger.view.getState();
  }

  get rows() {
    return this.view.rows;
  }

  /** The queue as `['book failed', 'complete waiting']`. */
  get queue() {
    return this.view.steps.map((step) => `${step.queued.command.type} ${standingOf(step)}`);
  }

  get failedKey() {
    return this.view.steps.find(({ queued }) => queued.refusal).queued.command.key;
  }

  markOf(table, id) {
    return this.view.marks.get(markKey(table, id)) ?? 'synced';
  }

  issue(type, input) {
    const outcome = this.account.commands.issue(type, input);
    if (!outcome.ok) throw new Error(`Refused on the phone: ${outcome.refusal.message}`);
    return outcome.changes;
  }

  async signIn({ email }, password = FAKE_PASSWORD) {
    const reply = await this.session.signIn(email, password);
    await this.sync();
    return reply;
  }

  async sync() {
    await this.account?.sync.now();
  }

  async setOnline(online) {
    this.network.setOnline(online);
    await this.sync();
  }

  async restart() {
    await this.session.close();
    this.store = createSessionStore(this.services);
    await this.session.restore();
  }
}

/** Maya's phone, signed in to a fake server and in step with it. */
export async function signedInPhone(terms) {
  const server = new FakeServer(terms);
  const phone = new TestPhone(makeFakeServices(server));
  await phone.signIn(server.practice.me);
  return { server, practice: server.practice, phone };
}

export async function offlinePhone(terms) {
  const setting = await signedInPhone(terms);
  await setting.phone.setOnline(false);
  return setting;
}
