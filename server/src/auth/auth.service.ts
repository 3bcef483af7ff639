import { existing, refuse, type SignInReply } from '@hourwell/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { JobRunner } from '../jobs/job-runner.service';
import { Setups } from '../rows/setups.service';
import { Accounts } from './accounts.service';
import { Codes } from './codes.service';
import { Sessions, type Account } from './sessions.service';
import { Throttle } from './throttle.service';

export interface Claim {
  email: string;
}

export interface Credentials extends Claim {
  password: string;
}

export interface NewPassword extends Credentials {
  code: string;
}

/** What someone who is not signed in may try, and how often. */
@Injectable()
export class AuthService implements OnModuleInit {
  constructor(
    private readonly accounts: Accounts,
    private readonly codes: Codes,
    private readonly sessions: Sessions,
    private readonly setups: Setups,
    private readonly throttle: Throttle,
    private readonly jobs: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobs.repeat('forgetExpiredSignIns', '17 * * * *', async () => {
      await this.sessions.forgetExpired();
      await this.throttle.forgetExpired();
    });
  }

  async signIn({ email, password }: Credentials, address: string): Promise<SignInReply> {
    const account = (await this.lookUp(email, address)) ?? refuse('accountUnknown');
    await this.throttle.spend('passwordsPerAccount', account.id);
    const token = await this.accounts.signIn(account, password);
    await this.throttle.restore('passwordsPerAccount', account.id);
    const setup = await this.setups.load(account.businessId);
    return { token, practitioner: existing(setup, 'practitioners', account.id) };
  }

  async askForCode({ email }: Claim, address: string): Promise<void> {
    const account = await this.lookUp(email, address);
    await this.throttle.spend('codesPerAccount', email);
    if (account) await this.codes.queue(account, email);
  }

  async setPassword({ email, code, password }: NewPassword, address: string): Promise<void> {
    const account = (await this.lookUp(email, address)) ?? refuse('codeInvalid');
    await this.codes.redeem(account, code);
    await this.accounts.setPassword(account, password);
    await this.throttle.restore('passwordsPerAccount', account.id);
  }

  private async lookUp(email: string, address: string): Promise<Account | undefined> {
    const account = await this.accounts.findActive(email);
    if (!account) await this.throttle.spend('strangersPerAddress', address);
    return account;
  }
}
