import { refuse } from '@hourwell/core';
import { Injectable } from '@nestjs/common';
import * as argon2 from '@node-rs/argon2';
import type { Transaction } from 'sequelize';
import { Database } from '../database/database';
import { Sessions, type Account } from './sessions.service';

/** Practitioners' accounts and their passwords, which are kept as Argon2id hashes. */
@Injectable()
export class Accounts {
  constructor(
    private readonly database: Database,
    private readonly sessions: Sessions,
  ) {}

  async findActive(email: string): Promise<Account | undefined> {
    const found = await this.database.models.practitioners.findOne({
      attributes: ['id', 'businessId'],
      where: { email, active: true },
    });
    return found?.get();
  }

  /** Returns a new session's token if the password is right. */
  async signIn(account: Account, password: string): Promise<string> {
    const { sequelize, models } = this.database;
    const { hash } = (await models.passwords.findByPk(account.id)) ?? refuse('passwordNotSet');
    if (!(await argon2.verify(hash, password))) refuse('wrongPassword');
    return sequelize.transaction(async (transaction) => {
      // A reset during the slow check above must not leave the old password a session.
      const current = await models.passwords.findByPk(account.id, { transaction, lock: true });
      if (current?.hash !== hash) refuse('wrongPassword');
      return this.sessions.start(account, transaction);
    });
  }

  /** Also ends every session, which is the remedy for a lost phone. */
  async setPassword(account: Account, password: string): Promise<void> {
    const { sequelize, models } = this.database;
    const hash = await argon2.hash(password);
    await sequelize.transaction(async (transaction) => {
      await models.passwords.upsert({ practitionerId: account.id, hash }, { transaction });
      await this.sessions.endAll(account, transaction);
    });
  }

  /** Leaves no way in but a new code. */
  async forgetCredentials(account: Account, transaction: Transaction): Promise<void> {
    const ofAccount = { where: { practitionerId: account.id }, transaction };
    await this.database.models.passwords.destroy(ofAccount);
    await this.database.models.codes.destroy(ofAccount);
    await this.sessions.endAll(account, transaction);
  }
}
