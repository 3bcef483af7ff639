import { MINUTE_MS, refuse, type Clock } from '@hourwell/core';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import * as argon2 from '@node-rs/argon2';
import { randomInt } from 'node:crypto';
import { Op, literal } from 'sequelize';
import { Database } from '../database/database';
import { addJob } from '../jobs/add-job';
import { JobRunner } from '../jobs/job-runner.service';
import type { Mail, Mailer } from '../mail/mailer';
import { CLOCK, MAILER } from '../tokens';
import { Accounts } from './accounts.service';
import type { Account } from './sessions.service';

const SEND_CODE = 'sendCode';
const DIGITS = 8;
const VALID_MINUTES = 10;
const GUESSES = 5;
const DELIVERY_TRIES = 8;

function codeMail(to: string, code: string): Mail {
  const text = [
    `Your code is ${code}`,
    `Enter it in Hourwell to set your password. It works once, for ${VALID_MINUTES} minutes.`,
    'If you did not ask for it, you need do nothing: your password stays as it is.',
  ].join('\n\n');
  return { to, subject: 'Your Hourwell code', text };
}

/** The mailed codes with which a practitioner sets a first or a forgotten password. */
@Injectable()
export class Codes implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly accounts: Accounts,
    private readonly jobs: JobRunner,
    @Inject(MAILER) private readonly mailer: Mailer,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.handle(SEND_CODE, ({ email }: { email: string }) => this.send(email));
  }

  queue({ id }: Account, email: string): Promise<void> {
    const key = `${SEND_CODE} ${id}`;
    return addJob(this.database, {
      task: SEND_CODE,
      payload: { email },
      key,
      tries: DELIVERY_TRIES,
    });
  }

  /** Uses the code up, or one of its guesses. */
  async redeem({ id: practitionerId }: Account, code: string): Promise<void> {
    const { codes } = this.database.models;
    const usable = { tries: { [Op.lt]: GUESSES }, expiresAt: { [Op.gt]: new Date(this.clock()) } };
    const [, [stored]] = await codes.update(
      { tries: literal('tries + 1') },
      { where: { practitionerId, ...usable }, returning: true },
    );
    if (!stored || !(await argon2.verify(stored.hash, code))) refuse('codeInvalid');
    const used = await codes.destroy({ where: { practitionerId, hash: stored.hash } });
    if (used === 0) refuse('codeInvalid');
  }

  /** The code is made as it is sent, so it never lies in the queue and a delay does not age it. */
  private async send(email: string): Promise<void> {
    const account = await this.accounts.findActive(email);
    if (!account) return;
    const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
    await this.database.models.codes.upsert({
      practitionerId: account.id,
      hash: await argon2.hash(code),
      expiresAt: new Date(this.clock() + VALID_MINUTES * MINUTE_MS),
      tries: 0,
    });
    await this.mailer.send(codeMail(email, code));
  }
}
