import { Client } from 'pg';
import { vi } from 'vitest';
import { succeeded } from '../../server/test/support/caller';

const waitUntil = (condition) => vi.waitUntil(condition, { timeout: 60_000, interval: 20 });

/** Injects faults into the test's own server processes, database connections and SMTP server. */
export class FaultInjector {
  /** The addresses to which an invitation was queued during a fault. */
  invitedEmails = [];

  constructor({ database, smtp, processes, clinic, load }) {
    Object.assign(this, { database, smtp, processes, clinic, load });
  }

  /** Kills `target` while it is storing an invoice, and leaves it down. */
  async killDuringWrite(target) {
    const { load, processes, database } = this;
    load.targets = [target];
    await load.waitForWrites(12);

    // The table lock holds the write open until the process is dead.
    const lockHolder = new Client(database.url);
    await lockHolder.connect();
    try {
      await lockHolder.query('BEGIN; LOCK TABLE invoices IN SHARE MODE');
      const blockedWrites =
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';
      await waitUntil(async () => (await lockHolder.query(blockedWrites)).rowCount > 0);
      await target.stop('SIGKILL');
    } finally {
      await lockHolder.end();
      load.targets = processes;
    }
  }

  /** Kills the only running process while it holds a mail job, and leaves it down. */
  async killDuringMail(target) {
    const { smtp } = this;
    const { stalledCount } = smtp;
    smtp.mode = 'stall';
    await this.queueInvitation();
    await waitUntil(() => smtp.stalledCount > stalledCount);
    await target.stop('SIGKILL');
    smtp.mode = 'accept';
  }

  /** Refuses SMTP connections until a delivery has failed and `duringOutage` has finished. */
  async interruptSmtp(duringOutage) {
    const { smtp } = this;
    const { refusedCount } = smtp;
    smtp.mode = 'refuse';
    await this.queueInvitation();
    await waitUntil(() => smtp.refusedCount > refusedCount);
    await duringOutage();
    smtp.mode = 'accept';
  }

  async terminateDatabaseConnections() {
    await this.database.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND pid <> pg_backend_pid() AND usename = current_user`);
  }

  private async queueInvitation() {
    const { file, platform } = this.clinic;
    const key = `invited-${this.invitedEmails.length}`;
    const email = `${key}@${file.key}.test`;
    file.practitioners.push({ key, name: key, email, role: 'practitioner', branches: ['main'] });
    const applyFile = (caller) => caller.put('/platform/business', file);
    succeeded(await this.load.sendWithRetries(platform.token, applyFile));
    this.invitedEmails.push(email);
  }
}
