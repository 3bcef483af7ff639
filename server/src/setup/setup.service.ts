import {
  businessIdOf,
  refuse,
  setupChanges,
  type BusinessFile,
  type Changes,
  type Practitioner,
} from '@hourwell/core';
import { Injectable } from '@nestjs/common';
import { Op } from 'sequelize';
import sql from 'sql-template-tag';
import { Accounts } from '../auth/accounts.service';
import { Sessions } from '../auth/sessions.service';
import { Database } from '../database/database';
import type { Mail } from '../mail/mailer';
import { queueMail } from '../mail/queue-mail';
import type { Write } from '../rows/write';
import { Writer } from '../rows/writer.service';

export interface AppliedFile {
  changes: Changes;
  /** The addresses to which an invitation is on its way. */
  invited: string[];
}

function invitation({ name, email }: Practitioner, businessName: string): Mail {
  const text = [
    `Hello ${name},`,
    `${businessName} has set up a Hourwell account for you.`,
    `Open the Hourwell app, choose "Set a password" and enter ${email}. ` +
      'You will get a code by e-mail with which to set your password.',
  ].join('\n\n');
  return { to: email, subject: `Your Hourwell account at ${businessName}`, text };
}

@Injectable()
export class SetupService {
  constructor(
    private readonly database: Database,
    private readonly writer: Writer,
    private readonly accounts: Accounts,
    private readonly sessions: Sessions,
  ) {}

  /** Creates or updates a business, whole or not at all. */
  apply(file: BusinessFile): Promise<AppliedFile> {
    return this.writer.write(businessIdOf(file.key), async (write) => {
      await this.requireFreeAddresses(write, file);
      const decided = await write.reader.settle((rows) => setupChanges(rows, file));
      const changes = await write.save(decided);
      const invited: string[] = [];
      for (const practitioner of changes.practitioners ?? []) {
        await this.revokeOldAccess(write, practitioner);
        if (!(await this.needsInvitation(write, practitioner))) continue;
        await queueMail(this.database, invitation(practitioner, file.name), write.transaction);
        invited.push(practitioner.email);
      }
      return { changes, invited };
    });
  }

  private async requireFreeAddresses(
    { businessId, transaction }: Write,
    { practitioners }: BusinessFile,
  ): Promise<void> {
    // Addresses are unique across businesses, which the business's own lock does not cover.
    const lock = sql`SELECT pg_advisory_xact_lock(hashtext('hourwell addresses'))`;
    await this.database.query(lock, transaction);
    const wanted = practitioners.filter(({ active }) => active).map(({ email }) => email);
    const holder = await this.database.models.practitioners.findOne({
      where: { email: wanted, active: true, businessId: { [Op.ne]: businessId } },
      transaction,
    });
    if (!holder) return;
    const index = practitioners.findIndex(({ email }) => email === holder.get().email);
    refuse('emailTaken', { field: `practitioners[${index}].email` });
  }

  /** Whoever held the old address loses the account, and old sign-ins do not revive with it. */
  private async revokeOldAccess({ setup, transaction }: Write, now: Practitioner): Promise<void> {
    const before = setup.get('practitioners', now.id);
    if (!before) return;
    if (before.email !== now.email) await this.accounts.forgetCredentials(now, transaction);
    else if (now.active && !before.active) await this.sessions.endAll(now, transaction);
  }

  private async needsInvitation(
    { setup, transaction }: Write,
    now: Practitioner,
  ): Promise<boolean> {
    const before = setup.get('practitioners', now.id);
    if (!now.active || (before?.active && before.email === now.email)) return false;
    return !(await this.database.models.passwords.findByPk(now.id, { transaction }));
  }
}
