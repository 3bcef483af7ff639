import { randomInt } from 'node:crypto';
import {
  groupRows,
  httpStatusOf,
  refusal,
  runCommand,
  tables,
  visibleChanges,
} from '@hourwell/core';
import { makePractice } from '../../core/test/practice';

export const FAKE_PASSWORD = 'correct horse battery';

const wire = (value) => JSON.parse(JSON.stringify(value));
const ok = (body) => ({ kind: 'ok', body: wire(body) });
export const refused = (why) => ({ kind: 'refused', status: httpStatusOf(why), refusal: why });

/**
 * The server's routes in memory, around the real rules. Whatever a test does through `practice`
 * (booking as a colleague, sending a request) reaches the phones like any other write.
 */
export class FakeServer {
  pageSize = Infinity;
  /** A cursor from another epoch gets a full load. */
  epoch = 0;
  /** The commands that were applied, in order. */
  applied = [];
  /** Answers to other GETs by path: `(query, viewer) => body`. */
  answers = new Map();

  private version = 0;
  private removals = [];
  private sessions = new Map();
  private passwords = new Map();
  readonly codesByEmail = new Map();
  private sockets = new Set();

  constructor(terms) {
    this.practice = makePractice({ ...terms, onCommit: (changes) => this.announce(changes) });
  }

  /** Changes a row as the business would. A new role or new branches make phones load afresh. */
  change(table, id, fields) {
    if ('role' in fields || 'branchIds' in fields) this.epoch++;
    const row = { ...this.practice.rows.get(table, id), ...fields };
    this.practice.commit({ ok: true, changes: { [table]: [row] } });
  }

  expireSessions() {
    for (const token of this.sessions.keys()) this.sessions.set(token, null);
  }

  signIn(email, password) {
    const practitioner = this.practice.rows.all('practitioners').find((row) => row.email === email);
    if (!practitioner?.active) return refused(refusal('accountUnknown'));
    if (password !== (this.passwords.get(email) ?? FAKE_PASSWORD)) {
      return refused(refusal('wrongPassword'));
    }
    const token = `token-${this.sessions.size}`;
    this.sessions.set(token, practitioner.id);
    return ok({ token, practitioner });
  }

  askForCode(email) {
    this.codesByEmail.set(email, String(randomInt(1e7, 1e8)));
    return ok({});
  }

  setPassword(email, code, password) {
    if (code !== this.codesByEmail.get(email)) return refused(refusal('codeInvalid'));
    this.codesByEmail.delete(email);
    this.passwords.set(email, password);
    return ok({});
  }

  signOut(token) {
    this.sessions.set(token, null);
    return ok({});
  }

  send(token, sent) {
    return this.asCaller(token, (actor) => {
      const { rows, now, commit } = this.practice;
      const command = wire(sent);
      const earlier = this.applied.find((done) => done.command.key === command.key);
      if (earlier) {
        const same = JSON.stringify(earlier.command) === JSON.stringify(command);
        return same ? ok(earlier.reply) : refused(refusal('keyReused'));
      }
      const business = rows.get('businesses', actor.businessId);
      const outcome = commit(runCommand(rows, { business, actor, receivedAt: now }, command));
      if (!outcome.ok) return refused(outcome.refusal);
      const reply = visibleChanges(rows, actor, outcome.changes);
      this.applied.push({ command, reply, actorId: actor.id, version: this.version });
      return ok(reply);
    });
  }

  pull(token, cursor) {
    return this.asCaller(token, (viewer) => {
      const { rows } = this.practice;
      const [epoch, reached] = cursor?.split('.').map(Number) ?? [];
      const reset = epoch !== this.epoch;
      const since = reset ? -1 : reached;
      const newer = tables
        .flatMap((table) => rows.all(table).map((row) => ({ table, row })))
        .filter(({ row }) => row.version > since)
        .sort((a, b) => a.row.version - b.row.version);
      const version = newer[this.pageSize - 1]?.row.version ?? this.version;
      const inPage = (item) => since < item.version && item.version <= version;
      return ok({
        ...visibleChanges(rows, viewer, {
          ...groupRows(newer.filter(({ row }) => inPage(row))),
          removed: this.removals.filter(inPage),
        }),
        applied: this.applied
          .filter((done) => done.actorId === viewer.id && inPage(done))
          .map(({ command }) => command.key),
        cursor: `${this.epoch}.${version}`,
        more: version < this.version,
        progress: version / this.version,
        reset,
        version,
      });
    });
  }

  read(token, path, query) {
    return this.asCaller(token, (viewer) => {
      const answer = this.answers.get(path);
      return answer ? ok(answer(query, viewer)) : refused(refusal('notFound', { thing: 'route' }));
    });
  }

  listen(_token, listener) {
    this.sockets.add(listener);
    void Promise.resolve().then(() => listener.onVersion(this.version));
    return () => this.sockets.delete(listener);
  }

  private asCaller(token, answer) {
    const caller = this.practice.rows.get('practitioners', this.sessions.get(token));
    if (!caller) return refused(refusal('notSignedIn'));
    return caller.active ? answer(caller) : refused(refusal('accountUnknown'));
  }

  private announce({ removed = [] }) {
    this.version++;
    this.removals.push(...removed);
    for (const socket of this.sockets) socket.onVersion(this.version);
  }
}
